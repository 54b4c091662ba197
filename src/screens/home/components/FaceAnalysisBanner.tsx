import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Touchable } from "@/components/button/Touchable";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { artwork } from "@/theme/artwork";
import { faceBannerColors } from "@/theme/homeArtwork";

export function FaceAnalysisBanner(): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const { gradient, ring } = faceBannerColors[useColorScheme() === "dark" ? "dark" : "light"];
    return (
        <Touchable
            onPress={() => navigation.navigate("FaceAnalysis")}
            className="min-h-[130px] overflow-hidden rounded-card"
        >
            <LinearGradient
                colors={gradient}
                locations={[0, 0.55, 1]}
                start={{ x: 0, y: 0.3 }}
                end={{ x: 1, y: 0.7 }}
                style={StyleSheet.absoluteFill}
            />
            <View aria-hidden className="absolute bottom-0 left-[54%] right-0 h-[130px] items-center">
                <Svg width={190} height={130} style={styles.rings}>
                    <Circle cx={95} cy={72} r={68} stroke={ring} fill="none" />
                    <Circle cx={95} cy={72} r={92} stroke={ring} fill="none" />
                </Svg>
                <DecorativeImage source={artwork.profile} style={styles.portrait} />
            </View>
            <View className="max-w-[66%] items-start p-4">
                <AppText variant="title2" maxFontSizeMultiplier={1.3}>
                    {t("home.faceTitle")}
                </AppText>
                <AppText variant="footnote" maxFontSizeMultiplier={1.3}>
                    {t("home.faceText")}
                </AppText>
                <View className="mt-4 min-h-9 flex-row items-center gap-1.5 rounded-full bg-tintFill px-4">
                    <Icon name="scan" size={18} color="onTint" />
                    <AppText
                        variant="subhead"
                        weight={600}
                        color="onTint"
                        maxFontSizeMultiplier={1.3}
                        className="shrink"
                    >
                        {t("home.faceAction")}
                    </AppText>
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    rings: { position: "absolute" },
    portrait: { width: 138, height: 172, marginLeft: 12 },
});
