import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";
import type { OptionGroupProps } from "./SegmentedControl";

/** In-page tabs. They span the full width and bring their own gutter. */
export function UnderlineTabs<Value extends string>({ options, value, onChange }: OptionGroupProps<Value>): ReactNode {
    return (
        <View className="border-b-hairline border-separator">
            <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
                <View role="tablist" className="flex-row px-1">
                    {options.map((option) => {
                        const isSelected = option.value === value;
                        return (
                            <Touchable
                                key={option.value}
                                role="tab"
                                aria-selected={isSelected}
                                feedback="fade"
                                onPress={() => onChange(option.value)}
                                className="min-h-11 min-w-11 justify-center px-3"
                            >
                                <AppText
                                    variant="subhead"
                                    weight={isSelected ? 600 : 500}
                                    color={isSelected ? "label" : "labelSecondary"}
                                >
                                    {option.label}
                                </AppText>
                                <View
                                    className={clsx(
                                        "absolute inset-x-3 bottom-0 h-[3px] rounded-full",
                                        isSelected && "bg-tint",
                                    )}
                                />
                            </Touchable>
                        );
                    })}
                </View>
            </ScrollView>
        </View>
    );
}
