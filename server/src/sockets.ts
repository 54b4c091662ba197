import type { Dependencies } from "@/dependencies";
import { toApiError } from "@/http/error-handler";
import { getSessionRoom, getUserRoom } from "@/http/socket-server";
import { selectLocale } from "@/locales/locale";
import { findViewer } from "@/modules/accounts/sessions";
import { serverModules } from "@/server-modules";

/** Authenticates each handshake by `auth.token` and passes the socket to every module. */
export function registerSocketHandlers(dependencies: Dependencies): void {
    const { socketServer, logger } = dependencies;

    socketServer.use(async (socket, next) => {
        const { token, language } = socket.handshake.auth;
        try {
            const viewer = typeof token === "string" ? await findViewer(dependencies, token) : undefined;
            if (!viewer) return next(new Error("unauthorized"));
            const acceptLanguage =
                typeof language === "string" ? language : socket.handshake.headers["accept-language"];
            socket.data = { userId: viewer.id, sessionId: viewer.sessionId, locale: selectLocale(acceptLanguage) };
            next();
        } catch (error) {
            next(new Error(toApiError(error, logger).code));
        }
    });

    socketServer.on("connection", (socket) => {
        void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
        for (const serverModule of serverModules) serverModule.handleSocket?.(dependencies, socket);
    });
}
