import type { ServerModule } from "@/server-module";

export const homeModule: ServerModule = { routers: [] };
