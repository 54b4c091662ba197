import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/feedback/Badge";
import type { Tone } from "@/components/feedback/tones";
import type { IconName } from "@/components/icon/Icon";
import { IconTile } from "@/components/icon/IconTile";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ColorName } from "@/theme/tokens";
import type { Schemas } from "@/types/api";
import type { DecisionSubjectType } from "@/types/review";
import { formatYuan } from "@/utils/money";
import { joinDetails } from "@/utils/text";
import { CaseRow } from "./CaseRow";

type LogEntry = Schemas["DecisionLogEntry"];

const SUBJECT_ICONS: Record<DecisionSubjectType, { name: IconName; color: ColorName }> = {
    clinic: { name: "business", color: "tintFill" },
    doctor: { name: "ribbon", color: "tintFill" },
    diary: { name: "book", color: "coral" },
    report: { name: "flag", color: "violet" },
    claim: { name: "shield-checkmark", color: "green" },
    transfer: { name: "swap-horizontal", color: "coral" },
    treatment: { name: "medkit", color: "teal" },
    article: { name: "newspaper", color: "violet" },
};

const ACTION_TONES: Partial<Record<LogEntry["action"], Tone>> = {
    approve: "success",
    reinstate: "success",
    record_manual: "success",
    curate: "info",
    reject: "danger",
    revoke: "danger",
    remove: "danger",
};

export function DecisionRow({ entry }: { entry: LogEntry }): ReactNode {
    const { t } = useTranslation("review");
    const { formatDate } = useDateFormat();
    const navigation = useNavigation();
    const { subjectType, subjectId: id, subjectName, action, amount, reviewerNickname, createdAt } = entry;
    const openSubject: Partial<Record<DecisionSubjectType, () => void>> = {
        clinic: () => navigation.navigate("ProviderReview", { type: "clinic", id }),
        doctor: () => navigation.navigate("ProviderReview", { type: "doctor", id }),
        diary: () => navigation.navigate("DiaryReview", { diaryId: id }),
        report: () => navigation.navigate("ReportReview", { reportId: id }),
        claim: () => navigation.navigate("ClaimReview", { claimId: id }),
        treatment: () => navigation.navigate("TreatmentEditor", { treatmentId: id }),
        article: () => navigation.navigate("ArticleEditor", { articleId: id }),
    };
    return (
        <CaseRow
            picture={<IconTile {...SUBJECT_ICONS[subjectType]} />}
            title={joinDetails(subjectName ?? t(`log.subjects.${subjectType}`), amount ? formatYuan(amount) : null)}
            detail={joinDetails(
                `${formatDate(createdAt, "day")} ${formatDate(createdAt, "time")}`,
                reviewerNickname ?? t("decision.deletedAccount"),
            )}
            trailing={<Badge tone={ACTION_TONES[action] ?? "neutral"} label={t(`log.actions.${action}`)} />}
            onPress={openSubject[subjectType]}
        />
    );
}
