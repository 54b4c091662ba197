import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormLoader, FormScreen } from "@/components/layout/FormScreen";
import { SectionHeader } from "@/components/text/SectionHeader";
import { usePhotoUploadStatus } from "@/hooks/usePhotoUpload";
import { useApplications, useSubmitDoctorApplication } from "@/hooks/useProviders";
import type { OwnDoctor } from "@/types/providers";
import { doctorApplicationSchema, toDoctorProfileValues, toIdentityValues } from "@/utils/providerForms";
import { DoctorProfileFields } from "./components/DoctorProfileFields";
import { IdentityFields } from "./components/IdentityFields";
import { RejectionNotice } from "./components/RejectionNotice";

function DoctorApplicationForm({ title, previous }: { title: string; previous: OwnDoctor | null }): ReactNode {
    const { t } = useTranslation("providers");
    const submitApplication = useSubmitDoctorApplication();
    const uploads = usePhotoUploadStatus();
    const form = useForm({
        resolver: zodResolver(doctorApplicationSchema),
        defaultValues: { ...toIdentityValues(previous), ...toDoctorProfileValues(previous) },
    });
    return (
        <FormScreen
            title={title}
            form={form}
            submitLabel={t("form.submit")}
            isSaving={submitApplication.isPending}
            isIncomplete={uploads.isIncomplete}
            onSave={(application, close) => submitApplication.mutate(application, { onSuccess: close })}
        >
            <RejectionNotice reason={previous?.rejectionReason} />
            <SectionHeader title={t("identity.title")} />
            <IdentityFields kind="doctor" uploads={uploads} isNameLocked={Boolean(previous?.verifiedAt)} />
            <DoctorProfileFields uploads={uploads} />
        </FormScreen>
    );
}

export function DoctorApplicationScreen(): ReactNode {
    const title = useTranslation("providers").t("kinds.doctor.application");
    return (
        <FormLoader title={title} query={useApplications()}>
            {({ doctor }) => <DoctorApplicationForm title={title} previous={doctor} />}
        </FormLoader>
    );
}
