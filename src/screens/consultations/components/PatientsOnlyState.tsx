import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/feedback/EmptyState";

export function PatientsOnlyState(): ReactNode {
    const { t } = useTranslation("consultations");
    return <EmptyState icon="person-outline" title={t("chat.patientsOnlyTitle")} text={t("chat.patientsOnlyText")} />;
}
