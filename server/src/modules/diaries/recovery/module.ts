import type { ServerModule } from "@/server-module";

export const recoveryModule: ServerModule = { routers: [] };
