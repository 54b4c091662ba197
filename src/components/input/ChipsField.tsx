import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { AppText } from "@/components/text/AppText";
import { FieldMessage } from "./FieldMessage";

interface ChipsFieldProps<Value extends string> {
    label: string;
    options: { value: Value; label: string }[];
    values: Value[];
    onChange(values: Value[]): void;
    error?: string;
    hint?: string;
}

/** A multiple choice shown as chips. */
export function ChipsField<Value extends string>({
    label,
    options,
    values,
    onChange,
    error,
    hint,
}: ChipsFieldProps<Value>): ReactNode {
    function toggleValue(value: Value): void {
        onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
    }

    return (
        <View className="gap-1.5">
            <AppText variant="footnote" weight={500} color="labelSecondary" className="px-3.5">
                {label}
            </AppText>
            <View className="flex-row flex-wrap gap-2.5">
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        label={option.label}
                        icon={values.includes(option.value) ? "checkmark" : undefined}
                        isSelected={values.includes(option.value)}
                        onPress={() => toggleValue(option.value)}
                    />
                ))}
            </View>
            <FieldMessage error={error} hint={hint} />
        </View>
    );
}
