import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import type { Tone } from "@/components/feedback/tones";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { OrderSummary } from "@/types/orders";
import { formatYuan } from "@/utils/money";

const STATE_TONES: Record<OrderSummary["state"], Tone> = {
    pending_payment: "warning",
    paid: "info",
    booked: "success",
    redeemed: "neutral",
    refund_requested: "warning",
    refunded: "neutral",
    cancelled: "neutral",
};

export function OrderRow({ order }: { order: OrderSummary }): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const navigation = useNavigation();
    const isUnconfirmed = order.state === "booked" && order.bookingStatus === "requested";

    function getStateDetail(): string {
        if (order.paymentDeadline) return t("list.payBy", { time: formatDate(order.paymentDeadline, "time") });
        if (order.state === "paid") return t("list.chooseTime");
        if (order.state === "booked" && order.bookingAt) return formatDate(order.bookingAt, "dateTime");
        if (order.state === "redeemed" && order.redeemedAt) return formatDate(order.redeemedAt, "date");
        return t("list.orderedOn", { date: formatDate(order.createdAt, "day") });
    }

    return (
        <Touchable
            feedback="fade"
            onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
            className="flex-row items-center gap-3 px-3.5 py-3"
        >
            <RemotePhoto photoKey={order.photoKey} displayWidth={64} className="h-16 w-16 rounded-image" />
            <View className="flex-1 gap-0.5">
                <View className="flex-row gap-2">
                    <AppText variant="subhead" weight={600} numberOfLines={2} className="flex-1">
                        {order.title}
                    </AppText>
                    <AppText variant="subhead" weight={600}>
                        {formatYuan(order.onlineAmount)}
                    </AppText>
                </View>
                <View className="flex-row gap-2">
                    <AppText variant="footnote" color="labelSecondary" numberOfLines={1} className="flex-1">
                        {order.clinicName}
                    </AppText>
                    <AppText variant="footnote" color="labelSecondary">
                        {t(`checkout.option.${order.paymentOption}`)}
                    </AppText>
                </View>
                <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">
                    <Badge
                        label={t(isUnconfirmed ? "list.unconfirmed" : `states.${order.state}`)}
                        tone={isUnconfirmed ? "info" : STATE_TONES[order.state]}
                    />
                    <AppText
                        variant="footnote"
                        weight={500}
                        color={order.group === "upcoming" ? "label" : "labelSecondary"}
                    >
                        {getStateDetail()}
                    </AppText>
                </View>
            </View>
        </Touchable>
    );
}
