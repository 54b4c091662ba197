import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { AppText } from "@/components/text/AppText";
import { categoryArtwork } from "@/theme/homeArtwork";
import { CATEGORIES } from "@/types/category";

export function CategoryLinks(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const size = useWindowDimensions().width < 360 ? 44 : 50;
    return (
        <View className="mt-1 flex-row justify-between">
            {CATEGORIES.map((category) => (
                <Touchable
                    key={category}
                    onPress={() => navigation.navigate("TreatmentList", { category })}
                    className="items-center gap-1"
                >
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
