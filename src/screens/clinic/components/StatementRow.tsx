import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ProviderOrder } from "@/types/providers";
import { formatYuan } from "@/utils/money";
import { joinDetails } from "@/utils/text";

export function StatementRow({ order }: { order: ProviderOrder }): ReactNode {
    const { t } = useTranslation("clinic");
    const { formatDate } = useDateFormat();
    const deductions = (["refunded", "compensated"] as const).filter((field) => order[field] > 0);
    return (
        <View accessible className="flex-row gap-3 px-3.5 py-2.5">
            <View className="flex-1 gap-0.5">
                <AppText variant="subhead" weight={600} numberOfLines={2}>
                    {order.title}
                </AppText>
                <AppText variant="caption1" color="labelSecondary">
                    {joinDetails(
                        order.paidAt && formatDate(order.paidAt, "day"),
                        order.buyerNickname ?? t("deletedBuyer"),
                        order.paid < order.amount && t("statement.deposit"),
                        order.redeemedAt && t("booking.status.redeemed"),
                    )}
                </AppText>
            </View>
            <View className="items-end gap-0.5">
                <AppText variant="subhead" weight={600}>
                    {formatYuan(order.paid)}
                </AppText>
                {deductions.map((field) => (
                    <AppText key={field} variant="caption1" color="danger">
                        {`${t(`statement.${field}`)} ${formatYuan(-order[field])}`}
                    </AppText>
                ))}
            </View>
        </View>
    );
}
