import { createURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";
import { BackButton } from "@/components/button/BackButton";
import { IconButton } from "@/components/button/IconButton";
import { Icon } from "@/components/icon/Icon";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import type { Diary } from "@/types/diary";
import { toast } from "@/utils/toast";

export function DiaryHeader({ diary, onOpenMenu }: { diary: Diary; onOpenMenu(): void }): ReactNode {
    const { t } = useTranslation(["diaries", "common"]);
    const { author, verified } = diary;

    function shareDiary(): void {
        const message = t("detail.share", { title: diary.title, url: createURL(`diaries/${diary.id}`) });
        Share.share({ message }).catch(() => toast.error(t("common:errors.unexpected")));
    }

    return (
        <View className="flex-row items-center px-3.5 pb-2">
            <BackButton variant="gray" />
            <View className="flex-1 flex-row items-center gap-2.5 px-2">
                <Avatar name={author.nickname} photoKey={author.avatarKey} size={36} />
                <View className="flex-1">
                    <AppText variant="subhead" weight={600} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                        {author.nickname}
                    </AppText>
                    <View className="flex-row items-center gap-1">
                        {verified && <Icon name="checkmark-circle" size={13} color="tint" />}
                        <AppText
                            variant="caption1"
                            weight={500}
                            color={verified ? "tint" : "labelSecondary"}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                        >
                            {t(verified ? "verifiedOrder" : "unverified")}
                        </AppText>
                    </View>
                </View>
            </View>
            {diary.status === "published" && (
                <IconButton
                    icon="share-outline"
                    label={t("common:actions.share")}
                    variant="gray"
                    onPress={shareDiary}
                />
            )}
            <IconButton icon="ellipsis-horizontal" label={t("detail.more")} variant="gray" onPress={onOpenMenu} />
        </View>
    );
}
