import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/photo/Avatar";
import type { Schemas } from "@/types/api";
import { joinDetails } from "@/utils/text";
import type { CaseSummary } from "../CaseSummaryHeader";

export function useReportSummary(): (report: Schemas["Report"]) => CaseSummary {
    const { t } = useTranslation("review");
    return ({ reason, targetType, targetAuthor, createdAt }) => ({
        title: t(`report.reasons.${reason}`),
        detail: joinDetails(t(`report.targets.${targetType}`), targetAuthor.nickname),
        waitingSince: createdAt,
        renderPicture: (size) => <Avatar name={targetAuthor.nickname} photoKey={targetAuthor.avatarKey} size={size} />,
    });
}
