import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/components/feedback/Notice";
import { FieldMessage } from "@/components/input/FieldMessage";
import { ListGroup } from "@/components/layout/ListGroup";
import { RadioRow } from "@/components/layout/ListRow";
import { GroupLabel } from "@/components/text/GroupLabel";
import type { ClaimReason } from "@/types/claim";
import type { ClaimFormOutput, ClaimFormValues } from "../claimFormSchema";

interface ReasonFieldProps {
    control: Control<ClaimFormValues, unknown, ClaimFormOutput>;
    reasons: readonly ClaimReason[];
}

export function ReasonField({ control, reasons }: ReasonFieldProps): ReactNode {
    const { t } = useTranslation("claims");
    const { field, fieldState } = useController({ control, name: "reason" });
    return (
        <>
            <GroupLabel>{t("form.reason")}</GroupLabel>
            <View role="radiogroup" aria-label={t("form.reason")} className="gap-1">
                <ListGroup>
                    {reasons.map((reason) => (
                        <RadioRow
                            key={reason}
                            label={t(`reasons.${reason}`)}
                            isSelected={field.value === reason}
                            onPress={() => field.onChange(reason)}
                        />
                    ))}
                </ListGroup>
                {fieldState.error && <FieldMessage error={fieldState.error.message} />}
            </View>
            {field.value === "complication" && (
                <Notice tone="warning" lead={t("form.emergencyLead")} text={t("form.emergencyText")} />
            )}
        </>
    );
}
