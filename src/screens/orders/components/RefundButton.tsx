import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { useConfirm } from "@/hooks/useConfirm";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useReloadOrder, useRequestRefund } from "@/hooks/useOrders";
import type { Order } from "@/types/orders";
import { formatYuan } from "@/utils/money";

/**
 * Confirms and makes an instant refund, or opens the claim form for a reviewed one. The order is reloaded first,
 * because its `refundMode` changes 24 hours before the booking.
 */
export function RefundButton({ orderId }: { orderId: string }): ReactNode {
    const { t } = useTranslation("orders");
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const confirm = useConfirm();
    const reloadOrder = useReloadOrder(orderId);
    const requestRefund = useRequestRefund(orderId);

    async function startRefund({ refundMode, returnableAmount }: Order): Promise<void> {
        if (refundMode === "unavailable") return;
        if (refundMode === "reviewed") return navigation.navigate("ClaimForm", { orderId, type: "refund" });
        const isConfirmed = await confirm({
            title: t("refund.confirmTitle", { amount: formatYuan(returnableAmount) }),
            message: t("refund.confirmText"),
            confirmLabel: t("actions.refund"),
            cancelLabel: t("actions.keepOrder"),
            isDestructive: true,
        });
        if (isConfirmed) requestRefund.mutate({});
    }

    return (
        <Button
            variant="gray"
            label={t("actions.refund")}
            disabled={!isOnline}
            isLoading={reloadOrder.isPending || requestRefund.isPending}
            onPress={() => reloadOrder.mutate(undefined, { onSuccess: startRefund })}
            className="flex-auto"
        />
    );
}
