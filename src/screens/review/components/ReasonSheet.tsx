import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { Chip } from "@/components/button/Chip";
import { FormTextField } from "@/components/input/FormTextField";
import { Sheet, SheetTextInput } from "@/components/layout/Sheet";
import { i18n } from "@/locales/i18n";
import { createTextSchema } from "@/utils/formSchemas";
import { getSentenceGap } from "@/utils/text";

export const MAX_REASON_LENGTH = 500;

const reasonSchema = z.object({
    reason: createTextSchema({ min: 0, max: MAX_REASON_LENGTH }).min(1, {
        error: () => i18n.t("decision.reasonRequired", { ns: "review" }),
    }),
});

export interface ReasonSheetTexts {
    title: string;
    submitLabel: string;
    /** Common reasons. Choosing one adds it to the text. */
    presets?: string[];
}

interface ReasonSheetProps extends ReasonSheetTexts {
    isOpen: boolean;
    onClose(): void;
    onSubmit(reason: string): void;
    isSubmitting: boolean;
    disabled?: boolean;
    children?: ReactNode;
}

/** Asks for the required reason of a rejection. The text survives closing the sheet. */
export function ReasonSheet(props: ReasonSheetProps): ReactNode {
    const { title, submitLabel, presets = [], isOpen, onClose, onSubmit, isSubmitting, disabled, children } = props;
    const { t } = useTranslation("review");
    const { control, handleSubmit } = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: "" } });
    const { field } = useController({ control, name: "reason" });

    function togglePreset(preset: string): void {
        const text = field.value;
        const reason = text.includes(preset) ? text.replace(preset, "") : text + getSentenceGap(text) + preset;
        field.onChange(reason.replace(/ +/g, " ").trim());
    }

    return (
        <Sheet title={title} isOpen={isOpen} onClose={onClose}>
            {children}
            {presets.length > 0 && (
                <View className="flex-row flex-wrap gap-2.5">
                    {presets.map((preset) => (
                        <Chip
                            key={preset}
                            label={preset}
                            isSelected={field.value.includes(preset)}
                            onPress={() => togglePreset(preset)}
                        />
                    ))}
                </View>
            )}
            <FormTextField
                control={control}
                name="reason"
                label={t("decision.reason")}
                placeholder={t("decision.reasonPlaceholder")}
                hint={t("decision.reasonHint")}
                InputComponent={SheetTextInput}
                multiline
            />
            <Button
                variant="destructive"
                label={submitLabel}
                onPress={handleSubmit(({ reason }) => onSubmit(reason))}
                isLoading={isSubmitting}
                disabled={disabled}
            />
        </Sheet>
    );
}
