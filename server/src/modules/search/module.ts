import type { ServerModule } from "@/server-module";
import { historyRoutes } from "./history-routes";

export const searchModule: ServerModule = { routers: [historyRoutes] };
