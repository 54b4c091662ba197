import { useState, type ReactNode } from "react";
import { Button } from "@/components/button/Button";
import { useConfirm } from "@/hooks/useConfirm";
import { useIsOnline } from "@/hooks/useIsOnline";
import { ReasonSheet, type ReasonSheetTexts } from "./ReasonSheet";
import { useSendDecision, type DecisionMutation } from "./useSendDecision";

interface DecisionButtonsProps {
    mutation: DecisionMutation;
    rejection: ReasonSheetTexts & { label: string };
    /** The texts of a confirmation dialog, or a handler that asks for the approval itself. */
    approval: { label: string } & ({ title: string; message: string } | { onPress(): void });
    onDecided?: () => void;
}

/** Reject and approve, for a row. Both ask first, so that a double tap cannot decide the next case in a queue. */
export function DecisionButtons({ mutation, rejection, approval, onDecided }: DecisionButtonsProps): ReactNode {
    const confirm = useConfirm();
    const [isRejecting, setIsRejecting] = useState(false);
    const sendDecision = useSendDecision(mutation, () => {
        setIsRejecting(false);
        onDecided?.();
    });
    const isUnavailable = !useIsOnline() || mutation.isSuccess;

    async function approveCase(): Promise<void> {
        if ("onPress" in approval) return approval.onPress();
        const { title, message, label } = approval;
        if (await confirm({ title, message, confirmLabel: label })) sendDecision({ decision: "approve" });
    }

    return (
        <>
            <Button
                variant="destructive"
                label={rejection.label}
                onPress={() => setIsRejecting(true)}
                disabled={isUnavailable}
                className="flex-1"
            />
            <Button
                label={approval.label}
                onPress={approveCase}
                isLoading={mutation.isPending && !isRejecting}
                disabled={isUnavailable}
                className="flex-1"
            />
            <ReasonSheet
                {...rejection}
                isOpen={isRejecting}
                onClose={() => setIsRejecting(false)}
                onSubmit={(reason) => sendDecision({ decision: "reject", reason })}
                isSubmitting={mutation.isPending}
            />
        </>
    );
}
