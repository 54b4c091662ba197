import type { ServerModule } from "@/server-module";

export const diariesModule: ServerModule = { routers: [] };
