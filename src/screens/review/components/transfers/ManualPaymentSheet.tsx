import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { FormTextField } from "@/components/input/FormTextField";
import { Sheet, SheetTextInput } from "@/components/layout/Sheet";
import { useRecordManualTransfer } from "@/hooks/useReviewQueues";
import type { Schemas } from "@/types/api";
import { createTextSchema } from "@/utils/formSchemas";
import { formatYuan } from "@/utils/money";
import { toast } from "@/utils/toast";

const manualPaymentSchema = z.object({ reference: createTextSchema({ max: 100 }) });

interface ManualPaymentSheetProps {
    transfer: Schemas["FailedTransfer"];
    isOpen: boolean;
    onClose(): void;
}

export function ManualPaymentSheet({ transfer, isOpen, onClose }: ManualPaymentSheetProps): ReactNode {
    const { t } = useTranslation("review");
    const recordPayment = useRecordManualTransfer(transfer.id);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(manualPaymentSchema),
        defaultValues: { reference: "" },
    });

    const submitForm = handleSubmit(({ reference }) =>
        recordPayment.mutate(reference, {
            onSuccess() {
                toast.success(t("decision.recorded"));
                onClose();
            },
        }),
    );

    return (
        <Sheet title={t("transfers.manualTitle")} isOpen={isOpen} onClose={onClose}>
            <Notice tone="warning" text={t("transfers.manualText", { amount: formatYuan(transfer.amount) })} />
            <FormTextField
                control={control}
                name="reference"
                label={t("transfers.reference")}
                placeholder={t("transfers.referencePlaceholder")}
                autoCapitalize="none"
                autoCorrect={false}
                InputComponent={SheetTextInput}
            />
            <Button label={t("transfers.manualSubmit")} onPress={submitForm} isLoading={recordPayment.isPending} />
        </Sheet>
    );
}
