import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";

/** An unread count. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
    const { t } = useTranslation();
    if (count === 0) return null;
    return (
        <View
            accessible
            role="img"
            accessibilityLabel={t("unreadCount", { count })}
            className="h-[18px] min-w-[18px] items-center justify-center rounded-full bg-tintFill px-1"
        >
            <AppText variant="caption2" weight={600} color="onTint" maxFontSizeMultiplier={1.1}>
                {count > 99 ? "99+" : count}
            </AppText>
        </View>
    );
}
