import type { ServerModule } from "@/server-module";

export const orderConsoleModule: ServerModule = { routers: [] };
