import type { UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/types/api";
import { toast } from "@/utils/toast";

export type DecisionMutation = UseMutationResult<unknown, Error, Schemas["Decision"]>;

export function useSendDecision(
    mutation: DecisionMutation,
    onDecided?: () => void,
): (decision: Schemas["Decision"]) => void {
    const { t } = useTranslation("review");
    return (decision) =>
        mutation.mutate(decision, {
            onSuccess() {
                toast.success(t("decision.recorded"));
                onDecided?.();
            },
        });
}
