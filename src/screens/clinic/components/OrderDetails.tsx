import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyValueRow } from "@/components/layout/KeyValueRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ProviderOrder } from "@/types/providers";
import { formatYuan } from "@/utils/money";

/** `children` are rows shown before the order's own. */
export function OrderDetails({ order, children }: { order: ProviderOrder; children?: ReactNode }): ReactNode {
    const { t } = useTranslation("clinic");
    const { formatDate } = useDateFormat();
    const appointment = order.bookingAt ? formatDate(order.bookingAt, "dateTime") : t("order.notBooked");
    return (
        <ListGroup>
            {children}
            <KeyValueRow label={t("order.patient")} value={order.buyerNickname ?? t("deletedBuyer")} />
            <KeyValueRow label={t("order.treatment")} value={order.title} />
            {order.doctorName && <KeyValueRow label={t("order.doctor")} value={order.doctorName} />}
            <KeyValueRow label={t("order.appointment")} value={appointment} />
            {order.bookingAt && (
                <KeyValueRow label={t("order.duration")} value={t("minutes", { count: order.durationMinutes })} />
            )}
            <KeyValueRow label={t("order.paidOnline")} value={formatYuan(order.paid)} />
            <KeyValueRow label={t("order.dueAtClinic")} value={formatYuan(order.amount - order.paid)} />
        </ListGroup>
    );
}
