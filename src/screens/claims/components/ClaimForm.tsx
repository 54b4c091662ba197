import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { FormTextField } from "@/components/input/FormTextField";
import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PhotoField } from "@/components/photo/PhotoField";
import { AppText } from "@/components/text/AppText";
import { useSubmitClaim } from "@/hooks/useClaims";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePhotoUploadStatus } from "@/hooks/usePhotoUpload";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { ClaimParams } from "@/navigation/params/claims";
import type { Schemas } from "@/types/api";
import { APPOINTMENT_REASONS, TREATMENT_REASONS } from "@/types/claim";
import { formatYuan, formatYuanInput } from "@/utils/money";
import { toast } from "@/utils/toast";
import { createClaimFormSchema, MAX_CLAIM_PHOTO_COUNT, type ClaimFormOutput } from "../claimFormSchema";
import { ClaimTerms } from "./ClaimTerms";
import { ClaimedOrderCard } from "./ClaimedOrderCard";
import { ReasonField } from "./ReasonField";

interface ClaimFormProps extends Omit<ClaimParams["ClaimForm"], "orderId"> {
    order: Schemas["Order"];
    /** `claimId` is undefined for a refund that needed no review. */
    onSubmitted(claimId: string | undefined): void;
}

export function ClaimForm({ order, type, prefill, amount, onSubmitted }: ClaimFormProps): ReactNode {
    const { t } = useTranslation(["claims", "common"]);
    const isOnline = useIsOnline();
    const uploads = usePhotoUploadStatus();
    const submitClaim = useSubmitClaim(type);
    const isRefund = type === "refund";
    const { returnableAmount } = order;
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(createClaimFormSchema(type, returnableAmount)),
        defaultValues: {
            reason: prefill ?? "",
            description: "",
            photos: [],
            amount: amount ? formatYuanInput(Math.min(amount, returnableAmount)) : "",
        },
    });
    const allowLeaving = useUnsavedChangesGuard(formState.isDirty || uploads.isIncomplete);

    function sendClaim(values: ClaimFormOutput): void {
        submitClaim.mutate(
            { ...values, orderId: order.id },
            {
                onSuccess(claimId) {
                    allowLeaving();
                    onSubmitted(claimId);
                },
            },
        );
    }

    const footer = (
        <ActionBar>
            {isRefund && (
                <View accessible className="pr-2">
                    <AppText variant="caption1" color="labelSecondary">
                        {t("form.refundAmount")}
                    </AppText>
                    <AppText variant="title2">{formatYuan(returnableAmount)}</AppText>
                </View>
            )}
            <Button
                label={t(`form.submit.${type}`)}
                onPress={handleSubmit(sendClaim, () => toast.error(t("common:validation.checkFields")))}
                isLoading={submitClaim.isPending}
                disabled={!isOnline || uploads.isIncomplete}
                className="flex-1"
            />
        </ActionBar>
    );

    return (
        <Screen title={t(`form.title.${type}`)} isModal footer={footer}>
            <ScrollContent>
                <ClaimedOrderCard order={order} />
                <ClaimTerms order={order} type={type} />
                <ReasonField control={control} reasons={order.redeemedAt ? TREATMENT_REASONS : APPOINTMENT_REASONS} />
                <FormTextField
                    control={control}
                    name="description"
                    label={t(isRefund ? "form.optionalDescription" : "form.description")}
                    placeholder={t("form.descriptionPlaceholder")}
                    multiline
                    className="mt-1.5"
                />
                {!isRefund && (
                    <FormTextField
                        control={control}
                        name="amount"
                        label={t("form.amount")}
                        hint={t("form.amountHint", { amount: formatYuan(returnableAmount) })}
                        prefix="¥"
                        keyboardType="decimal-pad"
                    />
                )}
                <PhotoField
                    control={control}
                    name="photos"
                    label={t("form.photos")}
                    hint={t("form.photosHint")}
                    maxCount={MAX_CLAIM_PHOTO_COUNT}
                    uploads={uploads}
                />
            </ScrollContent>
        </Screen>
    );
}
