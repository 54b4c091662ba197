import { Server, type DefaultEventsMap, type Socket } from "socket.io";
import type { Locale } from "@/locales/locale";

const MAX_SOCKET_MESSAGE_BYTES = 64 * 1024;

interface SocketData {
    userId: string;
    sessionId: string;
    locale: Locale;
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export type UserSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export function createSocketServer(): SocketServer {
    return new Server({ serveClient: false, maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES });
}

export function getUserRoom(userId: string): string {
    return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
    return `session:${sessionId}`;
}
