import { clsx } from "clsx";
import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { OptionGroupProps } from "./SegmentedControl";

/** In-page tabs. They span the full width and bring their own gutter. */
export function UnderlineTabs<Value extends string>({ options, value, onChange }: OptionGroupProps<Value>): ReactNode {
    const scrollViewRef = useRef<ScrollView>(null);
    const [viewportSize, handleViewportLayout] = useLayoutSize();
    const [contentSize, handleContentLayout] = useLayoutSize();
    const selectedIndex = options.findIndex((option) => option.value === value);
    const maxOffset = Math.max(0, contentSize.width - viewportSize.width);
    // Scrolling in proportion to the index keeps the selected tab in view.
    const offset = (maxOffset * selectedIndex) / Math.max(1, options.length - 1);

    useEffect(() => {
        scrollViewRef.current?.scrollTo({ x: offset });
    }, [offset]);

    return (
        <View className="border-b-hairline border-separator" onLayout={handleViewportLayout}>
            <ScrollView
                ref={scrollViewRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
            >
                <View role="tablist" className="flex-row px-1" onLayout={handleContentLayout}>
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
