import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { RiskBanner } from "@/components/feedback/RiskBanner";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

/** Pinned above the scrolling content, so the risk banner is always visible. */
export function HomeHeader({ cityName }: { cityName: string }): ReactNode {
    const { t } = useTranslation(["catalog", "discovery"]);
    const navigation = useNavigation();
    const isNarrow = useIsNarrowScreen();
    return (
        <View className="gap-1.5 px-4 pb-2.5 pt-1">
            <View className="flex-row items-center gap-3">
                <Touchable
                    accessibilityLabel={t("home.cityButton", { city: cityName })}
                    onPress={() => navigation.navigate("CityPicker")}
                    className="min-h-11 max-w-[45%] flex-row items-center gap-1"
                >
                    <AppText variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
                        {cityName}
                    </AppText>
                    <Icon name="chevron-down" size={15} />
                </Touchable>
                <Touchable
                    accessibilityLabel={t("home.searchButton")}
                    feedback="fade"
                    onPress={() => navigation.navigate("Search")}
                    className="min-h-11 flex-1 justify-center"
                >
                    <View className="min-h-10 flex-row items-center gap-1.5 rounded-full bg-fill px-3">
                        <Icon name="search" size={18} color="labelSecondary" />
                        <AppText
                            variant="subhead"
                            color="labelSecondary"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                            className="flex-1"
                        >
                            {t(isNarrow ? "discovery:search.shortPlaceholder" : "discovery:search.placeholder")}
                        </AppText>
                    </View>
                </Touchable>
            </View>
            <RiskBanner />
        </View>
    );
}
