import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { FormLoader, FormScreen } from "@/components/layout/FormScreen";
import { VerifiedIdentityCard } from "@/components/provider/VerifiedIdentityCard";
import { usePhotoUploadStatus } from "@/hooks/usePhotoUpload";
import { useOwnDoctor, useUpdateOwnDoctor } from "@/hooks/useProviders";
import type { OwnDoctor } from "@/types/providers";
import { selectText } from "@/utils/bilingualText";
import { doctorProfileSchema, toDoctorProfileValues } from "@/utils/providerForms";
import { DoctorProfileFields } from "./components/DoctorProfileFields";

function IdentityChangeStatus({ change }: { change: OwnDoctor["identityChange"] }): ReactNode {
    const { t } = useTranslation("providers");
    const navigation = useNavigation();
    if (change?.state === "pending") {
        const requested = { name: selectText(change.name, change.nameEn), licenceNo: change.licenceNo };
        return (
            <Notice
                tone="warning"
                icon="hourglass"
                lead={t("change.pendingLead")}
                text={t("change.pendingText", requested)}
            />
        );
    }
    return (
        <>
            {change && (
                <Notice tone="danger" lead={t("change.rejectedLead")} text={change.rejectionReason ?? undefined} />
            )}
            <Button
                variant="tinted"
                size="medium"
                label={t("change.action")}
                onPress={() => navigation.navigate("DoctorIdentityEditor")}
            />
        </>
    );
}

function DoctorProfileForm({ title, doctor }: { title: string; doctor: OwnDoctor }): ReactNode {
    const updateDoctor = useUpdateOwnDoctor();
    const uploads = usePhotoUploadStatus();
    const form = useForm({
        resolver: zodResolver(doctorProfileSchema),
        values: toDoctorProfileValues(doctor),
        resetOptions: { keepDirtyValues: true },
    });
    return (
        <FormScreen
            title={title}
            form={form}
            isSaving={updateDoctor.isPending}
            isIncomplete={uploads.isIncomplete}
            onSave={(changes, close) => updateDoctor.mutate(changes, { onSuccess: close })}
        >
            <VerifiedIdentityCard provider={doctor} photoKey={doctor.photoKey}>
                <IdentityChangeStatus change={doctor.identityChange} />
            </VerifiedIdentityCard>
            <DoctorProfileFields uploads={uploads} />
        </FormScreen>
    );
}

export function DoctorProfileEditorScreen(): ReactNode {
    const title = useTranslation("providers").t("doctorForm.editorTitle");
    return (
        <FormLoader title={title} query={useOwnDoctor()}>
            {(doctor) => <DoctorProfileForm title={title} doctor={doctor} />}
        </FormLoader>
    );
}
