import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useCity } from "@/hooks/useCity";

/** Names the city that a list is scoped to and opens the city picker. It shrinks to fit a header. */
export function CityButton(): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const { name } = useCity();
    return (
        <Touchable
            accessibilityLabel={t("home.cityButton", { city: name })}
            onPress={() => navigation.navigate("CityPicker")}
            className="min-h-11 min-w-11 shrink flex-row items-center gap-0.5"
        >
            <AppText
                variant="subhead"
                weight={500}
                color="tint"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className="shrink"
            >
                {name}
            </AppText>
            <Icon name="chevron-down" size={14} color="tint" />
        </Touchable>
    );
}
