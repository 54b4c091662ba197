import type { ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
    TextFieldProps,
    "value" | "onChangeText" | "ref"
> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    error,
    ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <TextField
            {...textFieldProps}
            ref={ref}
            value={value ?? ""}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message ?? error}
        />
    );
}
