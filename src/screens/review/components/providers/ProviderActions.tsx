import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDecideSubmission } from "@/hooks/useReviewCatalog";
import type { ReviewProvider } from "@/types/review";
import { DecisionButtons } from "../DecisionButtons";

interface ProviderActionsProps {
    provider: ReviewProvider;
    onDecided?: () => void;
}

export function ProviderActions({ provider, onDecided }: ProviderActionsProps): ReactNode {
    const { t } = useTranslation("review");
    return (
        <DecisionButtons
            mutation={useDecideSubmission(provider)}
            onDecided={onDecided}
            approval={{
                label: t("provider.verify"),
                title: t("provider.verifyTitle", { name: provider.name }),
                message: t("provider.verifyText"),
            }}
            rejection={{
                label: t("decision.reject"),
                title: t("provider.rejectTitle"),
                submitLabel: t("provider.rejectSubmit"),
                presets: [
                    t("provider.presets.unreadable"),
                    t("provider.presets.mismatch"),
                    t("provider.presets.expired"),
                ],
            }}
        />
    );
}
