import type { ReactNode } from "react";
import { View } from "react-native";
import { BackButton } from "@/components/button/BackButton";
import { AppText } from "@/components/text/AppText";
import { useLayoutSize } from "@/hooks/useLayoutSize";

export interface HeaderProps {
    title?: string;
    subtitle?: string;
    headerRight?: ReactNode;
    background?: "grouped" | "plain";
    /** Shows a close button in place of the back button. */
    isModal?: boolean;
}

/** The left side matches the right side's width to centre the title, and shrinks first when the title is long. */
export function StackHeader({ title, subtitle, headerRight, background, isModal }: HeaderProps): ReactNode {
    const [rightSize, handleRightLayout] = useLayoutSize();
    return (
        <View className="flex-row items-center gap-2 px-3.5 pb-2">
            <View className="min-w-11 items-start" style={{ flexBasis: rightSize.width, flexShrink: 1000 }}>
                <BackButton variant={background === "plain" ? "gray" : "surface"} isModal={isModal} />
            </View>
            <View className="flex-auto items-center">
                {title ? (
                    <AppText
                        variant="headline"
                        role="heading"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                        className="max-w-full"
                    >
                        {title}
                    </AppText>
                ) : null}
                {subtitle ? (
                    <AppText
                        variant="caption1"
                        color="labelSecondary"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                        className="max-w-full"
                    >
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            <View className="min-w-11 max-w-[45%] flex-row items-center justify-end gap-1" onLayout={handleRightLayout}>
                {headerRight}
            </View>
        </View>
    );
}

export function LargeTitleHeader({ title, subtitle, headerRight }: HeaderProps): ReactNode {
    return (
        <View className="flex-row items-center gap-1 px-4 pb-2.5">
            <View className="flex-1">
                {subtitle ? (
                    <AppText variant="footnote" weight={500} color="labelSecondary" numberOfLines={1}>
                        {subtitle}
                    </AppText>
                ) : null}
                <AppText variant="largeTitle" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                    {title}
                </AppText>
            </View>
            {headerRight}
        </View>
    );
}
