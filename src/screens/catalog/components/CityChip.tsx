import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/button/Chip";
import { useCity } from "@/hooks/useCity";

export function CityChip(): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const { name } = useCity();
    return (
        <Chip
            label={name}
            trailingIcon="chevron-down"
            accessibilityLabel={t("home.cityButton", { city: name })}
            onPress={() => navigation.navigate("CityPicker")}
        />
    );
}
