import type { ServerModule } from "@/server-module";

export const articlesModule: ServerModule = { routers: [] };
