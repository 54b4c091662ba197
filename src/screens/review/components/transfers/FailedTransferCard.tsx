import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconTile } from "@/components/icon/IconTile";
import { Card } from "@/components/layout/Card";
import { useRetryTransfer } from "@/hooks/useReviewQueues";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";
import { joinDetails } from "@/utils/text";
import { toast } from "@/utils/toast";
import { CaseHeader, WaitingBadge } from "../CaseHeader";
import { FactTable } from "../FactTable";
import { ManualPaymentSheet } from "./ManualPaymentSheet";

export function FailedTransferCard({ transfer }: { transfer: Schemas["FailedTransfer"] }): ReactNode {
    const { t } = useTranslation("review");
    const [isRecording, setIsRecording] = useState(false);
    const retryTransfer = useRetryTransfer(transfer.id);
    return (
        <Card className="gap-3">
            <CaseHeader
                picture={<IconTile name="swap-horizontal" color="coral" size={42} />}
                title={joinDetails(t(`transfers.types.${transfer.type}`), formatYuan(transfer.amount))}
                detail={transfer.orderTitle}
                trailing={<WaitingBadge since={transfer.createdAt} />}
            />
            <FactTable
                facts={[
                    [t("transfers.buyer"), transfer.buyerNickname ?? t("decision.deletedAccount")],
                    [t("transfers.paymentReference"), transfer.paymentReference],
                    [t("transfers.retryCount"), transfer.retryCount],
                ]}
            />
            <View className="flex-row gap-2.5">
                <Button
                    variant="gray"
                    label={t("transfers.recordManual")}
                    onPress={() => setIsRecording(true)}
                    className="flex-auto"
                />
                <Button
                    label={t("transfers.retry")}
                    onPress={() =>
                        retryTransfer.mutate(undefined, { onSuccess: () => toast.success(t("transfers.retried")) })
                    }
                    isLoading={retryTransfer.isPending}
                    className="flex-auto"
                />
            </View>
            <ManualPaymentSheet transfer={transfer} isOpen={isRecording} onClose={() => setIsRecording(false)} />
        </Card>
    );
}
