import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { FormTextField } from "@/components/input/FormTextField";
import { Sheet, SheetTextInput } from "@/components/layout/Sheet";
import { createTextSchema, createYuanSchema } from "@/utils/formSchemas";
import { formatYuan, formatYuanInput } from "@/utils/money";
import { MAX_REASON_LENGTH } from "../ReasonSheet";

interface CompensationSheetProps {
    /** In fen. */
    maximumAmount: number;
    isOpen: boolean;
    onClose(): void;
    onSubmit(approval: { amount: number; reason: string }): void;
    isSubmitting: boolean;
}

export function CompensationSheet(props: CompensationSheetProps): ReactNode {
    const { maximumAmount, isOpen, onClose, onSubmit, isSubmitting } = props;
    const { t } = useTranslation("review");
    const schema = z.object({
        amount: createYuanSchema({ min: 1, max: maximumAmount }),
        reason: createTextSchema({ min: 0, max: MAX_REASON_LENGTH }),
    });
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(schema),
        defaultValues: { amount: formatYuanInput(maximumAmount), reason: "" },
    });
    return (
        <Sheet title={t("claim.approveTitle")} isOpen={isOpen} onClose={onClose}>
            <FormTextField
                control={control}
                name="amount"
                label={t("claim.amount")}
                hint={t("claim.amountHint", { amount: formatYuan(maximumAmount) })}
                prefix="¥"
                keyboardType="decimal-pad"
                InputComponent={SheetTextInput}
            />
            <FormTextField
                control={control}
                name="reason"
                label={t("claim.note")}
                placeholder={t("claim.notePlaceholder")}
                InputComponent={SheetTextInput}
                multiline
            />
            <Button
                label={t("claim.approveSubmit")}
                onPress={handleSubmit((approval) => onSubmit(approval))}
                isLoading={isSubmitting}
            />
        </Sheet>
    );
}
