import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormLoader, FormScreen } from "@/components/layout/FormScreen";
import { ClinicProfileFields } from "@/components/provider/ClinicProfileFields";
import { SectionHeader } from "@/components/text/SectionHeader";
import { usePhotoUploadStatus } from "@/hooks/usePhotoUpload";
import { useApplications, useSubmitClinicApplication } from "@/hooks/useProviders";
import type { OwnClinic } from "@/types/providers";
import { clinicApplicationSchema, toClinicProfileValues, toIdentityValues } from "@/utils/providerForms";
import { CityField } from "./components/CityField";
import { IdentityFields } from "./components/IdentityFields";
import { RejectionNotice } from "./components/RejectionNotice";

function ClinicApplicationForm({ title, previous }: { title: string; previous: OwnClinic | null }): ReactNode {
    const { t } = useTranslation("providers");
    const submitApplication = useSubmitClinicApplication();
    const uploads = usePhotoUploadStatus();
    const wasVerified = Boolean(previous?.verifiedAt);
    const form = useForm({
        resolver: zodResolver(clinicApplicationSchema),
        defaultValues: {
            ...toIdentityValues(previous),
            cityCode: previous?.cityCode ?? "",
            ...toClinicProfileValues(previous),
        },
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
            <CityField isLocked={wasVerified} />
            <IdentityFields kind="clinic" uploads={uploads} isNameLocked={wasVerified} />
            <ClinicProfileFields uploads={uploads} />
        </FormScreen>
    );
}

export function ClinicApplicationScreen(): ReactNode {
    const title = useTranslation("providers").t("kinds.clinic.application");
    return (
        <FormLoader title={title} query={useApplications()}>
            {({ clinic }) => <ClinicApplicationForm title={title} previous={clinic} />}
        </FormLoader>
    );
}
