import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";

/** Shows each line of a listing's `inclusions` as a checked item. */
export function InclusionList({ inclusions }: { inclusions: string }): ReactNode {
    const lines = inclusions.split("\n").filter((line) => line.trim() !== "");
    return (
        <View className="gap-2">
            {lines.map((line, index) => (
                <View key={index} className="flex-row gap-2">
                    <Icon name="checkmark" size={18} color="success" />
                    <AppText variant="subhead" className="flex-1">
                        {line}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
