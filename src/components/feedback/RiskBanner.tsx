import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";

/** The standing risk warning. It cannot be dismissed. */
export function RiskBanner({ className }: { className?: string }): ReactNode {
    const { t } = useTranslation();
    return <Notice tone="warning" isCompact lead={t("risk.lead")} text={t("risk.text")} className={className} />;
}
