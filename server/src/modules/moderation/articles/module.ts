import type { ServerModule } from "@/server-module";

export const articleEditingModule: ServerModule = { routers: [] };
