import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";
import { FormTextField } from "@/components/input/FormTextField";
import { PhotoField } from "@/components/photo/PhotoField";
import type { PhotoUploadStatus } from "@/hooks/usePhotoUpload";
import type { IdentityValues } from "@/utils/providerForms";

const MAX_DOCUMENT_COUNT = 4;

interface IdentityFieldsProps {
    kind: "clinic" | "doctor";
    uploads: PhotoUploadStatus;
    /** A provider who was verified before keeps that name. */
    isNameLocked?: boolean;
}

/** The name, licence number and documents that a reviewer verifies. */
export function IdentityFields({ kind, uploads, isNameLocked = false }: IdentityFieldsProps): ReactNode {
    const { t } = useTranslation("providers");
    const { control } = useFormContext<IdentityValues>();
    const lockedHint = isNameLocked ? t("identity.locked") : undefined;
    return (
        <>
            <FormTextField
                control={control}
                name="name"
                label={t(`identity.${kind}.name`)}
                placeholder={t(`identity.${kind}.namePlaceholder`)}
                hint={lockedHint}
                editable={!isNameLocked}
            />
            <FormTextField
                control={control}
                name="nameEn"
                label={t("identity.nameEn")}
                placeholder={t("identity.nameEnPlaceholder")}
                hint={lockedHint}
                editable={!isNameLocked}
            />
            <FormTextField
                control={control}
                name="licenceNo"
                label={t("identity.licenceNo")}
                placeholder={t(`identity.${kind}.licencePlaceholder`)}
                hint={t(`identity.${kind}.licenceHint`)}
                autoCapitalize="characters"
                autoCorrect={false}
                keyboardType="ascii-capable"
            />
            <PhotoField
                control={control}
                name="licencePhotoKeys"
                label={t("identity.documents")}
                maxCount={MAX_DOCUMENT_COUNT}
                uploads={uploads}
            />
            <Notice tone="success" icon="lock-closed" text={t("identity.privacy")} />
        </>
    );
}
