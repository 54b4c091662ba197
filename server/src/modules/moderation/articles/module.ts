import type { ServerModule } from "@/server-module";
import { articleEditingRoutes } from "./routes";

export const articleEditingModule: ServerModule = { routers: [articleEditingRoutes] };
