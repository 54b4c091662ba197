import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/feedback/EmptyState";
import { useCity } from "@/hooks/useCity";

/** Shown when no clinic in the current city offers a treatment. */
export function NoOffersState(): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const city = useCity();
    return (
        <EmptyState
            icon="pricetags-outline"
            title={t("offers.emptyTitle", { city: city.name })}
            text={t("offers.emptyText")}
            action={{ label: t("changeCity"), onPress: () => navigation.navigate("CityPicker") }}
        />
    );
}
