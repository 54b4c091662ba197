import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/feedback/Badge";

export function InsuredBadge(): ReactNode {
    const { t } = useTranslation("catalog");
    return <Badge tone="success" icon="shield-checkmark" label={t("badges.insured")} />;
}
