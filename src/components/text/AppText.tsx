import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "@/theme/tokens";
import { getTextStyle, type FontWeight, type TextVariant } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    weight?: FontWeight;
}

export function AppText({ variant = "body", color = "label", weight, style, ...textProps }: AppTextProps): ReactNode {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={2}
            {...textProps}
            style={[getTextStyle(variant, weight), { color: colors[color] }, style]}
        />
    );
}
