import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { Notice } from "@/components/feedback/Notice";
import { Card } from "@/components/layout/Card";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import type { Diary } from "@/types/diary";
import { joinDetails, preventLineBreaks } from "@/utils/text";
import { findRejectionReason, getReviewState, REVIEW_STATE_TONES } from "../reviewState";

export function OwnDiaryCard({ diary }: { diary: Diary }): ReactNode {
    const { t } = useTranslation("diaries");
    const navigation = useNavigation();
    const diaryId = diary.id;
    const reviewState = getReviewState(diary);
    const rejectionReason = findRejectionReason(diary);
    const reactions = joinDetails(
        t("likeCount", { count: diary.likeCount }),
        t("commentCount", { count: diary.commentCount }),
    );

    return (
        <Card className="gap-2.5">
            <Touchable
                feedback="fade"
                onPress={() => navigation.navigate("DiaryDetail", { diaryId })}
                className="flex-row items-center gap-3"
            >
                <RemotePhoto
                    isPrivate={reviewState !== "published"}
                    photoKey={diary.coverPhotoKey ?? diary.treatment.photoKey}
                    displayWidth={76}
                    className="h-[76px] w-[76px] rounded-image"
                />
                <View className="flex-1 gap-1">
                    <View className="flex-row flex-wrap gap-1">
                        <Badge tone={REVIEW_STATE_TONES[reviewState]} label={t(`status.${reviewState}`)} />
                        {diary.verified && <Badge icon="checkmark-circle" label={t("verified")} />}
                    </View>
                    <AppText variant="subhead" weight={600} numberOfLines={2}>
                        {diary.title}
                    </AppText>
                    <AppText variant="caption1" color="labelSecondary" numberOfLines={2}>
                        {joinDetails(
                            diary.treatment.name,
                            preventLineBreaks(t("entryCount", { count: diary.entryCount })),
                        )}
                    </AppText>
                </View>
            </Touchable>
            {rejectionReason && <Notice tone="danger" lead={t("own.reason")} text={rejectionReason} />}
            <View className="flex-row items-center gap-2">
                <AppText variant="caption1" color="labelSecondary" className="flex-1">
                    {diary.status === "published" && reactions}
                </AppText>
                <Button
                    variant="tinted"
                    size="medium"
                    label={t(rejectionReason ? "detail.resubmit" : "detail.addEntry")}
                    onPress={() =>
                        navigation.navigate(
                            "DiaryEditor",
                            rejectionReason ? { diaryId, isResubmission: true } : { diaryId },
                        )
                    }
                />
            </View>
        </Card>
    );
}
