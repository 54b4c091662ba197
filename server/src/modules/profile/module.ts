import type { ServerModule } from "@/server-module";

export const profileModule: ServerModule = { routers: [] };
