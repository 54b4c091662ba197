import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { EmptyState } from "./EmptyState";

export function SignedOutState({ text }: { text?: string }): ReactNode {
    const { t } = useTranslation();
    const requireAccount = useRequireAccount();
    return (
        <EmptyState
            artworkName="skincare"
            title={t("signedOut.title")}
            text={text ?? t("signedOut.text")}
            action={{ label: t("actions.signIn"), onPress: requireAccount }}
        />
    );
}
