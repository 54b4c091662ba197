import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { FieldMessage } from "@/components/input/FieldMessage";
import { useCreateSession, useRequestSignInCode } from "@/hooks/useAccount";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import type { Schemas } from "@/types/api";
import { isPermanentError } from "@/utils/apiError";
import { maskPhone } from "@/utils/phone";
import { CODE_LENGTH, CodeCells } from "./CodeCells";
import { StepHeading } from "./StepHeading";

const RESEND_INTERVAL_MS = 60_000;

interface CodeStepProps {
    phone: string;
    onChangeNumber(): void;
    onSession(session: Schemas["Session"]): void;
}

/** Counts against the clock, since timers stop while the user reads the SMS in another app. */
function useResendCountdown(): { remainingSeconds: number; restart(): void } {
    const now = useCurrentTime(1000);
    const [sentAt, setSentAt] = useState(now);
    const elapsedMs = Math.max(0, now - sentAt);
    return {
        remainingSeconds: Math.max(0, Math.ceil((RESEND_INTERVAL_MS - elapsedMs) / 1000)),
        restart: () => setSentAt(Date.now()),
    };
}

export function CodeStep({ phone, onChangeNumber, onSession }: CodeStepProps): ReactNode {
    const { t } = useTranslation(["auth", "common"]);
    const [code, setCode] = useState("");
    const [errorMessage, setErrorMessage] = useState<string>();
    const { remainingSeconds, restart } = useResendCountdown();
    const createSession = useCreateSession();
    const requestCode = useRequestSignInCode();
    const showError = (error: Error): void => setErrorMessage(error.message);

    function submitCode(completeCode: string): void {
        createSession.mutate(
            { phone, code: completeCode },
            {
                onSuccess: onSession,
                onError(error) {
                    // A refused code is cleared for the next attempt. After a network error it can be sent again.
                    if (isPermanentError(error)) setCode("");
                    showError(error);
                },
            },
        );
    }

    function changeCode(nextCode: string): void {
        if (nextCode === code) return;
        setCode(nextCode);
        setErrorMessage(undefined);
        if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    }

    function resendCode(): void {
        changeCode("");
        requestCode.mutate(phone, { onSuccess: restart, onError: showError });
    }

    return (
        <>
            <StepHeading title={t("code.title")} text={t("code.text", { phone: maskPhone(phone) })} />
            <CodeCells
                label={t("code.label")}
                value={code}
                onChange={changeCode}
                hasError={errorMessage !== undefined}
            />
            <View className="mt-1.5">
                <FieldMessage error={errorMessage} />
            </View>
            <View className="-mx-4 mb-3 flex-row flex-wrap justify-between">
                <Button
                    variant="plain"
                    size="medium"
                    label={remainingSeconds > 0 ? t("code.resendIn", { seconds: remainingSeconds }) : t("code.resend")}
                    disabled={remainingSeconds > 0}
                    isLoading={requestCode.isPending}
                    onPress={resendCode}
                />
                <Button variant="plain" size="medium" label={t("code.changeNumber")} onPress={onChangeNumber} />
            </View>
            <Button
                label={t("common:actions.signIn")}
                disabled={code.length < CODE_LENGTH}
                isLoading={createSession.isPending}
                onPress={() => submitCode(code)}
            />
        </>
    );
}
