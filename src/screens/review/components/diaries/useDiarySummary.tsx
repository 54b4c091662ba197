import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/photo/Avatar";
import type { Schemas } from "@/types/api";
import { joinDetails } from "@/utils/text";
import type { CaseSummary } from "../CaseSummaryHeader";

export function useDiarySummary(): (diary: Schemas["DiaryReview"]) => CaseSummary {
    const { t } = useTranslation("review");
    return ({ author, treatment, entries, submittedAt }) => {
        const count = entries.filter(({ status }) => status === "pending").length;
        return {
            title: treatment.name,
            detail: joinDetails(author.nickname, count > 0 && t("diary.pendingEntries", { count })),
            waitingSince: submittedAt,
            renderPicture: (size) => <Avatar name={author.nickname} photoKey={author.avatarKey} size={size} />,
        };
    };
}
