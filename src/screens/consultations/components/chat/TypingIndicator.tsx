import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsCounterpartTyping } from "@/hooks/useTypingStatus";
import { BubbleColumn } from "./Bubble";

const DOT_OPACITIES = [1, 0.7, 0.4];

export function TypingIndicator({ conversationId }: { conversationId: string }): ReactNode {
    const { t } = useTranslation("consultations");
    if (!useIsCounterpartTyping(conversationId)) return null;
    return (
        <BubbleColumn isOwn={false}>
            <View
                accessible
                role="status"
                accessibilityLabel={t("chat.typing")}
                className="flex-row gap-1 rounded-card rounded-bl-md bg-fill p-3.5"
            >
                {DOT_OPACITIES.map((opacity) => (
                    <View key={opacity} className="h-[7px] w-[7px] rounded-full bg-gray" style={{ opacity }} />
                ))}
            </View>
        </BubbleColumn>
    );
}
