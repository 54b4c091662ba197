import { useState } from "react";
import { useIsOnline } from "./useIsOnline";

/** Props for a RefreshControl that spins during a pull only, and not during background refetches. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined): {
    refreshing: boolean;
    onRefresh(): void;
} {
    const [isRefreshing, setIsRefreshing] = useState(false);
    const isOnline = useIsOnline();
    return {
        refreshing: isRefreshing && isOnline,
        onRefresh() {
            setIsRefreshing(true);
            void refetch?.().finally(() => setIsRefreshing(false));
        },
    };
}
