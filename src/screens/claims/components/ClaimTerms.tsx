import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Schemas } from "@/types/api";
import type { ClaimType } from "@/types/claim";
import { preventLineBreaks } from "@/utils/text";

/** Says how the request will be handled. */
export function ClaimTerms({ order, type }: { order: Schemas["Order"]; type: ClaimType }): ReactNode {
    const { t } = useTranslation("claims");
    const { formatDate } = useDateFormat();
    if (type === "compensation") {
        const date = order.compensationDeadline && preventLineBreaks(formatDate(order.compensationDeadline, "date"));
        return (
            <Notice
                tone="success"
                icon="shield-checkmark"
                lead={t("form.compensationLead")}
                text={t("form.compensationText", { date })}
            />
        );
    }
    if (order.refundMode === "instant")
        return <Notice tone="success" icon="flash" lead={t("form.instantRefundLead")} />;
    return (
        <Notice
            icon="time"
            lead={t("form.refundLead")}
            text={t(order.redeemedAt ? "form.redeemedRefundText" : "form.lateRefundText")}
        />
    );
}
