import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { PhotoViewer } from "@/components/photo/PhotoViewer";
import { AppText } from "@/components/text/AppText";
import type { FaceAnalysis } from "@/types/face";
import { LandmarkPhoto } from "./LandmarkPhoto";

export function BeautyTypeCard({ analysis, isOwner }: { analysis: FaceAnalysis; isOwner: boolean }): ReactNode {
    const { t } = useTranslation("face");
    const [viewerIndex, setViewerIndex] = useState<number>();
    const typeKey = `types.${analysis.beautyType}` as const;
    return (
        <View className="min-h-[210px] flex-row overflow-hidden rounded-card bg-surface">
            <Touchable
                feedback="fade"
                accessibilityLabel={t("result.viewPhoto")}
                onPress={() => setViewerIndex(0)}
                className="w-1/2"
            >
                <LandmarkPhoto analysis={analysis} />
            </Touchable>
            <View className="w-1/2 justify-center gap-1 p-3.5">
                <AppText variant="footnote" weight={500} color="labelSecondary">
                    {t(isOwner ? "result.ownType" : "result.sharedType")}
                </AppText>
                <AppText variant="title1" role="heading" maxFontSizeMultiplier={1.15}>
                    {t(`${typeKey}.name`)}
                </AppText>
                <AppText variant="footnote" color="labelSecondary">
                    {t(`${typeKey}.description`)}
                </AppText>
                <View className="mt-1.5 flex-row flex-wrap gap-1">
                    <Badge label={t(`${typeKey}.outline`)} />
                    <Badge label={t(`${typeKey}.eyes`)} />
                </View>
            </View>
            <PhotoViewer
                photos={[{ photoKey: analysis.photoKey, uri: analysis.photoUri }]}
                index={viewerIndex}
                onClose={() => setViewerIndex(undefined)}
            />
        </View>
    );
}
