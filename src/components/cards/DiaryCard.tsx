import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import type { DiarySummary } from "@/types/diary";
import {
    AuthorLine,
    DayPill,
    DiaryCardFrame,
    SubjectLine,
    TextCover,
    VerificationPill,
    type DiaryCardProps,
} from "./DiaryCardParts";

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.4;
/** A taller frame leaves room for the inset of the before photo. */
const INSET_HEIGHT_FACTOR = 1.18;

function getCoverAspectRatio({ coverAspectRatio, beforePhotoKey }: DiarySummary): number {
    const aspectRatio = (coverAspectRatio ?? MAX_ASPECT_RATIO) / (beforePhotoKey ? INSET_HEIGHT_FACTOR : 1);
    return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

function BeforeInset({ photoKey }: { photoKey: string }): ReactNode {
    const { t } = useTranslation("diaries");
    return (
        <View
            aria-hidden
            className="absolute bottom-2 right-2 h-[52px] w-[52px] overflow-hidden rounded-thumbnail border-2 border-white"
        >
            <RemotePhoto photoKey={photoKey} displayWidth={48} className="flex-1" />
            <View className="absolute inset-x-0 bottom-0 items-center bg-scrim">
                <AppText variant="caption2" color="onTint" allowFontScaling={false}>
                    {t("before")}
                </AppText>
            </View>
        </View>
    );
}

/** Fills its column. Without `aspectRatio`, the photo's own proportions set the height. */
export function DiaryCard({
    diary,
    background,
    aspectRatio = getCoverAspectRatio(diary),
}: DiaryCardProps & { aspectRatio?: number }): ReactNode {
    return (
        <DiaryCardFrame diary={diary} background={background}>
            <View>
                {diary.coverPhotoKey ? (
                    <RemotePhoto photoKey={diary.coverPhotoKey} displayWidth={200} style={{ aspectRatio }} />
                ) : (
                    <TextCover diary={diary} aspectRatio={aspectRatio} />
                )}
                <VerificationPill isVerified={diary.verified} />
                {diary.coverDayNumber !== null && <DayPill dayNumber={diary.coverDayNumber} />}
                {diary.beforePhotoKey && <BeforeInset photoKey={diary.beforePhotoKey} />}
            </View>
            <View className="grow gap-0.5 p-2.5">
                <AppText variant="subhead" weight={600} numberOfLines={2}>
                    {diary.title}
                </AppText>
                <SubjectLine isStacked diary={diary} />
                <AuthorLine diary={diary} />
            </View>
        </DiaryCardFrame>
    );
}
