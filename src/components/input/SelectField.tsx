import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Icon } from "@/components/icon/Icon";
import { ListGroup } from "@/components/layout/ListGroup";
import { RadioRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/text/AppText";
import { GroupLabel } from "@/components/text/GroupLabel";
import { FieldLabel } from "./FieldLabel";
import { FieldMessage } from "./FieldMessage";

interface SelectOption {
    value: string;
    label: string;
    /** Options with the same group are listed together under it. */
    group: string;
    leading?: ReactNode;
}

interface SelectFieldProps {
    /** A string field of the enclosing FormProvider. */
    name: string;
    label: string;
    optionsQuery: Parameters<typeof QueryBoundary<SelectOption[]>>[0]["query"];
    hint?: string;
    disabled?: boolean;
}

/** A field that opens a sheet of grouped options. */
export function SelectField({ name, label, optionsQuery, hint, disabled }: SelectFieldProps): ReactNode {
    const { t } = useTranslation("providers");
    const {
        field: { value, onChange },
        fieldState,
    } = useController<Record<string, string>>({ name });
    const error = fieldState.error?.message;
    const [isOpen, setIsOpen] = useState(false);
    const valueText = optionsQuery.data?.find((option) => option.value === value)?.label;

    function renderGroup(group: string, options: SelectOption[]): ReactNode {
        return (
            <View key={group} className="gap-2.5">
                <GroupLabel>{group}</GroupLabel>
                <ListGroup>
                    {options.map((option) => (
                        <RadioRow
                            key={option.value}
                            label={option.label}
                            leading={option.leading}
                            isSelected={option.value === value}
                            onPress={() => {
                                onChange(option.value);
                                setIsOpen(false);
                            }}
                        />
                    ))}
                </ListGroup>
            </View>
        );
    }

    return (
        <View className="gap-1">
            <FieldLabel aria-hidden>{label}</FieldLabel>
            <Touchable
                accessibilityLabel={`${label}: ${valueText ?? t("form.choose")}`}
                disabled={disabled}
                feedback="fade"
                onPress={() => setIsOpen(true)}
                className={clsx(
                    "min-h-[50px] flex-row items-center gap-2 rounded-notice border-[1.5px] bg-surface px-3.5",
                    error ? "border-danger" : "border-separator",
                )}
            >
                <AppText color={valueText && !disabled ? "label" : "labelSecondary"} className="flex-1">
                    {valueText ?? t("form.choose")}
                </AppText>
                <Icon name={disabled ? "lock-closed" : "chevron-expand"} size={17} color="gray" />
            </Touchable>
            <FieldMessage error={error} hint={hint} />
            <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <QueryBoundary query={optionsQuery}>
                    {(options) =>
                        [...new Set(options.map(({ group }) => group))].map((group) =>
                            renderGroup(
                                group,
                                options.filter((option) => option.group === group),
                            ),
                        )
                    }
                </QueryBoundary>
            </Sheet>
        </View>
    );
}
