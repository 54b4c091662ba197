import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useColors } from "@/theme/useColors";
import { getSentenceGap } from "@/utils/text";
import { TONE_COLORS, type Tone } from "./tones";

interface NoticeProps {
    tone?: Tone;
    icon?: IconName;
    /** The bold opening sentence. */
    lead?: string;
    text?: string;
    isCompact?: boolean;
    className?: string;
}

export function Notice({ tone = "info", icon, lead, text, isCompact, className }: NoticeProps): ReactNode {
    const { background, foreground } = TONE_COLORS[tone];
    const backgroundColor = useColors()[background];
    const variant = isCompact ? "caption1" : "footnote";
    const isAlert = tone === "warning" || tone === "danger";
    return (
        <View
            accessible
            role={tone === "danger" ? "alert" : undefined}
            className={clsx(
                "flex-row gap-2.5 rounded-notice px-3",
                isCompact ? "items-center py-[7px]" : "py-2.5",
                className,
            )}
            style={{ backgroundColor }}
        >
            <Icon name={icon ?? (isAlert ? "alert-circle" : "information-circle")} size={18} color={foreground} />
            <AppText variant={variant} color={foreground} className="flex-1">
                {lead ? (
                    <AppText variant={variant} weight={600} color={foreground}>
                        {lead}
                    </AppText>
                ) : null}
                {lead && text ? getSentenceGap(lead) : null}
                {text}
            </AppText>
        </View>
    );
}
