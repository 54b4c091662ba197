import type { ReactNode } from "react";
import { View } from "react-native";
import { TONE_COLORS, type Tone } from "@/components/feedback/tones";
import { Icon, type IconName } from "@/components/icon/Icon";
import { useColors } from "@/theme/useColors";

/** The large icon above the state of an order or a claim. */
export function StatusIcon({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
    const { background, foreground } = TONE_COLORS[tone];
    const backgroundColor = useColors()[background];
    return (
        <View className="mb-1 h-14 w-14 items-center justify-center rounded-full" style={{ backgroundColor }}>
            <Icon name={icon} size={28} color={foreground} />
        </View>
    );
}
