import { clsx } from "clsx";
import type { ReactNode } from "react";
import { TextInput, View } from "react-native";
import { AppText } from "@/components/text/AppText";

export const CODE_LENGTH = 6;

interface CodeCellsProps {
    label: string;
    value: string;
    onChange(code: string): void;
    hasError: boolean;
}

/** Six cells under one transparent input, so that typing, pasting and SMS autofill all work. */
export function CodeCells({ label, value, onChange, hasError }: CodeCellsProps): ReactNode {
    function getCellClassName(index: number): string {
        if (hasError) return "border-danger bg-dangerSoft";
        return index === value.length ? "border-tint bg-background" : "border-fill bg-fill";
    }

    return (
        <View>
            <View aria-hidden className="flex-row gap-2">
                {Array.from({ length: CODE_LENGTH }, (_, index) => (
                    <View
                        key={index}
                        className={clsx(
                            "h-[58px] flex-1 items-center justify-center rounded-notice border-2",
                            getCellClassName(index),
                        )}
                    >
                        {index === value.length ? (
                            <View className="h-6 w-0.5 rounded-full bg-tint" />
                        ) : (
                            <AppText variant="title1" weight={600} maxFontSizeMultiplier={1.2}>
                                {value[index]}
                            </AppText>
                        )}
                    </View>
                ))}
            </View>
            <TextInput
                accessibilityLabel={label}
                value={value}
                onChangeText={(text) => onChange(text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH))}
                keyboardType="number-pad"
                textContentType="oneTimeCode"
                autoComplete="sms-otp"
                autoFocus
                caretHidden
                className="absolute inset-0 text-transparent opacity-[0.02]"
            />
        </View>
    );
}
