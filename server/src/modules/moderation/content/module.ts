import type { ServerModule } from "@/server-module";

export const contentModerationModule: ServerModule = { routers: [] };
