import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";
import { RefundWindowNotice } from "@/components/orders/RefundWindowNotice";
import type { Order } from "@/types/orders";
import { formatYuan } from "@/utils/money";

const TRANSFER_STYLES = {
    pending: { tone: "info", icon: "hourglass" },
    succeeded: { tone: "success", icon: "checkmark-circle" },
    failed: { tone: "warning", icon: "alert-circle" },
} as const;

function RefundModeNotice({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    if (order.state === "booked" && order.bookingAt) return <RefundWindowNotice bookingAt={order.bookingAt} />;
    if (order.refundMode !== "instant") return null;
    return <Notice tone="success" icon="flash" lead={t("refund.instantLead")} text={t("refund.instantText")} />;
}

function EndedBookingNotice({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const { type, reason } = order.timeline.at(-1) ?? {};
    if (type !== "booking_declined" && type !== "booking_released" && type !== "booking_expired") return null;
    return (
        <Notice tone="warning" lead={t(`detail.endedBooking.${type}`)} text={reason || t("detail.endedBooking.text")} />
    );
}

export function OrderNotices({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    return (
        <>
            <EndedBookingNotice order={order} />
            <RefundModeNotice order={order} />
            {order.transfers.map(({ id, type, state, amount }) => (
                <Notice
                    key={id}
                    {...TRANSFER_STYLES[state]}
                    lead={t(`transfer.types.${type}`, { amount: formatYuan(amount) })}
                    text={t(`transfer.states.${state}`)}
                />
            ))}
        </>
    );
}
