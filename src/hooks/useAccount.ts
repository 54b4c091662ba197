import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { createSession, deleteSession, getAccount, requestSignInCode, updateAccount } from "@/services/account";
import { useSessionStore } from "@/stores/session";
import type { Schemas, User } from "@/types/api";
import { useServices } from "./useServices";

export const accountKeys = { current: ["account"] as const };

/** The signed-in user, or undefined for a guest. */
export function useUser(): User | undefined {
    return useSessionStore((state) => state.session?.user);
}

/** The user of a screen that is registered with `requiresAccount`. */
export function useSignedInUser(): User {
    const user = useUser();
    if (!user) throw new Error("useSignedInUser requires a screen with requiresAccount");
    return user;
}

/** Keeps the stored user current, so that an approved application changes the role without signing in again. */
export function useAccountRefresh(): void {
    const { api, sessionService } = useServices();
    useQuery({
        queryKey: accountKeys.current,
        enabled: useUser() !== undefined,
        meta: { isPersisted: false },
        async queryFn() {
            const user = await getAccount(api);
            await sessionService.updateUser(user);
            return user;
        },
    });
}

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    return useMutation({ mutationFn: (phone) => requestSignInCode(api, phone), meta: { showsOwnError: true } });
}

export function useCreateSession(): UseMutationResult<Schemas["Session"], Error, { phone: string; code: string }> {
    const { api } = useServices();
    return useMutation({ mutationFn: (credentials) => createSession(api, credentials), meta: { showsOwnError: true } });
}

export function useUpdateAccount(): UseMutationResult<User, Error, Schemas["UserChanges"]> {
    const { api, sessionService } = useServices();
    return useMutation({ mutationFn: (changes) => updateAccount(api, changes), onSuccess: sessionService.updateUser });
}

/** Clears the phone first, so that signing out does not depend on the network. */
export function useSignOut(): UseMutationResult<void, Error, void> {
    const { api, sessionService } = useServices();
    return useMutation({
        async mutationFn() {
            const token = useSessionStore.getState().session?.token;
            await sessionService.clearSession({ keepsDrafts: false });
            if (token) await deleteSession(api, token);
        },
        meta: { showsOwnError: true },
    });
}
