import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { InclusionList } from "@/components/cards/InclusionList";
import { Notice } from "@/components/feedback/Notice";
import { Icon } from "@/components/icon/Icon";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useRedeemOrder } from "@/hooks/useClinicConsole";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";
import { formatBeijingDate } from "@/utils/time";
import { getCurrentDate } from "../calendar";
import { OrderDetails } from "./OrderDetails";

interface RedemptionReviewProps {
    code: string;
    order: Schemas["Redemption"];
    onClose(): void;
}

/** Shows what a code would redeem, redeems it on request, and then shows the result. */
export function RedemptionReview({ code, order, onClose }: RedemptionReviewProps): ReactNode {
    const { t } = useTranslation(["clinic", "common"]);
    const redeemOrder = useRedeemOrder();
    const balance = order.amount - order.paid;
    const isBookedForAnotherDay = order.bookingAt !== null && formatBeijingDate(order.bookingAt) !== getCurrentDate();
    const balanceNotice =
        balance > 0 ? (
            <Notice
                icon="wallet"
                lead={t("redeem.balanceLead", { amount: formatYuan(balance) })}
                text={t("redeem.balanceText")}
            />
        ) : (
            <Notice tone="success" icon="checkmark-circle" lead={t("redeem.paidLead")} text={t("redeem.paidText")} />
        );

    if (redeemOrder.isSuccess) {
        return (
            <>
                <View accessible role="alert" className="items-center gap-1 py-4">
                    <Icon name="checkmark-circle" size={72} color="green" />
                    <AppText variant="title2" role="heading">
                        {t("redeem.doneTitle")}
                    </AppText>
                </View>
                {balanceNotice}
                <Button label={t("redeem.next")} onPress={onClose} />
                <OrderDetails order={order} />
            </>
        );
    }
    return (
        <>
            <Notice tone="success" icon="qr-code" lead={t("redeem.validLead")} text={t("redeem.validText")} />
            <OrderDetails order={order} />
            {balanceNotice}
            {isBookedForAnotherDay && (
                <Notice tone="warning" lead={t("redeem.otherDayLead")} text={t("redeem.otherDayText")} />
            )}
            {redeemOrder.error && <Notice tone="danger" text={redeemOrder.error.message} />}
            <View className="flex-row gap-2.5">
                <Button
                    variant="gray"
                    label={t("common:actions.cancel")}
                    disabled={redeemOrder.isPending}
                    onPress={onClose}
                />
                <Button
                    label={t("redeem.submit")}
                    isLoading={redeemOrder.isPending}
                    onPress={() =>
                        redeemOrder.mutate(code, {
                            onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
                        })
                    }
                    className="flex-1"
                />
            </View>
            <Card className="gap-1.5">
                <AppText variant="footnote" color="labelSecondary">
                    {t("redeem.inclusions")}
                </AppText>
                <InclusionList inclusions={order.inclusions} />
            </Card>
        </>
    );
}
