import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { Notice } from "@/components/feedback/Notice";
import { Separator } from "@/components/layout/Separator";
import { PhotoGallery } from "@/components/photo/PhotoGallery";
import { AppText } from "@/components/text/AppText";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { Schemas } from "@/types/api";
import { joinDetails } from "@/utils/text";
import { EvidenceSection } from "../EvidenceSection";

type DiaryEntry = Schemas["DiaryEntry"];

function EntryEvidence({ entry, publishedEntry }: { entry: DiaryEntry; publishedEntry?: DiaryEntry }): ReactNode {
    const { t } = useTranslation("review");
    const getDayLabel = useDayLabel();
    return (
        <View className="gap-1.5">
            <Separator />
            <View className="flex-row items-center gap-2 pt-1.5">
                <AppText variant="callout" weight={600} className="flex-1">
                    {joinDetails(getDayLabel(entry.dayNumber), entry.title)}
                </AppText>
                {entry.status === "pending" ? (
                    <Badge label={t(publishedEntry ? "diary.editedEntry" : "diary.newEntry")} />
                ) : (
                    <Badge tone="neutral" label={t(`diary.statuses.${entry.status}`)} />
                )}
            </View>
            <AppText variant="subhead" selectable>
                {entry.text}
            </AppText>
            {entry.photoKeys.length > 0 && <PhotoGallery photoKeys={entry.photoKeys} isPrivate />}
            {entry.rejectionReason !== null && (
                <Notice tone="neutral" lead={t("decision.reasonLead")} text={entry.rejectionReason} />
            )}
            {entry.status === "pending" && publishedEntry && (
                <View className="rounded-notice bg-fill p-3">
                    <EvidenceSection
                        label={t("diary.publicVersion")}
                        text={publishedEntry.text}
                        photoKeys={publishedEntry.photoKeys}
                    />
                </View>
            )}
        </View>
    );
}

/** The pending entries, each beside the public version that it replaces. A decided diary shows all its entries. */
export function DiaryEvidence({ diary }: { diary: Schemas["DiaryReview"] }): ReactNode {
    const { t } = useTranslation("review");
    const isQueued = diary.submittedAt !== null;
    const entries = diary.entries.filter(({ status }) => !isQueued || status === "pending");
    return (
        <>
            <View className="flex-row flex-wrap items-center gap-2">
                {diary.verified ? (
                    <Badge icon="checkmark-circle" label={t("diary.verified")} />
                ) : (
                    <Badge tone="neutral" label={t("diary.unverified")} />
                )}
                <AppText variant="footnote" color="labelSecondary" className="shrink">
                    {joinDetails(diary.clinic?.name, diary.doctor?.name)}
                </AppText>
            </View>
            {entries.map((entry) => (
                <EntryEvidence
                    key={entry.id}
                    entry={entry}
                    publishedEntry={diary.publishedEntries.find(({ id }) => id === entry.id)}
                />
            ))}
            {isQueued && <Notice isCompact text={t("diary.guidance")} />}
        </>
    );
}
