import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { FloatingBar } from "@/components/layout/FloatingBar";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { clearCompareItems, MAX_COMPARE_COUNT, MIN_COMPARE_COUNT, useCompareStore } from "@/stores/compare";

const THUMBNAIL_SIZE = 36;
const MAX_THUMBNAIL_COUNT = 3;

/** Floats over a screen without a footer while Compare holds anything. Pad the content by `useCompareBarInset`. */
export function CompareBar(): ReactNode {
    const { t } = useTranslation("discovery");
    const navigation = useNavigation();
    const items = useCompareStore((state) => state.items);
    const hasThumbnails = !useIsNarrowScreen();
    if (items.length === 0) return null;
    const canCompare = items.length >= MIN_COMPARE_COUNT;
    return (
        <FloatingBar>
            <View className="flex-row pl-3">
                {hasThumbnails &&
                    items
                        .slice(-MAX_THUMBNAIL_COUNT)
                        .map(({ id, photoKey }, index) => (
                            <RemotePhoto
                                key={id}
                                photoKey={photoKey}
                                displayWidth={THUMBNAIL_SIZE}
                                className={clsx("h-9 w-9 rounded-full border-2 border-surface", index > 0 && "-ml-5")}
                            />
                        ))}
            </View>
            <View className="flex-1 px-2.5" aria-live="polite">
                <AppText variant="subhead" weight={600} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                    {t("compare.selectedCount", { itemCount: items.length, max: MAX_COMPARE_COUNT })}
                </AppText>
                <AppText variant="caption1" color="labelSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                    {t(canCompare ? "compare.sideBySide" : "compare.addOneMore")}
                </AppText>
            </View>
            {canCompare ? (
                <Button label={t("compare.title")} onPress={() => navigation.navigate("Compare")} className="mr-1.5" />
            ) : (
                <View className="mr-2">
                    <IconButton
                        icon="close"
                        label={t("compare.clearSelection")}
                        variant="gray"
                        size={32}
                        onPress={clearCompareItems}
                    />
                </View>
            )}
        </FloatingBar>
    );
}
