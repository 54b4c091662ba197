import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormLoader, FormScreen } from "@/components/layout/FormScreen";
import { ClinicProfileFields } from "@/components/provider/ClinicProfileFields";
import { VerifiedIdentityCard } from "@/components/provider/VerifiedIdentityCard";
import { usePhotoUploadStatus } from "@/hooks/usePhotoUpload";
import { useOwnClinic, useUpdateOwnClinic } from "@/hooks/useProviders";
import type { OwnClinic } from "@/types/providers";
import { clinicProfileSchema, toClinicProfileValues } from "@/utils/providerForms";

function ClinicProfileForm({ title, clinic }: { title: string; clinic: OwnClinic }): ReactNode {
    const updateClinic = useUpdateOwnClinic();
    const uploads = usePhotoUploadStatus();
    const form = useForm({
        resolver: zodResolver(clinicProfileSchema),
        values: toClinicProfileValues(clinic),
        resetOptions: { keepDirtyValues: true },
    });
    return (
        <FormScreen
            title={title}
            form={form}
            isSaving={updateClinic.isPending}
            isIncomplete={uploads.isIncomplete}
            onSave={(changes, close) => updateClinic.mutate(changes, { onSuccess: close })}
        >
            <VerifiedIdentityCard provider={clinic} photoKey={clinic.photoKeys[0]} />
            <ClinicProfileFields uploads={uploads} />
        </FormScreen>
    );
}

export function ClinicProfileEditorScreen(): ReactNode {
    const title = useTranslation("clinic").t("profile.title");
    return (
        <FormLoader title={title} query={useOwnClinic()}>
            {(clinic) => <ClinicProfileForm title={title} clinic={clinic} />}
        </FormLoader>
    );
}
