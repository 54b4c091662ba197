import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "./AppText";

/** Above this scale, a one-word title and its action do not fit on one row. */
const MAX_FONT_SCALE = 1.3;

interface SectionHeaderProps {
    title: string;
    /** Secondary text on the right, such as a count. */
    detail?: string;
    action?: { label: string; onPress(): void };
    className?: string;
}

export function SectionHeader({ title, detail, action, className }: SectionHeaderProps): ReactNode {
    return (
        <View className={clsx("mt-2 flex-row items-center justify-between gap-3", className)}>
            <AppText variant="title3" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink">
                {title}
            </AppText>
            {detail ? (
                <AppText variant="footnote" color="labelSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {detail}
                </AppText>
            ) : null}
            {action && (
                <Touchable
                    accessibilityLabel={`${action.label}: ${title}`}
                    onPress={action.onPress}
                    className="-my-3 min-h-11 min-w-11 items-end justify-center"
                >
                    <AppText variant="subhead" weight={500} color="tint" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}
