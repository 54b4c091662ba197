import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useDateFormat } from "@/hooks/useDateFormat";
import { DAY_MS, MINUTE_MS, type Instant } from "@/utils/time";

/** Says whether a refund of an appointment at `bookingAt` is automatic, and until when. */
export function RefundWindowNotice({ bookingAt }: { bookingAt: Instant }): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const currentTime = useCurrentTime(MINUTE_MS);
    const bookingTime = new Date(bookingAt).getTime();
    const deadline = bookingTime - DAY_MS;
    if (currentTime > bookingTime) {
        return <Notice tone="warning" icon="time" lead={t("refund.passedLead")} text={t("refund.passedText")} />;
    }
    if (currentTime > deadline) {
        return <Notice tone="warning" icon="time" lead={t("refund.lastDayLead")} text={t("refund.lastDayText")} />;
    }
    const lead = t("refund.untilLead", { deadline: formatDate(deadline, "dateTime") });
    return <Notice tone="success" icon="time" lead={lead} text={t("refund.untilText")} />;
}
