import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export { recheckConnectivity } from "@/services/connectivity";

const getIsOnline = (): boolean => onlineManager.isOnline();

export function useIsOnline(): boolean {
    return useSyncExternalStore(onlineManager.subscribe, getIsOnline);
}
