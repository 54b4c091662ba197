import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/input/FormTextField";
import { PhotoField } from "@/components/photo/PhotoField";
import { SectionHeader } from "@/components/text/SectionHeader";
import type { PhotoUploadStatus } from "@/hooks/usePhotoUpload";
import type { ClinicProfileValues } from "@/utils/providerForms";
import { CoordinatesField } from "./CoordinatesField";
import { OpeningHoursField } from "./OpeningHoursField";
import { TranslationSection } from "./TranslationSection";

const MAX_PHOTO_COUNT = 9;

/** The public details of a clinic, shared by the application and the profile editor. */
export function ClinicProfileFields({ uploads }: { uploads: PhotoUploadStatus }): ReactNode {
    const { t } = useTranslation("providers");
    const { control } = useFormContext<ClinicProfileValues>();
    return (
        <>
            <SectionHeader title={t("clinicForm.about")} />
            <PhotoField
                control={control}
                name="photoKeys"
                label={t("clinicForm.photos")}
                maxCount={MAX_PHOTO_COUNT}
                uploads={uploads}
            />
            <FormTextField
                control={control}
                name="description"
                label={t("clinicForm.description")}
                placeholder={t("clinicForm.descriptionPlaceholder")}
                hint={t("form.noPromises")}
                multiline
            />
            <SectionHeader title={t("clinicForm.location")} />
            <FormTextField
                control={control}
                name="district"
                label={t("clinicForm.district")}
                placeholder={t("clinicForm.districtPlaceholder")}
            />
            <FormTextField
                control={control}
                name="address"
                label={t("clinicForm.address")}
                placeholder={t("clinicForm.addressPlaceholder")}
            />
            <CoordinatesField />
            <SectionHeader title={t("hours.title")} className="mb-1 mt-4" />
            <OpeningHoursField />
            <TranslationSection fieldNames={["descriptionEn", "districtEn", "addressEn"]}>
                <FormTextField control={control} name="descriptionEn" label={t("clinicForm.descriptionEn")} multiline />
                <FormTextField control={control} name="districtEn" label={t("clinicForm.districtEn")} />
                <FormTextField control={control} name="addressEn" label={t("clinicForm.addressEn")} />
            </TranslationSection>
        </>
    );
}
