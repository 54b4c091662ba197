import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyValueRow } from "@/components/layout/KeyValueRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ProviderOrder } from "@/types/providers";
import { formatYuan } from "@/utils/money";
import { joinDetails } from "@/utils/text";

export function OrderDetails({ order }: { order: ProviderOrder }): ReactNode {
    const { t } = useTranslation("clinic");
    const { formatDate } = useDateFormat();
    const appointment = order.bookingAt
        ? joinDetails(formatDate(order.bookingAt, "dateTime"), t("minutes", { count: order.durationMinutes }))
        : t("order.notBooked");
    return (
        <ListGroup>
            <KeyValueRow label={t("order.patient")} value={order.buyerNickname ?? t("deletedBuyer")} />
            <KeyValueRow label={t("order.treatment")} value={order.title} />
            {order.doctorName && <KeyValueRow label={t("order.doctor")} value={order.doctorName} />}
            <KeyValueRow label={t("order.appointment")} value={appointment} />
            <KeyValueRow label={t("order.paidOnline")} value={formatYuan(order.paid)} />
            <KeyValueRow label={t("order.dueAtClinic")} value={formatYuan(order.amount - order.paid)} />
        </ListGroup>
    );
}
