import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";
import { FormLoader, FormScreen } from "@/components/layout/FormScreen";
import { usePhotoUploadStatus } from "@/hooks/usePhotoUpload";
import { useOwnDoctor, useSubmitIdentityChange } from "@/hooks/useProviders";
import type { OwnDoctor } from "@/types/providers";
import { doctorIdentitySchema, toIdentityValues } from "@/utils/providerForms";
import { IdentityFields } from "./components/IdentityFields";
import { RejectionNotice } from "./components/RejectionNotice";

function IdentityForm({ title, doctor }: { title: string; doctor: OwnDoctor }): ReactNode {
    const { t } = useTranslation("providers");
    const submitChange = useSubmitIdentityChange();
    const uploads = usePhotoUploadStatus();
    const form = useForm({
        resolver: zodResolver(doctorIdentitySchema),
        // A change needs documents of its own, so the approved ones are not offered.
        defaultValues: toIdentityValues(doctor.identityChange ?? { ...doctor, licencePhotoKeys: [] }),
    });
    return (
        <FormScreen
            title={title}
            form={form}
            submitLabel={t("form.submit")}
            isSaving={submitChange.isPending}
            isIncomplete={uploads.isIncomplete}
            onSave={(identity, close) => submitChange.mutate(identity, { onSuccess: close })}
        >
            <RejectionNotice reason={doctor.identityChange?.rejectionReason} />
            <Notice text={t("change.explanation")} className="mb-2" />
            <IdentityFields kind="doctor" uploads={uploads} />
        </FormScreen>
    );
}

export function DoctorIdentityEditorScreen(): ReactNode {
    const title = useTranslation("providers").t("change.title");
    return (
        <FormLoader title={title} query={useOwnDoctor()}>
            {(doctor) => <IdentityForm title={title} doctor={doctor} />}
        </FormLoader>
    );
}
