import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { BRAND_GRADIENT } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";
import type { Order } from "@/types/orders";
import { joinDetails, preventLineBreaks } from "@/utils/text";
import { AppointmentRow } from "./AppointmentRow";
import { OrderStatus } from "./OrderStatus";
import { RedeemCode } from "./RedeemCode";

function NotchedDivider(): ReactNode {
    const { separator } = useColors();
    return (
        <View className="flex-row items-center gap-1.5">
            <View className="-ml-[11px] h-[22px] w-[22px] rounded-full bg-grouped" />
            <View className="flex-1">
                <Svg width="100%" height={2}>
                    <Line x1={0} y1={1} x2="100%" y2={1} stroke={separator} strokeDasharray="4 3" />
                </Svg>
            </View>
            <View className="-mr-[11px] h-[22px] w-[22px] rounded-full bg-grouped" />
        </View>
    );
}

/** Shows the redemption code while it can be used, and otherwise the state of the order. */
export function OrderTicket({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const { state, redeemCode, doctor } = order;
    const isRedeemable = state === "paid" || state === "booked";
    return (
        <View className="overflow-hidden rounded-code bg-surface">
            <LinearGradient colors={BRAND_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
                <View className="flex-row items-center gap-3 px-4 py-3.5">
                    <RemotePhoto photoKey={order.photoKey} displayWidth={48} className="h-12 w-12 rounded-notice" />
                    <View className="flex-1">
                        <AppText variant="headline" color="onTint">
                            {order.title}
                        </AppText>
                        <AppText variant="footnote" color="onTint">
                            {joinDetails(
                                order.clinicName,
                                doctor && preventLineBreaks(t("doctor.name", { ns: "catalog", name: doctor.name })),
                            )}
                        </AppText>
                    </View>
                </View>
            </LinearGradient>
            {isRedeemable && redeemCode ? <RedeemCode code={redeemCode} /> : <OrderStatus order={order} />}
            {(isRedeemable || (order.bookingStatus && !order.redeemedAt)) && (
                <>
                    <NotchedDivider />
                    <AppointmentRow order={order} />
                </>
            )}
        </View>
    );
}
