import type { QueryClient } from "@tanstack/react-query";
import type { Adapters } from "@/adapters/types";
import { deleteAccountData } from "@/storage/accountData";
import type { LocalDatabase } from "@/storage/database";
import { useSessionStore } from "@/stores/session";
import { useSettingsStore } from "@/stores/settings";
import type { Schemas, User } from "@/types/api";

const SESSION_KEY = "session";

export interface SessionService {
    restoreSession(): Promise<void>;
    startSession(session: Schemas["Session"]): Promise<void>;
    updateUser(user: User): Promise<void>;
    /** Forgets the session and deletes the account's data from the phone. */
    clearSession(options: { keepsDrafts: boolean }): Promise<void>;
}

/** A reinstalled app starts as a guest: whoever deleted it expects the account to be gone from the phone. */
export async function deleteSessionOfPreviousInstall({ secureStore }: Adapters): Promise<void> {
    if (secureStore.survivesUninstall) await secureStore.deleteItem(SESSION_KEY);
}

export function createSessionService(
    adapters: Adapters,
    database: LocalDatabase,
    queryClient: QueryClient,
): SessionService {
    const { secureStore, files } = adapters;

    /** Android's keystore can lose the key of a stored item. The app then starts as a guest. */
    async function readSession(): Promise<Schemas["Session"] | undefined> {
        try {
            const storedSession = await secureStore.getItem(SESSION_KEY);
            return storedSession ? JSON.parse(storedSession) : undefined;
        } catch (error) {
            console.warn("Reading the session from the secure store failed", error);
            return undefined;
        }
    }

    /** If the secure store rejects the write, the session lasts until the app closes. */
    async function saveSession(session: Schemas["Session"]): Promise<void> {
        useSessionStore.setState({ session });
        await secureStore
            .setItem(SESSION_KEY, JSON.stringify(session))
            .catch((error: unknown) => console.warn("Writing the session to the secure store failed", error));
    }

    return {
        async restoreSession() {
            useSessionStore.setState({ session: await readSession() });
        },
        async startSession(session) {
            await saveSession(session);
            void queryClient.invalidateQueries();
        },
        async updateUser(user) {
            const { session } = useSessionStore.getState();
            if (session?.user.id === user.id) await saveSession({ ...session, user });
        },
        async clearSession({ keepsDrafts }) {
            const { session, signOutCount } = useSessionStore.getState();
            if (!session) return;
            queryClient.clear();
            useSessionStore.setState({ session: undefined, signOutCount: signOutCount + 1 });
            useSettingsStore.setState({ isMarketplaceMode: false });
            await secureStore.deleteItem(SESSION_KEY);
            await deleteAccountData({ database, files }, session.user.id, { keepsDrafts });
            await adapters.clearImageCache();
        },
    };
}
