import { onlineManager, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { CrashFallback } from "./CrashFallback";

/** Keeps a crash within its screen, so that the tab bar and the other screens stay usable. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
    const queryClient = useQueryClient();

    // A cached response that crashed the screen would crash it again before any refetch, even after a restart.
    function removeCachedResponses(): void {
        if (!onlineManager.isOnline()) return;
        // Chat drafts and unsent messages are queries without a `queryFn`, and cannot be fetched again.
        queryClient.removeQueries({
            type: "inactive",
            predicate: ({ options }) => typeof options.queryFn === "function",
        });
    }

    return (
        <ErrorBoundary FallbackComponent={CrashFallback} onReset={removeCachedResponses}>
            {children}
        </ErrorBoundary>
    );
}
