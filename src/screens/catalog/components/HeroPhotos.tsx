import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { PhotoViewer } from "@/components/photo/PhotoViewer";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { MAX_CONTENT_WIDTH } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

interface HeroPhotosProps {
    photoKeys: string[];
    height: number;
    topInset: number;
}

/** Full-width photos that page sideways and open in the viewer. A fade at the top keeps the status bar legible. */
export function HeroPhotos({ photoKeys, height, topInset }: HeroPhotosProps): ReactNode {
    const { t } = useTranslation("catalog");
    const { background } = useColors();
    const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
    const [pageIndex, setPageIndex] = useState(0);
    const [viewerIndex, setViewerIndex] = useState<number>();
    const count = photoKeys.length;

    return (
        <View style={{ height }}>
            <ScrollView
                horizontal
                pagingEnabled
                scrollEnabled={count > 1}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={32}
                onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
            >
                {photoKeys.map((photoKey, index) => (
                    <Touchable
                        key={photoKey}
                        feedback="fade"
                        accessibilityLabel={t("photoCounter", { number: index + 1, count })}
                        onPress={() => setViewerIndex(index)}
                    >
                        <RemotePhoto photoKey={photoKey} displayWidth={width} style={{ width, height }} />
                    </Touchable>
                ))}
                {count === 0 && <View className="bg-fillStrong" style={{ width, height }} />}
            </ScrollView>
            <LinearGradient
                colors={[`${background}B3`, `${background}00`]}
                style={[styles.fade, { height: topInset + 28 }]}
            />
            {count > 1 && (
                <View aria-hidden className="absolute bottom-10 right-4">
                    <Badge tone="overlay" label={`${pageIndex + 1} / ${count}`} />
                </View>
            )}
            <PhotoViewer
                photos={photoKeys.map((photoKey) => ({ photoKey }))}
                index={viewerIndex}
                isPrivate={false}
                onClose={() => setViewerIndex(undefined)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fade: { position: "absolute", top: 0, right: 0, left: 0, pointerEvents: "none" },
});
