import { MutationCache, QueryClient } from "@tanstack/react-query";
import { i18n } from "@/locales/i18n";
import { ApiError, isClientError } from "@/utils/apiError";
import { toast } from "@/utils/toast";

declare module "@tanstack/react-query" {
    interface Register {
        queryMeta: { isPersisted?: boolean };
        mutationMeta: { showsOwnError?: boolean };
    }
}

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
    return new QueryClient({
        mutationCache: new MutationCache({
            onError(error, _variables, _context, mutation) {
                if (mutation.meta?.showsOwnError) return;
                toast.error(error instanceof ApiError ? error.message : i18n.t("errors.unexpected"));
            },
        }),
        defaultOptions: {
            queries: {
                staleTime: STALE_TIME_MS,
                // Visited screens stay readable offline. The stored cache is bounded at each start.
                gcTime: Infinity,
                retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
            },
            mutations: {
                // Offline, a mutation fails at once with a message; the default would run it unannounced later.
                networkMode: "always",
                // A finite value restarts its timer for as long as an unobserved mutation is pending.
                gcTime: Infinity,
            },
        },
    });
}
