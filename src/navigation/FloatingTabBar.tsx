import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { FloatingBar } from "@/components/layout/FloatingBar";
import { AppText } from "@/components/text/AppText";
import { tabDefinitions } from "./tabDefinitions";
import { TABS } from "./tabs";
import type { TabName } from "./types";

function TabItem({ name, isSelected, onPress }: { name: TabName; isSelected: boolean; onPress(): void }): ReactNode {
    const { t } = useTranslation();
    const { Badge } = tabDefinitions[name];
    const color = isSelected ? "tint" : "labelSecondary";
    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            onPress={onPress}
            className={clsx(
                "h-full flex-1 items-center justify-center gap-0.5 rounded-full",
                isSelected && "bg-tintSoft",
            )}
        >
            <Icon name={isSelected ? TABS[name].selectedIcon : TABS[name].icon} size={23} color={color} />
            <AppText
                variant="caption2"
                weight={isSelected ? 600 : 500}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
            >
                {t(`tabs.${name}`)}
            </AppText>
            {Badge && (
                <View className="absolute left-1/2 top-0.5 ml-1">
                    <Badge />
                </View>
            )}
        </Touchable>
    );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
    return (
        <FloatingBar>
            <View role="tablist" className="h-full flex-1 flex-row p-1">
                {state.routes.map((route, index) => (
                    <TabItem
                        key={route.key}
                        name={route.name as TabName}
                        isSelected={index === state.index}
                        onPress={() => {
                            const event = navigation.emit({
                                type: "tabPress",
                                target: route.key,
                                canPreventDefault: true,
                            });
                            if (!event.defaultPrevented) navigation.navigate(route.name);
                        }}
                    />
                ))}
            </View>
        </FloatingBar>
    );
}
