import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useOrder } from "@/hooks/useOrders";
import type { ScreenProps } from "@/navigation/types";
import { getAvailableData } from "@/utils/apiError";
import { OrderActions } from "./components/OrderActions";
import { OrderAmounts } from "./components/OrderAmounts";
import { OrderClaims } from "./components/OrderClaims";
import { OrderDetails } from "./components/OrderDetails";
import { OrderFollowUp } from "./components/OrderFollowUp";
import { OrderHistory } from "./components/OrderHistory";
import { OrderNotices } from "./components/OrderNotices";
import { OrderProgress } from "./components/OrderProgress";
import { OrderSkeleton } from "./components/OrderSkeleton";
import { OrderTicket } from "./components/OrderTicket";

export function OrderDetailScreen({ route, navigation }: ScreenProps<"OrderDetail">): ReactNode {
    const { t } = useTranslation("orders");
    const query = useOrder(route.params.orderId);
    const availableOrder = getAvailableData(query);
    const doctor = availableOrder?.doctor;
    const chatButton = doctor?.isListed && (
        <IconButton
            icon="chatbubble-outline"
            label={t("detail.messageDoctor")}
            onPress={() => navigation.navigate("Chat", { doctorId: doctor.id })}
        />
    );

    return (
        <Screen
            title={t("detail.title")}
            headerRight={chatButton}
            footer={availableOrder && <OrderActions order={availableOrder} />}
        >
            <QueryBoundary query={query} skeleton={<OrderSkeleton />}>
                {(order) => (
                    <ScrollContent onRefresh={query.refetch}>
                        <OrderProgress order={order} />
                        <OrderTicket order={order} />
                        <OrderNotices order={order} />
                        {order.redeemedAt && <OrderFollowUp order={order} />}
                        <OrderAmounts order={order} />
                        <OrderClaims order={order} />
                        <OrderDetails order={order} />
                        <OrderHistory events={order.timeline} />
                    </ScrollContent>
                )}
            </QueryBoundary>
        </Screen>
    );
}
