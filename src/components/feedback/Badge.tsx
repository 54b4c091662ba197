import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useColors } from "@/theme/useColors";
import { TONE_COLORS, type Tone } from "./tones";

export function Badge({ label, tone = "info", icon }: { label: string; tone?: Tone; icon?: IconName }): ReactNode {
    const { background, foreground } = TONE_COLORS[tone];
    const backgroundColor = useColors()[background];
    return (
        // The outer row keeps the badge at its own width inside a column.
        <View className="flex-row">
            <View className="min-h-5 shrink flex-row items-center gap-1 rounded-full px-2" style={{ backgroundColor }}>
                {icon && <Icon name={icon} size={12} color={foreground} />}
                <AppText
                    variant="caption2"
                    weight={600}
                    color={foreground}
                    maxFontSizeMultiplier={1.4}
                    className="shrink"
                >
                    {label}
                </AppText>
            </View>
        </View>
    );
}
