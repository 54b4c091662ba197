import { LinearGradient } from "expo-linear-gradient";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";
import { PhotoImage } from "@/components/photo/PhotoImage";
import { AppText } from "@/components/text/AppText";
import { useColors } from "@/theme/useColors";
import type { LocalPhoto } from "@/utils/localPhoto";

const PHOTO_SIZE = { width: 240, height: 320 };
const BAND_HEIGHT = 72;
const SCAN_DURATION_MS = 1600;

function ScanBand(): ReactNode {
    const { onTint } = useColors();
    const offset = useSharedValue(-BAND_HEIGHT);
    const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    useEffect(() => {
        offset.set(withRepeat(withTiming(PHOTO_SIZE.height, { duration: SCAN_DURATION_MS }), -1));
        return () => cancelAnimation(offset);
    }, [offset]);

    return (
        <Animated.View style={animatedStyle}>
            <LinearGradient colors={[`${onTint}00`, `${onTint}99`]} style={{ height: BAND_HEIGHT }} />
        </Animated.View>
    );
}

export function AnalysisProgress({ photo, uploadProgress }: { photo: LocalPhoto; uploadProgress: number }): ReactNode {
    const { t } = useTranslation("face");
    const isUploading = uploadProgress < 1;
    return (
        <View className="grow items-center justify-center gap-1.5 py-6">
            <View className="mb-5 overflow-hidden rounded-sheet bg-fillStrong" style={PHOTO_SIZE}>
                <PhotoImage photo={photo} />
                <ScanBand />
            </View>
            <AppText variant="title3" role="status" aria-live="polite" className="text-center">
                {t(isUploading ? "progress.uploading" : "progress.measuring")}
            </AppText>
            <AppText variant="subhead" color="labelSecondary" className="text-center">
                {isUploading ? `${Math.round(uploadProgress * 100)}%` : t("progress.duration")}
            </AppText>
        </View>
    );
}
