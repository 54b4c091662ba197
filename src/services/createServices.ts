import type { QueryClient } from "@tanstack/react-query";
import type { ComponentType } from "react";
import { io, type Socket } from "socket.io-client";
import type { Adapters } from "@/adapters/types";
import { getLanguage, getSystemLanguage, i18n } from "@/locales/i18n";
import { openLocalDatabase, type LocalDatabase } from "@/storage/database";
import { persistQueryCache, restoreQueryCache } from "@/storage/queryCache";
import { useCityStore } from "@/stores/city";
import { useSessionStore } from "@/stores/session";
import { useSettingsStore } from "@/stores/settings";
import type { Schemas } from "@/types/api";
import { toast } from "@/utils/toast";
import { createApi, type Api } from "./api";
import { recheckConnectivity } from "./connectivity";
import { createHttpClient } from "./httpClient";
import { createQueryClient } from "./queryClient";
import { createSessionService, deleteSessionOfPreviousInstall, type SessionService } from "./sessionService";

export interface SignInFooterProps {
    onSession(session: Schemas["Session"]): void;
}

/** What an entry point hands to the app. */
export interface AppOptions {
    adapters: Adapters;
    apiUrl: string;
    /** Rendered below the sign-in form. */
    SignInFooter?: ComponentType<SignInFooterProps>;
}

export interface Services extends AppOptions {
    api: Api;
    socket: Socket;
    database: LocalDatabase;
    queryClient: QueryClient;
    sessionService: SessionService;
}

const getSession = (): Schemas["Session"] | undefined => useSessionStore.getState().session;

/** The first screen's request depends on the city and the language, so both are read before it renders. */
async function restorePreferences(): Promise<void> {
    await Promise.all([useCityStore.persist.rehydrate(), useSettingsStore.persist.rehydrate()]);
    const { language } = useSettingsStore.getState();
    await i18n.changeLanguage(language === "system" ? getSystemLanguage() : language);
}

/** Builds the services and restores the stored preferences, session and query cache. */
export async function createServices(options: AppOptions): Promise<Services> {
    const { adapters, apiUrl } = options;
    const database = await openLocalDatabase(() => deleteSessionOfPreviousInstall(adapters));
    const queryClient = createQueryClient();
    const sessionService = createSessionService(adapters, database, queryClient);

    const httpClient = createHttpClient({
        apiUrl,
        getToken: () => getSession()?.token,
        onUnreachable: recheckConnectivity,
        onUnauthorized(error) {
            toast.info(i18n.t("signedOut.sessionEnded"));
            void sessionService.clearSession({ keepsDrafts: error.code !== "account_deleted" });
        },
    });
    const socket = io(apiUrl, {
        autoConnect: false,
        forceNew: true,
        transports: ["websocket"],
        auth: (sendAuth) => sendAuth({ token: getSession()?.token, language: getLanguage() }),
    });

    await Promise.all([restorePreferences(), sessionService.restoreSession()]);
    await restoreQueryCache(database, queryClient, getSession()?.user.id);
    persistQueryCache(database, queryClient, () => getSession()?.user.id);

    return { ...options, api: createApi(httpClient), socket, database, queryClient, sessionService };
}
