import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { Button } from "@/components/button/Button";
import { AppText } from "@/components/text/AppText";
import { useZoom } from "@/hooks/useZoom";
import { darkColors } from "@/theme/tokens";
import type { PhotoReference } from "@/utils/localPhoto";
import { getContainedSize, type Size } from "@/utils/photoGeometry";
import { PhotoImage } from "./PhotoImage";

interface ZoomablePhotoProps {
    photo: PhotoReference;
    alt: string;
    frame: Size;
    isPrivate?: boolean;
    isZoomed: boolean;
    onZoomChange(isZoomed: boolean): void;
}

export function ZoomablePhoto({ photo, alt, frame, isPrivate, isZoomed, onZoomChange }: ZoomablePhotoProps): ReactNode {
    const { t } = useTranslation(["photos", "common"]);
    const [aspectRatio, setAspectRatio] = useState<number>();
    const [hasFailed, setHasFailed] = useState(false);
    const content = aspectRatio ? getContainedSize(aspectRatio, frame) : frame;
    // At scale 1 a drag belongs to the pager.
    const { gesture, contentStyle } = useZoom({ content, frame, isPanEnabled: isZoomed, onZoomChange });

    if (hasFailed) {
        return (
            <View className="items-center justify-center gap-4 px-8" style={frame}>
                <AppText color="onTint" role="alert" className="text-center">
                    {t("viewer.failed")}
                </AppText>
                <Button size="medium" label={t("common:actions.retry")} onPress={() => setHasFailed(false)} />
            </View>
        );
    }
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} className="justify-center overflow-hidden" style={frame}>
                {!aspectRatio && (
                    <ActivityIndicator accessibilityLabel={t("common:loading")} color={darkColors.label} />
                )}
                <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
                    <PhotoImage
                        photo={photo}
                        alt={alt}
                        isPrivate={isPrivate}
                        contentFit="contain"
                        allowDownscaling={false}
                        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                        onError={() => setHasFailed(true)}
                    />
                </Animated.View>
            </View>
        </GestureDetector>
    );
}
