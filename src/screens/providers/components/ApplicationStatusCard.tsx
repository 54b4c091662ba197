import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { IconTile } from "@/components/icon/IconTile";
import { Card } from "@/components/layout/Card";
import { KeyValueRow } from "@/components/layout/KeyValueRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { OwnClinic, OwnDoctor } from "@/types/providers";
import { selectText } from "@/utils/bilingualText";
import { getProviderStatus } from "@/utils/providerStatus";
import { ApplicationSteps } from "./ApplicationSteps";
import { OpenConsoleButton } from "./OpenConsoleButton";
import { RejectionNotice } from "./RejectionNotice";

export const APPLICATION_ROUTES = { clinic: "ClinicApplication", doctor: "DoctorApplication" } as const;

const STATUS_ICONS = {
    pending: { name: "hourglass", color: "star" },
    verified: { name: "shield-checkmark", color: "green" },
    rejected: { name: "alert-circle", color: "coral" },
    revoked: { name: "alert-circle", color: "coral" },
} as const;

interface ApplicationStatusCardProps {
    kind: "clinic" | "doctor";
    application: OwnClinic | OwnDoctor;
}

export function ApplicationStatusCard({ kind, application }: ApplicationStatusCardProps): ReactNode {
    const { t } = useTranslation("providers");
    const navigation = useNavigation();
    const { formatDate } = useDateFormat();
    const status = getProviderStatus(application);
    return (
        <>
            <Card className="items-center gap-1 px-6 py-7">
                <IconTile {...STATUS_ICONS[status]} size={64} />
                <AppText variant="title2" role="heading" className="mt-3 text-center">
                    {t(`status.${status}.title`)}
                </AppText>
                <AppText variant="subhead" color="labelSecondary" className="text-center">
                    {t(`status.${status}.text`)}
                </AppText>
            </Card>
            <RejectionNotice reason={application.rejectionReason} />
            <ListGroup>
                <KeyValueRow label={t(`kinds.${kind}.name`)} value={selectText(application.name, application.nameEn)} />
                <KeyValueRow label={t("identity.licenceNo")} value={application.licenceNo} />
                <KeyValueRow label={t("status.submitted")} value={formatDate(application.submittedAt, "dateTime")} />
            </ListGroup>
            {status === "pending" && <ApplicationSteps completedCount={1} />}
            {application.verification === "rejected" && (
                <Button
                    label={t("status.resubmit")}
                    onPress={() => navigation.navigate(APPLICATION_ROUTES[kind])}
                    className="mb-2"
                />
            )}
            {status === "verified" && <OpenConsoleButton />}
        </>
    );
}
