import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/feedback/Badge";

export function CuratedBadge(): ReactNode {
    const { t } = useTranslation("catalog");
    return <Badge tone="warning" icon="ribbon" label={t("badges.curated")} />;
}
