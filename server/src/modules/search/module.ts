import type { ServerModule } from "@/server-module";
import { historyRoutes } from "./history-routes";
import { searchRoutes } from "./search-routes";

export const searchModule: ServerModule = { routers: [searchRoutes, historyRoutes] };
