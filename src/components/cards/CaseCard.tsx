import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { joinDetails } from "@/utils/text";
import { DayPill, DiaryCardFrame, SubjectLine, TextCover, type DiaryCardProps } from "./DiaryCardParts";

const COVER_ASPECT_RATIO = 2.1;

function CasePhoto({ photoKey, dayNumber }: { photoKey: string; dayNumber: number }): ReactNode {
    return (
        <View className="flex-1">
            <RemotePhoto photoKey={photoKey} displayWidth={240} className="flex-1" />
            <DayPill dayNumber={dayNumber} />
        </View>
    );
}

/** A case with its before and latest photos side by side. It fills its parent's width. */
export function CaseCard({ diary, background }: DiaryCardProps): ReactNode {
    const { t } = useTranslation("diaries");
    return (
        <DiaryCardFrame diary={diary} background={background}>
            {diary.coverPhotoKey ? (
                <View className="flex-row gap-0.5" style={{ aspectRatio: COVER_ASPECT_RATIO }}>
                    {diary.beforePhotoKey && <CasePhoto photoKey={diary.beforePhotoKey} dayNumber={0} />}
                    <CasePhoto photoKey={diary.coverPhotoKey} dayNumber={diary.coverDayNumber ?? diary.lastDayNumber} />
                </View>
            ) : (
                <TextCover diary={diary} aspectRatio={COVER_ASPECT_RATIO} />
            )}
            <View className="gap-0.5 px-3 py-2.5">
                <AppText variant="subhead" weight={600} numberOfLines={1}>
                    {diary.title}
                </AppText>
                <SubjectLine diary={diary} />
                <View className="flex-row items-center gap-1">
                    <Icon name="checkmark-circle" size={13} color="tint" />
                    <AppText variant="caption1" color="labelSecondary" numberOfLines={1} className="flex-1">
                        {joinDetails(
                            t("verifiedOrder"),
                            t("entryCount", { count: diary.entryCount }),
                            diary.author.nickname,
                        )}
                    </AppText>
                </View>
            </View>
        </DiaryCardFrame>
    );
}
