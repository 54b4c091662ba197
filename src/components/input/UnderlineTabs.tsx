import { clsx } from "clsx";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { OptionGroupProps } from "./SegmentedControl";

/** The part of the next tab that stays in view, which shows that the row scrolls. */
const NEXT_TAB_WIDTH = 32;

/** In-page tabs. They span the full width and bring their own gutter. */
export function UnderlineTabs<Value extends string>({ options, value, onChange }: OptionGroupProps<Value>): ReactNode {
    const scrollViewRef = useRef<ScrollView>(null);
    const [viewportSize, handleViewportLayout] = useLayoutSize();
    const [rightEdges, setRightEdges] = useState<Record<string, number>>({});
    // The smallest offset at which the selected tab is in view.
    const offset = Math.max(0, (rightEdges[value] ?? 0) + NEXT_TAB_WIDTH - viewportSize.width);

    useEffect(() => {
        if (viewportSize.width > 0) scrollViewRef.current?.scrollTo({ x: offset });
    }, [value, offset, viewportSize.width]);

    return (
        <View className="border-b-hairline border-separator" onLayout={handleViewportLayout}>
            <ScrollView
                ref={scrollViewRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
            >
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
                                onLayout={({ nativeEvent: { layout } }) =>
                                    setRightEdges((edges) => ({ ...edges, [option.value]: layout.x + layout.width }))
                                }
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
