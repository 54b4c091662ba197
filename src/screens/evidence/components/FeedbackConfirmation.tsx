import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { IconTile } from "@/components/icon/IconTile";
import { ActionBar } from "@/components/layout/ActionBar";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AppText } from "@/components/text/AppText";
import type { ScreenProps } from "@/navigation/types";
import type { Order } from "@/types/orders";
import { formatYuan } from "@/utils/money";

type Navigation = ScreenProps<"Feedback">["navigation"];

/** Shown after an overcharge or a substituted doctor, while the order still allows a claim. */
function ClaimOffer({ order, navigation }: { order: Order; navigation: Navigation }): ReactNode {
    const { t } = useTranslation("evidence");
    const overcharge = Math.max(0, (order.feedback?.finalPrice ?? 0) - order.amount);
    const isDoctorDifferent = order.feedback?.doctorMatched === false;
    if (!order.canClaimCompensation || (overcharge === 0 && !isDoctorDifferent)) return null;

    function openClaimForm(): void {
        navigation.replace("ClaimForm", {
            orderId: order.id,
            type: "compensation",
            prefill: isDoctorDifferent ? "different_doctor" : "overcharge",
            amount: isDoctorDifferent ? order.returnableAmount : Math.min(overcharge, order.returnableAmount),
        });
    }

    return (
        <Card className="gap-3">
            <View className="flex-row items-center gap-3">
                <IconTile name="shield-checkmark" color="green" size={44} />
                <View className="flex-1 gap-0.5">
                    {overcharge > 0 && (
                        <AppText variant="subhead" weight={600}>
                            {t("feedback.overcharge", { amount: formatYuan(overcharge) })}
                        </AppText>
                    )}
                    {isDoctorDifferent && (
                        <AppText variant="subhead" weight={600}>
                            {t("feedback.differentDoctor")}
                        </AppText>
                    )}
                </View>
            </View>
            <AppText variant="subhead" color="labelSecondary">
                {t("feedback.claimText", { amount: formatYuan(order.returnableAmount) })}
            </AppText>
            <Button label={t("feedback.claimAction")} onPress={openClaimForm} />
        </Card>
    );
}

export function FeedbackConfirmation({ order, navigation }: { order: Order; navigation: Navigation }): ReactNode {
    const { t } = useTranslation(["evidence", "common"]);
    const footer = (
        <ActionBar>
            <Button variant="gray" label={t("common:actions.done")} onPress={navigation.goBack} className="flex-1" />
            <Button
                variant="tinted"
                label={t("feedback.writeDiary")}
                onPress={() => navigation.replace("DiaryEditor", { orderId: order.id })}
                className="flex-auto"
            />
        </ActionBar>
    );
    return (
        <Screen title={t("feedback.title")} isModal footer={footer}>
            <ScrollContent>
                <EmptyState title={t("feedback.thanksTitle")} text={t("feedback.thanksText")} />
                <ClaimOffer order={order} navigation={navigation} />
            </ScrollContent>
        </Screen>
    );
}
