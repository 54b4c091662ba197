import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { Diary } from "@/types/diary";
import { joinDetails } from "@/utils/text";
import { listEntryPhotos } from "./diaryPhotos";
import { PhotoComparison } from "./PhotoComparison";

/** The photo comparison and the headline, with what the author wrote on the compared day. */
export function DiaryOverview({
    diary,
    onOpenPhoto,
}: {
    diary: Diary;
    onOpenPhoto(photoKey: string): void;
}): ReactNode {
    const { t } = useTranslation("diaries");
    const getDayLabel = useDayLabel();
    const [selectedKey, setSelectedKey] = useState<string>();
    const photos = diary.entries.flatMap((entry) => listEntryPhotos(entry).slice(0, 1));
    const selectedPhoto = photos.find(({ photoKey }) => photoKey === selectedKey) ?? photos[photos.length - 1];
    const comparedEntry =
        photos.length > 1 ? diary.entries.find(({ photoKeys }) => photoKeys[0] === selectedPhoto?.photoKey) : undefined;
    // Without a headline, `diary.title` is an excerpt of text that the timeline shows in full.
    const hasHeadline = diary.entries.some(({ title }) => title !== "");

    return (
        <>
            {selectedPhoto && (
                <PhotoComparison
                    photos={photos}
                    selectedPhoto={selectedPhoto}
                    coverAspectRatio={diary.coverAspectRatio}
                    onSelect={setSelectedKey}
                    onOpenPhoto={onOpenPhoto}
                />
            )}
            <View className="gap-1">
                <AppText variant="title3" role="heading">
                    {hasHeadline ? diary.title : diary.treatment.name}
                </AppText>
                {comparedEntry?.text ? (
                    <AppText variant="subhead" numberOfLines={3}>
                        {comparedEntry.text}
                    </AppText>
                ) : null}
                <AppText variant="caption1" color="labelSecondary">
                    {joinDetails(comparedEntry && getDayLabel(comparedEntry.dayNumber), t("detail.resultsVary"))}
                </AppText>
            </View>
        </>
    );
}
