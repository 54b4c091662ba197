import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { IconTile } from "@/components/icon/IconTile";
import { AppText } from "@/components/text/AppText";

const CHANNELS = [
    { routeName: "AestheticDesign", icon: "color-wand", color: "violet" },
    { routeName: "CaseZone", icon: "albums", color: "coral" },
    { routeName: "EyeSpecialists", icon: "eye", color: "teal" },
] as const;

/** Below this width, in points at the default text size, a label no longer fits beside its icon. */
const MIN_INLINE_WIDTH = 375;

export function ChannelLinks(): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const { width, fontScale } = useWindowDimensions();
    const isStacked = width / fontScale < MIN_INLINE_WIDTH;
    return (
        <View className="flex-row gap-2">
            {CHANNELS.map(({ routeName, icon, color }) => (
                <Touchable
                    key={routeName}
                    onPress={() => navigation.navigate(routeName)}
                    className={clsx(
                        "min-h-[50px] flex-1 items-center gap-1.5 rounded-image bg-surfaceSecondary",
                        isStacked ? "px-0.5 py-2" : "flex-row pl-2 pr-0.5",
                    )}
                >
                    <IconTile name={icon} color={color} size={28} />
                    <AppText
                        variant="caption1"
                        weight={600}
                        maxFontSizeMultiplier={1.3}
                        className={isStacked ? "text-center" : "flex-1"}
                    >
                        {t(`home.${routeName}`)}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}
