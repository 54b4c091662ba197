import type { ServerModule } from "@/server-module";
import { actionRoutes } from "./action-routes";
import { scheduleRoutes } from "./schedule-routes";
import { statementRoutes } from "./statement-routes";

export const orderConsoleModule: ServerModule = { routers: [scheduleRoutes, actionRoutes, statementRoutes] };
