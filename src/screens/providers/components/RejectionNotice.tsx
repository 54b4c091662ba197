import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";

/** Renders nothing without a `reason`. */
export function RejectionNotice({ reason }: { reason: string | null | undefined }): ReactNode {
    const { t } = useTranslation("providers");
    return reason ? <Notice tone="danger" lead={t("status.reason")} text={reason} /> : null;
}
