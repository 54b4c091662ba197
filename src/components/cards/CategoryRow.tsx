import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { AppText } from "@/components/text/AppText";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { categoryArtwork } from "@/theme/homeArtwork";
import { CATEGORIES, type Category } from "@/types/category";

export function CategoryRow({ onSelect }: { onSelect(category: Category): void }): ReactNode {
    const { t } = useTranslation();
    const size = useIsNarrowScreen() ? 40 : 50;
    return (
        <View className="mt-1 flex-row justify-between">
            {CATEGORIES.map((category) => (
                <Touchable key={category} onPress={() => onSelect(category)} className="min-w-11 items-center gap-1">
                    <DecorativeImage
                        source={categoryArtwork[category]}
                        style={{ width: size, height: size, borderRadius: size / 2 }}
                    />
                    <AppText variant="caption2" weight={500} maxFontSizeMultiplier={1.2}>
                        {t(`categories.${category}`)}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}
