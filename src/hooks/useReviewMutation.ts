import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { Api } from "@/services/api";
import { isPermanentError } from "@/utils/apiError";
import { useServices } from "./useServices";

/** Evidence is never written to the phone's disk, and is reloaded whenever a screen shows it. */
export const REVIEW_QUERY_OPTIONS = { staleTime: 0, gcTime: 0, meta: { isPersisted: false } };

/**
 * A reviewer's action. It can change any list, so every query is invalidated. A refusal does the same,
 * because it usually means that another reviewer was first.
 */
export function useReviewMutation<Input>(
    sendRequest: (api: Api, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (input) => sendRequest(api, input),
        onSettled(_result, error) {
            if (!error || isPermanentError(error)) void queryClient.invalidateQueries();
        },
    });
}
