import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/feedback/Badge";
import { Card } from "@/components/layout/Card";
import { useReport } from "@/hooks/useReviewQueues";
import type { ScreenProps } from "@/navigation/types";
import { CaseFrame } from "./components/CaseFrame";
import { CaseSummaryHeader } from "./components/CaseSummaryHeader";
import { ReportActions } from "./components/reports/ReportActions";
import { ReportEvidence } from "./components/reports/ReportEvidence";
import { useReportSummary } from "./components/reports/useReportSummary";

export function ReportReviewScreen({ route, navigation }: ScreenProps<"ReportReview">): ReactNode {
    const { t } = useTranslation("review");
    const { reportId } = route.params;
    const query = useReport(reportId);
    const getSummary = useReportSummary();
    const actions = query.data?.state === "open" && <ReportActions reportId={reportId} onDecided={navigation.goBack} />;
    return (
        <CaseFrame title={t("report.title")} query={query} actions={actions}>
            {(report) => (
                <Card className="gap-3">
                    <CaseSummaryHeader
                        summary={getSummary(report)}
                        status={
                            report.state === "open" ? undefined : (
                                <Badge tone="neutral" label={t(`report.states.${report.state}`)} />
                            )
                        }
                    />
                    <ReportEvidence report={report} />
                </Card>
            )}
        </CaseFrame>
    );
}
