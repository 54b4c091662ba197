import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDecideDiary } from "@/hooks/useReviewQueues";
import type { Schemas } from "@/types/api";
import { DecisionButtons } from "../DecisionButtons";

interface DiaryActionsProps {
    diary: Schemas["DiaryReview"];
    onDecided?: () => void;
}

export function DiaryActions({ diary, onDecided }: DiaryActionsProps): ReactNode {
    const { t } = useTranslation("review");
    return (
        <DecisionButtons
            mutation={useDecideDiary(diary)}
            onDecided={onDecided}
            approval={{ label: t("decision.approve"), title: t("diary.publishTitle"), message: t("diary.publishText") }}
            rejection={{
                label: t("decision.reject"),
                title: t("diary.rejectTitle"),
                submitLabel: t("diary.rejectSubmit"),
                presets: [t("diary.presets.advertising"), t("diary.presets.privacy"), t("diary.presets.unrelated")],
            }}
        />
    );
}
