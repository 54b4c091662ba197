import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";
import type { ColorName } from "@/theme/tokens";

interface Figure {
    value: string | number;
    label: string;
    color?: ColorName;
}

/** Two to four figures side by side. Put it in a Card. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
    return (
        <View className="flex-row">
            {figures.map(({ value, label, color }, index) => (
                <Fragment key={label}>
                    {index > 0 && <View className="my-1 w-px bg-separator" />}
                    <View accessible className="flex-1 items-center px-1">
                        <AppText variant="headline" color={color} maxFontSizeMultiplier={1.3} className="text-center">
                            {value}
                        </AppText>
                        <AppText
                            variant="caption1"
                            color="labelSecondary"
                            maxFontSizeMultiplier={1.3}
                            className="text-center"
                        >
                            {label}
                        </AppText>
                    </View>
                </Fragment>
            ))}
        </View>
    );
}
