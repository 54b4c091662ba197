import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "./AppText";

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
            <AppText variant="title3" role="heading" className="shrink">
                {title}
            </AppText>
            {detail ? (
                <AppText variant="footnote" color="labelSecondary">
                    {detail}
                </AppText>
            ) : null}
            {action && (
                <Touchable
                    accessibilityLabel={`${action.label}: ${title}`}
                    onPress={action.onPress}
                    className="-my-3 min-h-11 min-w-11 items-end justify-center"
                >
                    <AppText variant="subhead" weight={500} color="tint">
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}
