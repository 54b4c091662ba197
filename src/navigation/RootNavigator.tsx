import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { ScreenErrorBoundary } from "@/components/feedback/ScreenErrorBoundary";
import { SignedOutState } from "@/components/feedback/SignedOutState";
import { Screen } from "@/components/layout/Screen";
import { SheetHost } from "@/components/layout/SheetHost";
import { useAccountRefresh, useUser } from "@/hooks/useAccount";
import { useLanguageSync } from "@/hooks/useLanguageSync";
import { useSocketConnection } from "@/hooks/useSocket";
import { useSessionStore } from "@/stores/session";
import { useColors } from "@/theme/useColors";
import { features, screenDefinitions } from "./features";
import { linking } from "./linking";
import { TabNavigator } from "./TabNavigator";
import type { RootStackParams } from "./types";

const Stack = createNativeStackNavigator<RootStackParams>();

function useNavigationTheme(): Theme {
    const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: useColors().grouped } };
}

function BackgroundTask({ useTask }: { useTask(): void }): ReactNode {
    useTask();
    return null;
}

/** Shows a guest the signed-out state where an account is required. */
function ScreenGuard({ requiresAccount, children }: { requiresAccount?: boolean; children: ReactNode }): ReactNode {
    const isGuest = useUser() === undefined;
    if (requiresAccount && isGuest) {
        return (
            <Screen>
                <SignedOutState />
            </Screen>
        );
    }
    return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export function RootNavigator({ onReady }: { onReady(): void }): ReactNode {
    const { t } = useTranslation();
    const theme = useNavigationTheme();
    const userId = useUser()?.id;
    const signOutCount = useSessionStore((state) => state.signOutCount);
    useLanguageSync();
    useAccountRefresh();
    useSocketConnection();

    return (
        <NavigationContainer
            key={signOutCount}
            theme={theme}
            // The link that launched the app is not opened again after a sign-out.
            initialState={signOutCount === 0 ? undefined : { routes: [{ name: "Tabs" }] }}
            linking={linking}
            documentTitle={{ formatter: () => t("appName") }}
            onReady={onReady}
        >
            <SheetHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Tabs" component={TabNavigator} />
                    {screenDefinitions.map(({ name, component, requiresAccount, isModal }) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component}
                            // A native modal presentation would cover bottom sheets on iOS.
                            options={isModal ? { animation: "slide_from_bottom", gestureEnabled: false } : undefined}
                            layout={({ children }) => (
                                <ScreenGuard requiresAccount={requiresAccount}>{children}</ScreenGuard>
                            )}
                        />
                    ))}
                </Stack.Navigator>
            </SheetHost>
            {userId &&
                features.map(
                    ({ useBackgroundTask }, index) =>
                        useBackgroundTask && <BackgroundTask key={index} useTask={useBackgroundTask} />,
                )}
        </NavigationContainer>
    );
}
