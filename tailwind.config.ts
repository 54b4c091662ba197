import nativewindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { darkColors, lightColors, MAX_CONTENT_WIDTH, radii, type Colors } from "./src/theme/tokens";

function toCssVariables(colors: Colors): Record<string, string> {
    return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]));
}

export default {
    content: { relative: true, files: ["./src/**/*.tsx", "./dev/*.tsx", "./dev/browser/*.tsx"] },
    presets: [nativewindPreset],
    darkMode: "media",
    theme: {
        colors: {
            transparent: "transparent",
            white: "#FFFFFF",
            black: "#000000",
            ...Object.fromEntries(Object.keys(lightColors).map((name) => [name, `var(--color-${name})`])),
        },
        extend: {
            borderRadius: Object.fromEntries(Object.entries(radii).map(([name, value]) => [name, `${value}px`])),
            borderWidth: { hairline: "0.5px" },
            maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
        },
    },
    plugins: [
        plugin(({ addBase }) =>
            addBase({
                ":root": toCssVariables(lightColors),
                "@media (prefers-color-scheme: dark)": { ":root": toCssVariables(darkColors) },
            }),
        ),
    ],
} satisfies Config;
