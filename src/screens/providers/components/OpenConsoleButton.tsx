import { StackActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { accountKeys } from "@/hooks/useAccount";
import { useSettingsStore } from "@/stores/settings";

/** Reloads the account, whose new role selects the console's tabs, and returns to the tabs. */
export function OpenConsoleButton(): ReactNode {
    const { t } = useTranslation("providers");
    const navigation = useNavigation();
    const queryClient = useQueryClient();

    function openConsole(): void {
        void queryClient.invalidateQueries({ queryKey: accountKeys.current });
        useSettingsStore.setState({ isMarketplaceMode: false });
        navigation.dispatch(StackActions.popToTop());
    }

    return <Button label={t("status.openConsole")} onPress={openConsole} />;
}
