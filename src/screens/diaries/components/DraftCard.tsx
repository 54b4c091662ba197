import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { Notice } from "@/components/feedback/Notice";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useConfirmDeleteDraft, useIsSubmittingDraft } from "@/hooks/useDiaryDrafts";
import type { StoredDraft } from "@/types/diaryDraft";
import { joinDetails } from "@/utils/text";
import { DraftThumbnail } from "./DraftThumbnail";

export function DraftCard({ draft }: { draft: StoredDraft }): ReactNode {
    const { t } = useTranslation("diaries");
    const navigation = useNavigation();
    const { formatTimeAgo } = useDateFormat();
    const confirmDeleteDraft = useConfirmDeleteDraft();
    const isSubmitting = useIsSubmittingDraft(draft.id);
    const { subject, entries } = draft.values;
    const photoCount = entries.flatMap(({ photos }) => photos).length;
    const headline = entries.map(({ title, text }) => title.trim() || text.trim()).find(Boolean);
    const idleStatus = draft.isQueued ? "queued" : "draft";

    return (
        <Card className="gap-2.5">
            <View className="flex-row items-center gap-2">
                <Touchable
                    feedback="fade"
                    disabled={isSubmitting}
                    onPress={() => navigation.navigate("DiaryEditor", { draftId: draft.id })}
                    className="flex-1 flex-row items-center gap-3"
                >
                    <DraftThumbnail values={draft.values} />
                    <View className="flex-1 gap-1">
                        <Badge
                            tone={draft.isQueued ? "info" : "neutral"}
                            icon={draft.isQueued ? "cloud-upload" : "pencil"}
                            label={t(`status.${isSubmitting ? "sending" : idleStatus}`)}
                        />
                        <AppText variant="subhead" weight={600} numberOfLines={2}>
                            {headline ?? t("own.untitled")}
                        </AppText>
                        <AppText variant="caption1" color="labelSecondary" numberOfLines={2}>
                            {joinDetails(
                                subject.title,
                                photoCount > 0 && t("own.photoCount", { count: photoCount }),
                                formatTimeAgo(draft.updatedAt),
                            )}
                        </AppText>
                    </View>
                </Touchable>
                <IconButton
                    icon="trash-outline"
                    label={t("own.deleteDraft")}
                    variant="gray"
                    size={34}
                    disabled={isSubmitting}
                    onPress={() => confirmDeleteDraft(draft.id)}
                />
            </View>
            {draft.errorMessage && <Notice tone="danger" lead={t("editor.failedLead")} text={draft.errorMessage} />}
        </Card>
    );
}
