import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Platform, type TextStyle } from "react-native";

export const fontFiles = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const FONT_FAMILIES = {
    400: "Inter_400Regular",
    500: "Inter_500Medium",
    600: "Inter_600SemiBold",
    700: "Inter_700Bold",
};

export type FontWeight = keyof typeof FONT_FAMILIES;

const TYPE_SCALE = {
    largeTitle: { size: 34, lineHeight: 41, weight: 700, tracking: -0.025 },
    title1: { size: 28, lineHeight: 34, weight: 700, tracking: -0.025 },
    title2: { size: 22, lineHeight: 28, weight: 700, tracking: -0.025 },
    title3: { size: 20, lineHeight: 25, weight: 600, tracking: -0.025 },
    headline: { size: 17, lineHeight: 22, weight: 600, tracking: -0.02 },
    body: { size: 17, lineHeight: 22, weight: 400, tracking: -0.01 },
    callout: { size: 16, lineHeight: 21, weight: 400, tracking: -0.01 },
    subhead: { size: 15, lineHeight: 20, weight: 400, tracking: -0.01 },
    footnote: { size: 13, lineHeight: 18, weight: 400, tracking: -0.01 },
    caption1: { size: 12, lineHeight: 16, weight: 400, tracking: 0 },
    caption2: { size: 11, lineHeight: 13, weight: 400, tracking: 0 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

export function getTextStyle(variant: TextVariant, weight: FontWeight = TYPE_SCALE[variant].weight): TextStyle {
    const { size, lineHeight, tracking } = TYPE_SCALE[variant];
    return {
        fontFamily: FONT_FAMILIES[weight],
        // Android replaces a runtime-loaded font with the system one when a bold fontWeight is also set.
        fontWeight: Platform.OS === "android" ? undefined : `${weight}`,
        fontSize: size,
        lineHeight,
        letterSpacing: size * tracking,
    };
}

/** Text style of a single-line input. A line height would misalign its text on iOS. */
export const inputTextStyle: TextStyle = { ...getTextStyle("body"), lineHeight: undefined };
