import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { useConfirm } from "@/hooks/useConfirm";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useCancelOrder } from "@/hooks/useOrders";
import { usePayOrder } from "@/hooks/usePayment";
import type { Order } from "@/types/orders";
import { formatYuan } from "@/utils/money";
import { OrderActionBar } from "./OrderActionBar";

export function PaymentActions({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const isOnline = useIsOnline();
    const confirm = useConfirm();
    const payOrder = usePayOrder(order.id);
    const cancelOrder = useCancelOrder(order.id);

    async function confirmCancellation(): Promise<void> {
        const isConfirmed = await confirm({
            title: t("payment.cancelTitle"),
            message: t("payment.cancelText"),
            confirmLabel: t("payment.cancel"),
            cancelLabel: t("actions.keepOrder"),
            isDestructive: true,
        });
        if (isConfirmed) cancelOrder.mutate();
    }

    return (
        <OrderActionBar>
            <Button
                variant="gray"
                label={t("payment.cancel")}
                disabled={!isOnline || payOrder.isPending}
                isLoading={cancelOrder.isPending}
                onPress={confirmCancellation}
                className="flex-auto"
            />
            <Button
                label={t("payment.pay", { amount: formatYuan(order.onlineAmount) })}
                disabled={!isOnline || cancelOrder.isPending}
                isLoading={payOrder.isPending}
                onPress={payOrder.mutate}
                className="shrink grow-[8]"
            />
        </OrderActionBar>
    );
}
