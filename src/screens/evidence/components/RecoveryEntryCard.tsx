import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Icon } from "@/components/icon/Icon";
import { Card } from "@/components/layout/Card";
import { Avatar } from "@/components/photo/Avatar";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { Schemas } from "@/types/api";

const MAX_PHOTO_COUNT = 2;

export function RecoveryEntryCard({ entry }: { entry: Schemas["RecoveryEntry"] }): ReactNode {
    const { t } = useTranslation("evidence");
    const navigation = useNavigation();
    const getDayLabel = useDayLabel();
    const photoKeys = entry.photoKeys.slice(0, MAX_PHOTO_COUNT);
    return (
        <Touchable
            feedback="fade"
            accessibilityHint={t("recovery.readDiary")}
            onPress={() => navigation.navigate("DiaryDetail", { diaryId: entry.diaryId })}
            className="gap-2.5 rounded-card bg-surface p-3.5"
        >
            <View className="flex-row items-center gap-2.5">
                <Avatar name={entry.author.nickname} photoKey={entry.author.avatarKey} size={34} />
                <View className="flex-1">
                    <AppText variant="subhead" weight={600} numberOfLines={1}>
                        {entry.author.nickname}
                    </AppText>
                    <View className="flex-row items-center gap-1">
                        <Icon name="checkmark-circle" size={13} color="tint" />
                        <AppText variant="caption1" color="labelSecondary" className="shrink">
                            {t("recovery.verified")}
                        </AppText>
                    </View>
                </View>
                <Badge label={getDayLabel(entry.dayNumber)} />
            </View>
            {photoKeys.length > 0 && (
                <View className="flex-row gap-1.5">
                    {photoKeys.map((photoKey) => (
                        <RemotePhoto
                            key={photoKey}
                            photoKey={photoKey}
                            displayWidth={330 / photoKeys.length}
                            className="flex-1 rounded-notice"
                            style={{ aspectRatio: photoKeys.length === 1 ? 1.6 : 1 }}
                        />
                    ))}
                </View>
            )}
            <View className="gap-0.5">
                {entry.title ? (
                    <AppText variant="subhead" weight={600}>
                        {entry.title}
                    </AppText>
                ) : null}
                <AppText variant="subhead" numberOfLines={4}>
                    {entry.text}
                </AppText>
            </View>
        </Touchable>
    );
}

export function RecoveryEntrySkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            {[0, 1].map((index) => (
                <Card key={index} className="gap-2.5">
                    <View className="flex-row items-center gap-2.5">
                        <SkeletonBlock className="h-[34px] w-[34px] rounded-full" />
                        <SkeletonBlock className="h-3.5 w-1/3 rounded-full" />
                    </View>
                    <SkeletonBlock className="aspect-[16/10] rounded-notice" />
                    <SkeletonBlock className="h-3 rounded-full" />
                    <SkeletonBlock className="h-3 w-2/3 rounded-full" />
                </Card>
            ))}
        </Skeleton>
    );
}
