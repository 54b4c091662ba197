import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";
import type { ReviewProvider } from "@/types/review";
import { joinDetails } from "@/utils/text";
import { EvidenceSection } from "../EvidenceSection";
import { FactTable } from "../FactTable";
import { getIdentityChange } from "./submission";

export function ProviderEvidence({ provider }: { provider: ReviewProvider }): ReactNode {
    const { t } = useTranslation("review");
    const change = getIdentityChange(provider);
    const clinic = provider.type === "clinic" ? provider : undefined;
    const doctor = provider.type === "doctor" ? provider : undefined;
    const hasBeenVerified = provider.verifiedAt !== null;
    const documentKeys = (change ?? provider).licencePhotoKeys;
    return (
        <>
            {change && <Notice text={t("provider.identityChangeText")} />}
            {provider.isLicenceDuplicated && <Notice tone="warning" lead={t("provider.duplicateLicence")} />}
            {provider.verification === "pending" && hasBeenVerified && (
                <Notice tone="warning" lead={t("provider.previouslyRevoked")} />
            )}
            {provider.verification === "rejected" && provider.rejectionReason !== null && (
                <Notice tone="neutral" lead={t("decision.reasonLead")} text={provider.rejectionReason} />
            )}
            <FactTable
                facts={[
                    [t("provider.registeredName"), provider.registeredName],
                    [t("provider.newName"), change && joinDetails(change.name, change.nameEn)],
                    [t("provider.licenceNo"), provider.licenceNo],
                    [t("provider.newLicence"), change?.licenceNo],
                    [t("provider.address"), clinic?.address],
                    [t("provider.doctorCount"), hasBeenVerified ? clinic?.doctorCount : undefined],
                    [t("provider.title"), doctor?.title],
                    [t("provider.practiceStartYear"), doctor?.practiceStartYear],
                    [t("provider.clinicCount"), hasBeenVerified ? doctor?.clinicCount : undefined],
                ]}
            />
            <EvidenceSection
                label={t("provider.documents")}
                text={documentKeys.length === 0 ? t("provider.noDocuments") : undefined}
                photoKeys={documentKeys}
            />
            <EvidenceSection
                label={t("provider.description")}
                text={provider.description}
                photoKeys={clinic?.photoKeys.slice(1)}
            />
        </>
    );
}
