import type { ReactNode } from "react";
import { View } from "react-native";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Order } from "@/types/orders";
import { joinDetails } from "@/utils/text";

export function VisitSummary({ order }: { order: Order }): ReactNode {
    const { formatDate } = useDateFormat();
    return (
        <View className="flex-row items-center gap-3">
            <RemotePhoto photoKey={order.photoKey} displayWidth={72} className="h-[52px] w-[52px] rounded-thumbnail" />
            <View className="flex-1 gap-0.5">
                <AppText variant="callout" weight={600}>
                    {order.title}
                </AppText>
                <AppText variant="footnote" color="labelSecondary">
                    {joinDetails(order.clinicName, order.redeemedAt && formatDate(order.redeemedAt, "day"))}
                </AppText>
            </View>
        </View>
    );
}
