import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { blockUser, listBlockedUsers, unblockUser } from "@/services/blocks";
import type { Schemas } from "@/types/api";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const blockKeys = { list: ["blocks"] as const };

export function useBlockedUsers(): PagedQuery<Schemas["PublicUser"]> {
    const { api } = useServices();
    return usePagedQuery({ queryKey: blockKeys.list, fetchPage: (cursor) => listBlockedUsers(api, cursor) });
}

/** A block changes feeds, comments and conversations, so every query is invalidated. */
export function useSetBlocked(): UseMutationResult<void, Error, { userId: string; isBlocked: boolean }> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: ({ userId, isBlocked }) => (isBlocked ? blockUser(api, userId) : unblockUser(api, userId)),
        onSuccess: () => void queryClient.invalidateQueries(),
    });
}
