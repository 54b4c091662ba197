import { useNavigation } from "@react-navigation/native";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { ClaimStatement } from "@/components/cards/ClaimStatement";
import { useVerificationQueue } from "@/hooks/useReviewCatalog";
import { useClaimQueue, useDiaryQueue, useReportQueue } from "@/hooks/useReviewQueues";
import type { Schemas } from "@/types/api";
import type { QueueName } from "@/types/review";
import { ClaimAmounts } from "../claims/ClaimAmounts";
import { useClaimSummary } from "../claims/useClaimSummary";
import { DiaryActions } from "../diaries/DiaryActions";
import { DiaryEvidence } from "../diaries/DiaryEvidence";
import { useDiarySummary } from "../diaries/useDiarySummary";
import { ProviderActions } from "../providers/ProviderActions";
import { ProviderEvidence } from "../providers/ProviderEvidence";
import { useProviderSummary } from "../providers/useProviderSummary";
import { ReportActions } from "../reports/ReportActions";
import { ReportEvidence } from "../reports/ReportEvidence";
import { useReportSummary } from "../reports/useReportSummary";
import { QueueList } from "./QueueList";

interface QueueViewProps {
    tiles: ReactElement;
}

function VerificationQueue({ tiles }: QueueViewProps): ReactNode {
    const navigation = useNavigation();
    return (
        <QueueList
            queueName="verifications"
            tiles={tiles}
            query={useVerificationQueue()}
            getSummary={useProviderSummary()}
            renderEvidence={(provider) => <ProviderEvidence provider={provider} />}
            renderActions={(provider) => <ProviderActions provider={provider} />}
            onOpen={({ type, id }) => navigation.navigate("ProviderReview", { type, id })}
        />
    );
}

function DiaryQueue({ tiles }: QueueViewProps): ReactNode {
    const navigation = useNavigation();
    return (
        <QueueList
            queueName="diaries"
            tiles={tiles}
            query={useDiaryQueue()}
            getSummary={useDiarySummary()}
            renderEvidence={(diary) => <DiaryEvidence diary={diary} />}
            renderActions={(diary) => <DiaryActions diary={diary} />}
            onOpen={({ id }) => navigation.navigate("DiaryReview", { diaryId: id })}
        />
    );
}

function ReportQueue({ tiles }: QueueViewProps): ReactNode {
    const navigation = useNavigation();
    return (
        <QueueList
            queueName="reports"
            tiles={tiles}
            query={useReportQueue()}
            getSummary={useReportSummary()}
            renderEvidence={(report) => <ReportEvidence report={report} />}
            renderActions={({ id }) => <ReportActions reportId={id} />}
            onOpen={({ id }) => navigation.navigate("ReportReview", { reportId: id })}
        />
    );
}

/** A claim moves money, so it is decided only on its own screen, which shows the order and its other claims. */
function ClaimQueue({ tiles }: QueueViewProps): ReactNode {
    const { t } = useTranslation("review");
    const navigation = useNavigation();
    const openClaim = ({ id }: Schemas["ClaimDetail"]): void => navigation.navigate("ClaimReview", { claimId: id });
    return (
        <QueueList
            queueName="claims"
            tiles={tiles}
            query={useClaimQueue()}
            getSummary={useClaimSummary()}
            renderEvidence={(claim) => (
                <>
                    <ClaimAmounts claim={claim} />
                    <ClaimStatement claim={claim} />
                </>
            )}
            renderActions={(claim) => (
                <Button label={t("claim.open")} onPress={() => openClaim(claim)} className="flex-1" />
            )}
            onOpen={openClaim}
        />
    );
}

export const QUEUE_VIEWS: Record<QueueName, ComponentType<QueueViewProps>> = {
    verifications: VerificationQueue,
    diaries: DiaryQueue,
    reports: ReportQueue,
    claims: ClaimQueue,
};
