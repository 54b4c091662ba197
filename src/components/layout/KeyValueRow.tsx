import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";

export function KeyValueRow({
    label,
    value,
    trailing,
}: {
    label: string;
    value?: string;
    trailing?: ReactNode;
}): ReactNode {
    return (
        <View className="min-h-10 flex-row items-center gap-2 px-3.5 py-2">
            <AppText variant="subhead" color="labelSecondary" className="max-w-[55%]">
                {label}
            </AppText>
            <AppText variant="subhead" weight={500} className="flex-1 text-right" selectable>
                {value}
            </AppText>
            {trailing}
        </View>
    );
}
