import type { ServerModule } from "@/server-module";

export const catalogManagementModule: ServerModule = { routers: [] };
