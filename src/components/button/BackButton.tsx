import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, type IconButtonProps } from "./IconButton";

export function BackButton({ variant, isModal }: Pick<IconButtonProps, "variant"> & { isModal?: boolean }): ReactNode {
    const navigation = useNavigation();
    const { t } = useTranslation();
    return (
        <IconButton
            icon={isModal ? "close" : "chevron-back"}
            label={t(isModal ? "actions.close" : "actions.back")}
            variant={variant}
            onPress={navigation.goBack}
        />
    );
}
