import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Icon } from "@/components/icon/Icon";
import { useColors } from "@/theme/useColors";

/** A schematic street grid with a pin, in place of the phone's map. */
export function BrowserMap(): ReactNode {
    const colors = useColors();
    return (
        <View className="flex-1 items-center justify-center bg-tintSoft">
            <Svg
                viewBox="0 0 360 140"
                preserveAspectRatio="xMidYMid slice"
                width="100%"
                height="100%"
                style={{ position: "absolute" }}
            >
                <Path
                    d="M0 40L360 20M0 105L360 90M70 0L90 140M200 0L215 140M300 0L290 140"
                    stroke={colors.surface}
                    strokeWidth={9}
                />
            </Svg>
            <Icon name="location" size={32} color="tint" />
        </View>
    );
}
