import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDecideReport } from "@/hooks/useReviewQueues";
import { DecisionButtons } from "../DecisionButtons";

export function ReportActions({ reportId, onDecided }: { reportId: string; onDecided?: () => void }): ReactNode {
    const { t } = useTranslation("review");
    return (
        <DecisionButtons
            mutation={useDecideReport(reportId)}
            onDecided={onDecided}
            approval={{ label: t("report.dismiss"), title: t("report.dismissTitle"), message: t("report.dismissText") }}
            rejection={{
                label: t("report.remove"),
                title: t("report.removeTitle"),
                submitLabel: t("report.removeSubmit"),
                presets: [t("diary.presets.advertising"), t("diary.presets.privacy"), t("report.harassmentPreset")],
            }}
        />
    );
}
