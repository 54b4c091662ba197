import { BlurView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFloatingBarOffset } from "@/hooks/useBottomInset";
import { shadows, TAB_BAR_HEIGHT } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/** The translucent capsule at the bottom of a screen. Content fades beneath it. */
export function FloatingBar({ children }: { children: ReactNode }): ReactNode {
    const { grouped } = useColors();
    const paddingBottom = useFloatingBarOffset();
    return (
        <View className="absolute inset-x-0 bottom-0 items-center" style={styles.container}>
            <LinearGradient colors={[`${grouped}00`, grouped]} locations={[0, 0.8]} style={styles.fade} />
            <View className="w-full max-w-content px-4" style={{ paddingBottom }}>
                <View className="rounded-full" style={shadows.floating}>
                    <BlurView intensity={24} style={styles.capsule}>
                        <View className="flex-1 flex-row items-center rounded-full border-hairline border-separator bg-surfaceTranslucent">
                            {children}
                        </View>
                    </BlurView>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { pointerEvents: "box-none" },
    fade: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
    capsule: { height: TAB_BAR_HEIGHT, borderRadius: TAB_BAR_HEIGHT / 2, overflow: "hidden" },
});
