import { zodResolver } from "@hookform/resolvers/zod";
import { Fragment, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChipsField } from "@/components/input/ChipsField";
import { FormTextField } from "@/components/input/FormTextField";
import { FormScreen } from "@/components/layout/FormScreen";
import { PhotoField } from "@/components/photo/PhotoField";
import { SectionHeader } from "@/components/text/SectionHeader";
import { usePhotoUploadStatus } from "@/hooks/usePhotoUpload";
import { useSaveTreatment } from "@/hooks/useReviewCatalog";
import type { Schemas } from "@/types/api";
import { CATEGORIES } from "@/types/category";
import { toast } from "@/utils/toast";
import { ANAESTHESIA_TYPES, toTreatmentFormValues, treatmentFormSchema } from "../treatmentFormSchema";

const TEXT_SECTIONS = [
    { language: "chinese", nameField: "name", multilineFields: ["summary", "description", "risks"] },
    { language: "english", nameField: "nameEn", multilineFields: ["summaryEn", "descriptionEn", "risksEn"] },
] as const;

/** Creates a treatment when `treatment` is omitted. */
export function TreatmentForm({ treatment }: { treatment?: Schemas["EditableTreatment"] }): ReactNode {
    const { t } = useTranslation(["review", "common", "catalog"]);
    const uploads = usePhotoUploadStatus();
    const saveTreatment = useSaveTreatment(treatment?.id);
    const form = useForm({
        resolver: zodResolver(treatmentFormSchema),
        defaultValues: toTreatmentFormValues(treatment),
    });
    const { control } = form;

    function saveForm(input: Schemas["TreatmentInput"], close: () => void): void {
        saveTreatment.mutate(input, {
            onSuccess() {
                toast.success(t("treatment.saved"));
                close();
            },
        });
    }

    return (
        <FormScreen
            title={t(treatment ? "treatment.editTitle" : "treatment.newTitle")}
            form={form}
            isSaving={saveTreatment.isPending}
            isIncomplete={uploads.isIncomplete}
            onSave={saveForm}
        >
            <SectionHeader title={t("treatment.basics")} />
            <PhotoField
                control={control}
                name="photoKeys"
                label={t("treatment.photo")}
                maxCount={1}
                uploads={uploads}
            />
            {TEXT_SECTIONS.map(({ language, nameField }) => (
                <FormTextField
                    key={language}
                    control={control}
                    name={nameField}
                    label={t(`treatment.fields.${nameField}`)}
                    placeholder={t(`treatment.placeholders.${nameField}`)}
                />
            ))}
            <ChipsField
                control={control}
                name="category"
                label={t("treatment.category")}
                options={CATEGORIES.map((value) => ({ value, label: t(`common:categories.${value}`) }))}
            />
            <ChipsField
                control={control}
                name="anaesthesia"
                label={t("catalog:treatment.anaesthesia")}
                options={ANAESTHESIA_TYPES.map((value) => ({
                    value,
                    label: t(`catalog:treatment.anaesthesiaTypes.${value}`),
                }))}
            />
            <FormTextField
                control={control}
                name="recoveryDays"
                label={t("treatment.recoveryDays")}
                placeholder={t("treatment.placeholders.recoveryDays")}
                keyboardType="number-pad"
            />
            <FormTextField
                control={control}
                name="aliases"
                label={t("treatment.aliases")}
                hint={t("treatment.aliasesHint")}
                autoCapitalize="none"
                multiline
            />
            {TEXT_SECTIONS.map(({ language, multilineFields }) => (
                <Fragment key={language}>
                    <SectionHeader title={t(`treatment.${language}`)} />
                    {multilineFields.map((name) => (
                        <FormTextField
                            key={name}
                            control={control}
                            name={name}
                            label={t(`treatment.fields.${name}`)}
                            multiline
                        />
                    ))}
                </Fragment>
            ))}
        </FormScreen>
    );
}
