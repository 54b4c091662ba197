import type { ServerModule } from "@/server-module";

export const catalogModule: ServerModule = { routers: [] };
