import { useColorScheme } from "react-native";
import { darkColors, lightColors, type Colors } from "./tokens";

/** Colour values for props that take no `className`, such as icons, SVG and gradients. */
export function useColors(): Colors {
    return useColorScheme() === "dark" ? darkColors : lightColors;
}
