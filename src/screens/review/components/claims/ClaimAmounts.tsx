import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FigureRow } from "@/components/layout/FigureRow";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";

export function ClaimAmounts({ claim }: { claim: Schemas["ClaimDetail"] }): ReactNode {
    const { t } = useTranslation("review");
    const { requestedAmount, amount, decidedAt, order } = claim;
    const lastFigure =
        decidedAt && amount !== null
            ? { label: t("claim.approvedAmount"), value: formatYuan(amount), color: "success" as const }
            : { label: t("claim.returnable"), value: formatYuan(order.returnableAmount) };
    return (
        <View className="rounded-notice bg-fill py-2.5">
            <FigureRow
                figures={[
                    { label: t("claim.requested"), value: formatYuan(requestedAmount) },
                    { label: t("claim.paidOnline"), value: formatYuan(order.paid) },
                    lastFigure,
                ]}
            />
        </View>
    );
}
