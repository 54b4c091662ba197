import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { MAX_CONTENT_WIDTH } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/** Full-width photos that page sideways. A fade at the top keeps the status bar legible. */
export function HeroPhotos({
    photoKeys,
    height,
    topInset,
}: {
    photoKeys: string[];
    height: number;
    topInset: number;
}): ReactNode {
    const { t } = useTranslation("catalog");
    const { background } = useColors();
    const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
    const [pageIndex, setPageIndex] = useState(0);
    const count = photoKeys.length;

    return (
        <View style={{ height }}>
            {count > 1 ? (
                <ScrollView
                    horizontal
                    pagingEnabled
                    tabIndex={0}
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={32}
                    onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
                >
                    {photoKeys.map((photoKey, index) => (
                        <RemotePhoto
                            key={photoKey}
                            photoKey={photoKey}
                            displayWidth={width}
                            alt={t("photoCounter", { number: index + 1, count })}
                            style={{ width, height }}
                        />
                    ))}
                </ScrollView>
            ) : (
                <RemotePhoto
                    photoKey={photoKeys[0]}
                    displayWidth={width}
                    contentPosition="top"
                    style={{ width, height }}
                />
            )}
            <LinearGradient
                colors={[`${background}B3`, `${background}00`]}
                style={[styles.fade, { height: topInset + 28 }]}
            />
            {count > 1 && (
                <View aria-hidden className="absolute bottom-10 right-4">
                    <Badge tone="overlay" label={`${pageIndex + 1} / ${count}`} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fade: { position: "absolute", top: 0, right: 0, left: 0, pointerEvents: "none" },
});
