import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useIsOnline } from "./useIsOnline";

const getIsForeground = (): boolean => focusManager.isFocused();

/** True while the screen is focused, the app is in the foreground and the server is reachable. */
export function useIsScreenLive(): boolean {
    const isScreenFocused = useIsFocused();
    const isForeground = useSyncExternalStore(focusManager.subscribe, getIsForeground);
    return useIsOnline() && isScreenFocused && isForeground;
}
