import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { AppText } from "@/components/text/AppText";
import { artwork } from "@/theme/artwork";
import { BRAND_GRADIENT, radii } from "@/theme/tokens";

export function IntroductionCard(): ReactNode {
    const { t } = useTranslation("face");
    return (
        <LinearGradient
            colors={BRAND_GRADIENT}
            end={{ x: 1, y: 1 }}
            style={{ borderRadius: radii.card, overflow: "hidden" }}
        >
            <DecorativeImage
                source={artwork.profile}
                contentFit="cover"
                contentPosition="top"
                style={{ position: "absolute", top: 0, right: 0, bottom: 0, width: "42%" }}
            />
            <View className="min-h-[152px] w-[58%] justify-center gap-1.5 py-4 pl-4">
                <AppText variant="title2" color="onTint" role="heading">
                    {t("introduction.title")}
                </AppText>
                <AppText variant="footnote" color="onTint">
                    {t("introduction.text")}
                </AppText>
            </View>
        </LinearGradient>
    );
}
