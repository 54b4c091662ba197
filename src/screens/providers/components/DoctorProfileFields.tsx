import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChipsField } from "@/components/input/ChipsField";
import { FormTextField } from "@/components/input/FormTextField";
import { PhotoField } from "@/components/photo/PhotoField";
import { TranslationSection } from "@/components/provider/TranslationSection";
import { SectionHeader } from "@/components/text/SectionHeader";
import type { PhotoUploadStatus } from "@/hooks/usePhotoUpload";
import { CATEGORIES } from "@/types/category";
import type { DoctorProfileValues } from "@/utils/providerForms";

/** The public details of a doctor, shared by the application and the profile editor. */
export function DoctorProfileFields({ uploads }: { uploads: PhotoUploadStatus }): ReactNode {
    const { t } = useTranslation(["providers", "common"]);
    const { control } = useFormContext<DoctorProfileValues>();
    return (
        <>
            <SectionHeader title={t("doctorForm.about")} />
            <PhotoField
                control={control}
                name="photoKeys"
                label={t("doctorForm.portrait")}
                maxCount={1}
                uploads={uploads}
            />
            <ChipsField
                control={control}
                name="specialties"
                label={t("doctorForm.specialties")}
                options={CATEGORIES.map((value) => ({ value, label: t(`common:categories.${value}`) }))}
            />
            <FormTextField
                control={control}
                name="title"
                label={t("doctorForm.title")}
                placeholder={t("doctorForm.titlePlaceholder")}
            />
            <FormTextField
                control={control}
                name="practiceStartYear"
                label={t("doctorForm.practiceStartYear")}
                placeholder={t("doctorForm.practiceStartYearPlaceholder")}
                keyboardType="number-pad"
            />
            <FormTextField
                control={control}
                name="biography"
                label={t("doctorForm.biography")}
                placeholder={t("doctorForm.biographyPlaceholder")}
                hint={t("form.noPromises")}
                multiline
            />
            <TranslationSection fieldNames={["titleEn", "biographyEn"]}>
                <FormTextField control={control} name="titleEn" label={t("doctorForm.titleEn")} />
                <FormTextField control={control} name="biographyEn" label={t("doctorForm.biographyEn")} multiline />
            </TranslationSection>
        </>
    );
}
