import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tone } from "@/components/feedback/tones";
import type { IconName } from "@/components/icon/Icon";
import { StatusIcon } from "@/components/orders/StatusIcon";
import { AppText } from "@/components/text/AppText";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Order } from "@/types/orders";
import { formatYuan } from "@/utils/money";
import { preventLineBreaks } from "@/utils/text";

const SECOND_MS = 1000;

interface StatusBlockProps {
    icon: IconName;
    tone: Tone;
    title: string;
    text: string;
}

function StatusBlock({ icon, tone, title, text }: StatusBlockProps): ReactNode {
    return (
        <View className="items-center gap-1 px-6 py-5">
            <StatusIcon icon={icon} tone={tone} />
            <AppText variant="title3" role="heading" className="text-center">
                {title}
            </AppText>
            <AppText
                variant="footnote"
                color="labelSecondary"
                className="text-center"
                style={{ fontVariant: ["tabular-nums"] }}
            >
                {text}
            </AppText>
        </View>
    );
}

function formatCountdown(remainingMs: number): string {
    const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
    return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

function UnpaidStatus({ payment, deadline }: { payment: Order["payment"]; deadline: string }): ReactNode {
    const { t } = useTranslation("orders");
    const countdown = formatCountdown(new Date(deadline).getTime() - useCurrentTime(SECOND_MS));
    if (payment?.state === "failed") {
        return (
            <StatusBlock
                icon="alert-circle"
                tone="danger"
                title={t("status.declinedTitle")}
                text={t("status.declinedText", { countdown })}
            />
        );
    }
    if (payment?.state === "pending") {
        const text = t(payment.paymentUrl ? "status.onPaymentPageText" : "status.checkingText", { countdown });
        return <StatusBlock icon="hourglass" tone="info" title={t("status.checkingTitle")} text={text} />;
    }
    return (
        <StatusBlock
            icon="time"
            tone="warning"
            title={t("status.unpaidTitle")}
            text={t("status.unpaidText", { countdown })}
        />
    );
}

/** Describes an order whose code cannot be used. */
export function OrderStatus({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const { state, paymentDeadline, redeemedAt } = order;

    if (paymentDeadline) return <UnpaidStatus payment={order.payment} deadline={paymentDeadline} />;
    if (state === "redeemed" && redeemedAt) {
        const text = t("status.redeemedText", { time: preventLineBreaks(formatDate(redeemedAt, "dateTime")) });
        return <StatusBlock icon="checkmark-circle" tone="success" title={t("status.redeemedTitle")} text={text} />;
    }
    if (state === "refund_requested") {
        const text = t(redeemedAt ? "status.reviewText" : "status.reviewFrozenText");
        return <StatusBlock icon="document-text" tone="warning" title={t("status.reviewTitle")} text={text} />;
    }
    if (state === "refunded") {
        const title = t("status.refundedTitle", { amount: formatYuan(order.refunded) });
        return <StatusBlock icon="arrow-undo" tone="success" title={title} text={t("status.refundedText")} />;
    }
    const text = t(order.timeline.at(-1)?.type === "payment_expired" ? "status.expiredText" : "status.cancelledText");
    return <StatusBlock icon="close" tone="neutral" title={t("status.cancelledTitle")} text={text} />;
}
