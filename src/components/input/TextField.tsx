import { clsx } from "clsx";
import { useState, type ComponentType, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { AppText } from "@/components/text/AppText";
import { getTextStyle, inputTextStyle } from "@/theme/typography";
import { useColors } from "@/theme/useColors";
import { FieldLabel } from "./FieldLabel";
import { FieldMessage } from "./FieldMessage";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
    label: string;
    error?: string;
    hint?: string;
    /** Fixed text before the value, such as "¥" or "+86". */
    prefix?: string;
    /** Pass `SheetTextInput` inside a sheet, so that the sheet follows the keyboard. */
    InputComponent?: ComponentType<TextInputProps>;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    error,
    hint,
    prefix,
    className,
    InputComponent = TextInput,
    ...inputProps
}: TextFieldProps): ReactNode {
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    const focusBorder = isFocused ? "border-tint" : "border-separator";
    const sizeStyle = inputProps.multiline
        ? { ...getTextStyle("body"), minHeight: 120, paddingVertical: 12 }
        : { ...inputTextStyle, minHeight: 47 };
    return (
        <View className={clsx("gap-1", className)}>
            <FieldLabel aria-hidden>{label}</FieldLabel>
            <View
                className={clsx(
                    "flex-row items-center gap-2 rounded-notice border-[1.5px] bg-surface px-3.5",
                    error ? "border-danger" : focusBorder,
                )}
            >
                {prefix ? <AppText color="labelSecondary">{prefix}</AppText> : null}
                <InputComponent
                    accessibilityLabel={label}
                    placeholderTextColor={colors.labelSecondary}
                    selectionColor={colors.tint}
                    textAlignVertical={inputProps.multiline ? "top" : "center"}
                    maxFontSizeMultiplier={2}
                    {...inputProps}
                    onFocus={(event) => {
                        setIsFocused(true);
                        inputProps.onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        inputProps.onBlur?.(event);
                    }}
                    style={{ ...sizeStyle, flex: 1, minWidth: 0, paddingHorizontal: 0, color: colors.label }}
                />
            </View>
            <FieldMessage error={error} hint={hint} />
        </View>
    );
}
