import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SignedOutState } from "@/components/feedback/SignedOutState";
import { Screen } from "@/components/layout/Screen";

export function ProfileScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen title={t("tabs.Profile")}>
            <SignedOutState />
        </Screen>
    );
}
