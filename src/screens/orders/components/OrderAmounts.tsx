import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/feedback/Badge";
import { KeyValueRow } from "@/components/layout/KeyValueRow";
import { ListGroup } from "@/components/layout/ListGroup";
import type { Order } from "@/types/orders";
import { formatYuan } from "@/utils/money";

export function OrderAmounts({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const { state, paid, refunded, compensated, insurancePolicy: policy } = order;
    const balance = order.amount - order.onlineAmount;
    const isBalanceDue = balance > 0 && !order.redeemedAt && state !== "refunded" && state !== "cancelled";
    return (
        <ListGroup>
            {!isBalanceDue && paid !== order.amount && (
                <KeyValueRow label={t("amounts.price")} value={formatYuan(order.amount)} />
            )}
            {state === "pending_payment" && balance > 0 && (
                <KeyValueRow label={t("checkout.dueNow")} value={formatYuan(order.onlineAmount)} />
            )}
            {paid > 0 && <KeyValueRow label={t(`amounts.paid.${order.paymentOption}`)} value={formatYuan(paid)} />}
            {isBalanceDue && <KeyValueRow label={t("amounts.balance")} value={formatYuan(balance)} />}
            {refunded > 0 && <KeyValueRow label={t("amounts.refunded")} value={formatYuan(refunded)} />}
            {compensated > 0 && <KeyValueRow label={t("amounts.compensated")} value={formatYuan(compensated)} />}
            {policy && (
                <KeyValueRow
                    label={t("amounts.policy")}
                    value={policy.policyNo}
                    trailing={
                        <Badge
                            label={t(`amounts.policyStates.${policy.state}`)}
                            tone={policy.state === "active" ? "success" : "neutral"}
                        />
                    }
                />
            )}
            {!order.insured && <KeyValueRow label={t("amounts.policy")} value={t("amounts.noPolicy")} />}
        </ListGroup>
    );
}
