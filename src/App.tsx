import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashFallback } from "@/components/feedback/CrashFallback";
import { ToastHost } from "@/components/feedback/ToastHost";
import { useAppStartup } from "@/hooks/useAppStartup";
import { ServicesContext } from "@/hooks/useServices";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { AppOptions } from "@/services/createServices";
import "@/theme/global.css";

void SplashScreen.preventAutoHideAsync();

function AppContent(options: AppOptions): ReactNode {
    const services = useAppStartup(options);
    if (!services) return null;
    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
                <RootNavigator onReady={SplashScreen.hide} />
                <ToastHost />
            </QueryClientProvider>
        </ServicesContext>
    );
}

export function App(options: AppOptions): ReactNode {
    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <StatusBar style="auto" />
                    <ErrorBoundary FallbackComponent={CrashFallback} onError={SplashScreen.hide}>
                        <AppContent {...options} />
                    </ErrorBoundary>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
