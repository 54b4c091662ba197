import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDecideClaim } from "@/hooks/useReviewQueues";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";
import { DecisionButtons } from "../DecisionButtons";
import { useSendDecision } from "../useSendDecision";
import { CompensationSheet } from "./CompensationSheet";

export function ClaimActions({ claim, onDecided }: { claim: Schemas["ClaimDetail"]; onDecided(): void }): ReactNode {
    const { t } = useTranslation("review");
    const [isSettingAmount, setIsSettingAmount] = useState(false);
    const mutation = useDecideClaim(claim.id);
    const sendDecision = useSendDecision(mutation, () => {
        setIsSettingAmount(false);
        onDecided();
    });
    const { returnableAmount } = claim.order;
    const approvalPrompt =
        claim.type === "refund"
            ? {
                  title: t("claim.refundTitle", { amount: formatYuan(returnableAmount) }),
                  message: t("claim.refundText"),
              }
            : { onPress: () => setIsSettingAmount(true) };
    return (
        <>
            <DecisionButtons
                mutation={mutation}
                onDecided={onDecided}
                approval={{ label: t("decision.approve"), ...approvalPrompt }}
                rejection={{
                    label: t("decision.reject"),
                    title: t("claim.rejectTitle"),
                    submitLabel: t("claim.rejectSubmit"),
                    presets: [t("claim.presets.evidence"), t("claim.presets.recovery"), t("claim.presets.delivered")],
                }}
            />
            <CompensationSheet
                maximumAmount={Math.min(claim.requestedAmount, returnableAmount)}
                isOpen={isSettingAmount}
                onClose={() => setIsSettingAmount(false)}
                onSubmit={(approval) => sendDecision({ decision: "approve", ...approval })}
                isSubmitting={mutation.isPending}
            />
        </>
    );
}
