import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { ScreenErrorBoundary } from "@/components/feedback/ScreenErrorBoundary";
import { useUser } from "@/hooks/useAccount";
import { useSettingsStore } from "@/stores/settings";
import { FloatingTabBar } from "./FloatingTabBar";
import { tabDefinitions } from "./tabDefinitions";
import { TABS_BY_ROLE } from "./tabs";
import type { TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
    const userRole = useUser()?.role ?? "consumer";
    const role = useSettingsStore((state) => (state.isMarketplaceMode ? "consumer" : userRole));
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
            tabBar={(props) => <FloatingTabBar {...props} />}
        >
            {TABS_BY_ROLE[role].map((name) => (
                <Tab.Screen key={name} navigationKey={role} name={name} component={tabDefinitions[name].component} />
            ))}
        </Tab.Navigator>
    );
}
