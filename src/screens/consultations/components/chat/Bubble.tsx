import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";

export const PHOTO_SIZE = 168;

export function TextBubble({ text, isOwn }: { text: string; isOwn: boolean }): ReactNode {
    return (
        <View
            className={clsx(
                "rounded-card px-3.5 py-2.5",
                isOwn ? "rounded-br-md bg-tintFill" : "rounded-bl-md bg-fill",
            )}
        >
            <AppText variant="callout" color={isOwn ? "onTint" : "label"}>
                {text}
            </AppText>
        </View>
    );
}

/** Aligns the parts of one message with its sender's side. */
export function BubbleColumn({ isOwn, children }: { isOwn: boolean; children: ReactNode }): ReactNode {
    return (
        <View className={clsx("w-4/5 gap-1 py-1", isOwn ? "items-end self-end" : "items-start self-start")}>
            {children}
        </View>
    );
}

export function DeliveryStatus({ children }: { children: string }): ReactNode {
    return (
        <AppText variant="caption1" color="labelSecondary" className="px-1">
            {children}
        </AppText>
    );
}
