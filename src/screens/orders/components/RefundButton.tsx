import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { useConfirm } from "@/hooks/useConfirm";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRequestRefund } from "@/hooks/useOrders";
import type { Order } from "@/types/orders";
import { formatYuan } from "@/utils/money";

/** Confirms and makes an instant refund, or opens the claim form for a reviewed one. */
export function RefundButton({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const confirm = useConfirm();
    const requestRefund = useRequestRefund(order.id);

    async function startRefund(): Promise<void> {
        if (order.refundMode === "reviewed")
            return navigation.navigate("ClaimForm", { orderId: order.id, type: "refund" });
        const isConfirmed = await confirm({
            title: t("refund.confirmTitle", { amount: formatYuan(order.returnableAmount) }),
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
            isLoading={requestRefund.isPending}
            onPress={startRefund}
            className="flex-auto"
        />
    );
}
