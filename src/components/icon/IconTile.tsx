import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";
import { Icon, type IconName } from "./Icon";

export function IconTile({
    name,
    color = "tintFill",
    size = 30,
}: {
    name: IconName;
    color?: ColorName;
    size?: number;
}): ReactNode {
    const backgroundColor = useColors()[color];
    return (
        <View
            className="items-center justify-center"
            style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor }}
        >
            <Icon name={name} size={size * 0.6} color="onTint" />
        </View>
    );
}
