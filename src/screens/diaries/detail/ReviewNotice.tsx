import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import type { Diary } from "@/types/diary";
import { findRejectionReason, getReviewState } from "../reviewState";

/** Tells the author what readers cannot see yet, and why. */
export function ReviewNotice({ diary }: { diary: Diary }): ReactNode {
    const { t } = useTranslation("diaries");
    const navigation = useNavigation();
    const reviewState = getReviewState(diary);
    if (reviewState === "published") return null;
    if (reviewState === "pending" || reviewState === "updatePending") {
        return (
            <Notice
                tone="warning"
                icon="time"
                lead={t(`detail.${reviewState}Lead`)}
                text={t(`detail.${reviewState}Text`)}
            />
        );
    }
    return (
        <View className="gap-2">
            <Notice
                tone="danger"
                lead={t(reviewState === "hidden" ? "detail.hiddenLead" : "detail.updateRejectedLead")}
                text={findRejectionReason(diary)}
            />
            <Button
                variant="tinted"
                label={t("detail.resubmit")}
                onPress={() => navigation.navigate("DiaryEditor", { diaryId: diary.id, isResubmission: true })}
            />
        </View>
    );
}
