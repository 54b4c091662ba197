import type { ServerModule } from "@/server-module";

export const consultationsModule: ServerModule = { routers: [] };
