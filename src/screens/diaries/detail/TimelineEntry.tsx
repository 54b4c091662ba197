import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { Diary, DiaryEntry } from "@/types/diary";
import { REVIEW_STATE_TONES } from "../reviewState";
import { listEntryPhotos } from "./diaryPhotos";

interface TimelineEntryProps {
    diary: Diary;
    entry: DiaryEntry;
    isOwn: boolean;
    onOpenPhoto(photoKey: string): void;
    onOpenMenu(): void;
}

export function TimelineEntry({ diary, entry, isOwn, onOpenPhoto, onOpenMenu }: TimelineEntryProps): ReactNode {
    const { t } = useTranslation("diaries");
    const navigation = useNavigation();
    const { formatDate } = useDateFormat();
    const { dayNumber } = entry;
    const day = useDayLabel()(dayNumber);
    const isLast = entry === diary.entries[diary.entries.length - 1];
    const hasLargePhotos = entry.photoKeys.length <= 2;

    return (
        <View className="flex-row gap-3">
            <View className="items-center">
                <View className="mt-[9px] h-3 w-3 rounded-full border-[3px] border-tint" />
                {!isLast && <View className="-mb-1.5 mt-1 w-0.5 flex-1 rounded-full bg-separator" />}
            </View>
            <View className="flex-1 gap-1.5 pb-4">
                <View className="min-h-[30px] flex-row items-center gap-2">
                    <AppText variant="headline" role="heading">
                        {day}
                    </AppText>
                    <AppText variant="footnote" color="labelSecondary" numberOfLines={1} className="flex-1">
                        {formatDate(entry.createdAt, "date")}
                    </AppText>
                    {entry.status !== "approved" && (
                        <Badge tone={REVIEW_STATE_TONES[entry.status]} label={t(`status.${entry.status}`)} />
                    )}
                    {isOwn && (
                        <View className="-my-2 -mr-2">
                            <IconButton
                                icon="ellipsis-horizontal"
                                label={t("detail.entryOptions", { day })}
                                variant="gray"
                                size={28}
                                onPress={onOpenMenu}
                            />
                        </View>
                    )}
                </View>
                {entry.title !== "" && entry.title !== diary.title && (
                    <AppText variant="callout" weight={600}>
                        {entry.title}
                    </AppText>
                )}
                {entry.text !== "" && (
                    <AppText variant="callout" selectable style={{ lineHeight: 23 }}>
                        {entry.text}
                    </AppText>
                )}
                {entry.photoKeys.length > 0 && (
                    <View className="-m-[3px] flex-row flex-wrap pt-0.5">
                        {listEntryPhotos(entry).map(({ photoKey, isPrivate }) => (
                            <Touchable
                                key={photoKey}
                                accessibilityLabel={t("detail.openPhoto", { day })}
                                onPress={() => onOpenPhoto(photoKey)}
                                className={clsx("p-[3px]", hasLargePhotos ? "w-1/2" : "w-1/3")}
                            >
                                <RemotePhoto
                                    photoKey={photoKey}
                                    isPrivate={isPrivate}
                                    displayWidth={hasLargePhotos ? 170 : 110}
                                    className="aspect-square rounded-notice"
                                />
                            </Touchable>
                        ))}
                    </View>
                )}
                {isOwn && dayNumber > 0 && (
                    <Button
                        variant="tinted"
                        size="small"
                        icon="people-outline"
                        label={t("detail.othersOnDay", { dayNumber })}
                        onPress={() =>
                            navigation.navigate("RecoveryByDay", { treatmentId: diary.treatmentId, dayNumber })
                        }
                        className="mt-0.5 self-start"
                    />
                )}
            </View>
        </View>
    );
}
