import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";

export function DetailTitle({
    title,
    badge,
    children,
}: {
    title: string;
    badge?: ReactNode;
    children: ReactNode;
}): ReactNode {
    return (
        <View className="gap-1">
            <View className="flex-row items-center gap-2">
                <AppText variant="title2" role="heading" className="flex-1">
                    {title}
                </AppText>
                {badge}
            </View>
            {children}
        </View>
    );
}
