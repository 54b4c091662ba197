import { useIsFocused } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { TextField } from "@/components/input/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { usePreviewRedemption } from "@/hooks/useClinicConsole";
import { useIsOnline } from "@/hooks/useIsOnline";
import { CodeScanner } from "./components/CodeScanner";
import { RedemptionReview } from "./components/RedemptionReview";
import { parseRedeemCode } from "./redeemCode";

export function ClinicRedeemScreen(): ReactNode {
    const { t } = useTranslation(["clinic", "common"]);
    const isFocused = useIsFocused();
    const isOnline = useIsOnline();
    const preview = usePreviewRedemption();
    const [text, setText] = useState("");
    const [isMalformed, setIsMalformed] = useState(false);
    const lastScannedCode = useRef<string>(undefined);

    function replaceText(nextText: string): void {
        setText(nextText);
        setIsMalformed(false);
        preview.reset();
    }

    function lookUpTypedCode(): void {
        const code = parseRedeemCode(text);
        setIsMalformed(!code);
        if (!code) return;
        Keyboard.dismiss();
        preview.mutate(code);
    }

    // The camera reports a code on every frame, and failed lookups are rate limited, so a repeat is ignored.
    function lookUpScannedCode(scannedText: string): void {
        const code = parseRedeemCode(scannedText);
        if (!code || code === lastScannedCode.current) return;
        lastScannedCode.current = code;
        replaceText(code);
        preview.mutate(code);
    }

    function closeReview(): void {
        lastScannedCode.current = undefined;
        replaceText("");
    }

    return (
        <Screen title={t("common:tabs.ClinicRedeem")} subtitle={t("redeem.subtitle")}>
            <ScrollContent>
                {preview.isSuccess ? (
                    <RedemptionReview code={preview.variables} order={preview.data} onClose={closeReview} />
                ) : (
                    <>
                        {isOnline ? (
                            <CodeScanner isActive={isFocused} onScan={lookUpScannedCode} />
                        ) : (
                            <Notice tone="warning" text={t("redeem.offline")} />
                        )}
                        <TextField
                            label={t("redeem.code")}
                            placeholder={t("redeem.codePlaceholder")}
                            hint={t("redeem.codeHint")}
                            error={isMalformed ? t("redeem.malformed") : preview.error?.message}
                            value={text}
                            onChangeText={replaceText}
                            onSubmitEditing={lookUpTypedCode}
                            autoCapitalize="characters"
                            autoCorrect={false}
                            autoComplete="off"
                            keyboardType="ascii-capable"
                            returnKeyType="search"
                            className="mt-2"
                        />
                        <Button
                            label={t("redeem.lookUp")}
                            disabled={!isOnline}
                            isLoading={preview.isPending}
                            onPress={lookUpTypedCode}
                        />
                    </>
                )}
            </ScrollContent>
        </Screen>
    );
}
