import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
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
import { FieldMessage } from "./FieldMessage";

export interface SelectOption {
    value: string;
    label: string;
    /** Options with the same group are listed together under it. */
    group: string;
}

interface SelectFieldProps {
    label: string;
    value: string;
    onChange(value: string): void;
    optionsQuery: Parameters<typeof QueryBoundary<SelectOption[]>>[0]["query"];
    error?: string;
    hint?: string;
    disabled?: boolean;
}

/** A field that opens a sheet of grouped options. */
export function SelectField({
    label,
    value,
    onChange,
    optionsQuery,
    error,
    hint,
    disabled,
}: SelectFieldProps): ReactNode {
    const { t } = useTranslation("providers");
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
            <AppText variant="footnote" weight={500} color="labelSecondary" className="px-3.5" aria-hidden>
                {label}
            </AppText>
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
