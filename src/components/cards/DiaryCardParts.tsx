import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { Icon } from "@/components/icon/Icon";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { DiarySummary } from "@/types/diary";
import { joinDetails } from "@/utils/text";

export interface DiaryCardProps {
    diary: DiarySummary;
    /** The background of the screen behind the card. */
    background?: "grouped" | "plain";
}

/** The pressable frame of a card, which opens the diary. */
export function DiaryCardFrame({ diary, background, children }: DiaryCardProps & { children: ReactNode }): ReactNode {
    const navigation = useNavigation();
    return (
        <Touchable
            onPress={() => navigation.navigate("DiaryDetail", { diaryId: diary.id })}
            className={clsx(
                "grow overflow-hidden rounded-card",
                background === "plain" ? "bg-surfaceSecondary" : "bg-surface",
            )}
        >
            {children}
        </Touchable>
    );
}

export function VerificationPill({ isVerified }: { isVerified: boolean }): ReactNode {
    const { t } = useTranslation("diaries");
    return (
        <View className="absolute left-2 top-2 min-h-5 flex-row items-center gap-1 rounded-full bg-surfaceTranslucent px-2">
            {isVerified && <Icon name="checkmark-circle" size={12} color="tint" />}
            <AppText variant="caption2" weight={600} maxFontSizeMultiplier={1.4}>
                {t(isVerified ? "verified" : "unverified")}
            </AppText>
        </View>
    );
}

export function DayPill({ dayNumber }: { dayNumber: number }): ReactNode {
    const getDayLabel = useDayLabel();
    return (
        <View className="absolute bottom-2 left-2">
            <Badge tone="overlay" label={getDayLabel(dayNumber)} />
        </View>
    );
}

/** Stands in for the photo of a diary that has none. */
export function TextCover({ diary, aspectRatio }: { diary: DiarySummary; aspectRatio: number }): ReactNode {
    const { t } = useTranslation("diaries");
    const getDayLabel = useDayLabel();
    return (
        <View className="justify-end bg-tintSoft px-2.5 pb-2.5 pt-9" style={{ aspectRatio }}>
            <AppText variant="title2" color="tint" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {getDayLabel(diary.lastDayNumber)}
            </AppText>
            <AppText variant="caption1" color="tint" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t("wordsOnly", { count: diary.entryCount })}
            </AppText>
        </View>
    );
}

export function AuthorLine({ diary: { author, likeCount } }: { diary: DiarySummary }): ReactNode {
    const { t } = useTranslation("diaries");
    return (
        <View className="mt-auto flex-row items-center gap-1.5 pt-1.5">
            <Avatar name={author.nickname} photoKey={author.avatarKey} size={20} />
            <AppText variant="caption1" color="labelSecondary" numberOfLines={1} className="flex-1">
                {author.nickname}
            </AppText>
            <View
                accessible
                role="img"
                accessibilityLabel={t("likeCount", { count: likeCount })}
                className="flex-row items-center gap-1"
            >
                <Icon name="heart-outline" size={14} color="labelSecondary" />
                <AppText variant="caption1" color="labelSecondary">
                    {likeCount}
                </AppText>
            </View>
        </View>
    );
}

/** Names the treatment and the clinic, and says when the clinic is no longer listed. `isStacked` suits a narrow card. */
export function SubjectLine({ diary, isStacked }: { diary: DiarySummary; isStacked?: boolean }): ReactNode {
    const { t } = useTranslation("diaries");
    const { treatment, clinic } = diary;
    const lines = isStacked && clinic ? [treatment.name, clinic.name] : [joinDetails(treatment.name, clinic?.name)];
    return (
        <View>
            {lines.map((line) => (
                <AppText key={line} variant="caption1" color="labelSecondary" numberOfLines={1}>
                    {line}
                </AppText>
            ))}
            {clinic?.isListed === false && (
                <AppText variant="caption1" weight={500} color="warning">
                    {t("clinicNotListed")}
                </AppText>
            )}
        </View>
    );
}
