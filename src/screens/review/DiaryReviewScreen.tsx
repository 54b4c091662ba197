import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/Card";
import { useDiaryReview } from "@/hooks/useReviewQueues";
import type { ScreenProps } from "@/navigation/types";
import { CaseFrame } from "./components/CaseFrame";
import { CaseSummaryHeader } from "./components/CaseSummaryHeader";
import { DiaryActions } from "./components/diaries/DiaryActions";
import { DiaryEvidence } from "./components/diaries/DiaryEvidence";
import { useDiarySummary } from "./components/diaries/useDiarySummary";

export function DiaryReviewScreen({ route, navigation }: ScreenProps<"DiaryReview">): ReactNode {
    const { t } = useTranslation("review");
    const query = useDiaryReview(route.params.diaryId);
    const getSummary = useDiarySummary();
    const actions = query.data?.submittedAt && <DiaryActions diary={query.data} onDecided={navigation.goBack} />;
    return (
        <CaseFrame title={t("diary.title")} query={query} actions={actions}>
            {(diary) => (
                <Card className="gap-3">
                    <CaseSummaryHeader summary={getSummary(diary)} />
                    <DiaryEvidence diary={diary} />
                </Card>
            )}
        </CaseFrame>
    );
}
