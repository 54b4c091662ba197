import type { ReactNode } from "react";
import { FadeInUp, FadeOut } from "react-native-reanimated";
import { Toaster } from "sonner-native";
import { radii, shadows } from "@/theme/tokens";
import { getTextStyle } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

export function ToastHost(): ReactNode {
    const colors = useColors();
    return (
        <Toaster
            position="top-center"
            visibleToasts={1}
            maxFontSizeMultiplier={2}
            animation={{ enter: FadeInUp, exit: FadeOut }}
            toastOptions={{
                style: { backgroundColor: colors.surfaceRaised, borderRadius: radii.card, ...shadows.floating },
                titleStyle: { ...getTextStyle("subhead", 500), color: colors.label },
            }}
        />
    );
}
