import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";

export interface OptionGroupProps<Value extends string> {
    options: { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
    options,
    value,
    onChange,
}: OptionGroupProps<Value>): ReactNode {
    return (
        <View role="tablist" className="flex-row rounded-full bg-fillStrong p-[3px]">
            {options.map((option) => (
                <Touchable
                    key={option.value}
                    role="tab"
                    aria-selected={option.value === value}
                    onPress={() => onChange(option.value)}
                    hitSlop={{ top: 6, bottom: 6 }}
                    className={clsx(
                        "min-h-8 flex-auto items-center justify-center rounded-full px-2",
                        option.value === value && "bg-surfaceRaised",
                    )}
                >
                    <AppText
                        variant="footnote"
                        weight={option.value === value ? 600 : 500}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                    >
                        {option.label}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}
