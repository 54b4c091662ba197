import type { ServerModule } from "@/server-module";
import { conversationRoutes } from "./conversation-routes";
import { designRequestRoutes } from "./design-requests/routes";
import { handleChatSocket } from "./socket-handlers";

export const consultationsModule: ServerModule = {
    routers: [conversationRoutes, designRequestRoutes],
    handleSocket: handleChatSocket,
};
