import type { ServerModule } from "@/server-module";

export const ordersModule: ServerModule = { routers: [] };
