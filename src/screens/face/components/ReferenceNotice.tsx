import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";

export function ReferenceNotice(): ReactNode {
    const { t } = useTranslation("face");
    return <Notice tone="warning" lead={t("reference.lead")} text={t("reference.text")} />;
}
