import type { ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { FieldLabel } from "./FieldLabel";
import { FieldMessage } from "./FieldMessage";

interface ChipsFieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    /** A field that holds an array is a multiple choice; one that holds a string is a single choice. */
    name: FieldPath<Values>;
    label: string;
    options: { value: string; label: string }[];
}

export function ChipsField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    options,
}: ChipsFieldProps<Values, Output>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    const selection: string | string[] = field.value;
    const selectedValues = [selection].flat();

    function selectValue(value: string): void {
        if (typeof selection === "string") field.onChange(value);
        else if (selection.includes(value)) field.onChange(selection.filter((other) => other !== value));
        else field.onChange([...selection, value]);
    }

    return (
        <View className="gap-1.5">
            <FieldLabel>{label}</FieldLabel>
            <View className="flex-row flex-wrap gap-2.5">
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        label={option.label}
                        icon={selectedValues.includes(option.value) ? "checkmark" : undefined}
                        isSelected={selectedValues.includes(option.value)}
                        onPress={() => selectValue(option.value)}
                    />
                ))}
            </View>
            <FieldMessage error={fieldState.error?.message} />
        </View>
    );
}
