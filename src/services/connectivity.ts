import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Reports connectivity and foreground state to the query cache. Returns the unsubscribe function. */
export function watchConnectivity(apiUrl: string): () => void {
    // The default probe and Android's own validation both use Google hosts, which mainland China blocks.
    NetInfo.configure({
        useNativeReachability: false,
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityMethod: "GET",
        reachabilityTest: async (response) => response.ok,
        reachabilityShortTimeout: 3000,
    });
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
        // Null means that a probe is in progress.
        if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
    });
    const appStateSubscription = AppState.addEventListener("change", (state) => {
        focusManager.setFocused(state === "active");
        // The system suspends networking in the background, so the last probe's result may be wrong.
        if (state === "active") recheckConnectivity();
    });
    return () => {
        unsubscribeNetInfo();
        appStateSubscription.remove();
    };
}

export function recheckConnectivity(): void {
    void NetInfo.refresh();
}
