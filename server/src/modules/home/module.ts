import type { ServerModule } from "@/server-module";
import { homeRoutes } from "./routes";

export const homeModule: ServerModule = { routers: [homeRoutes] };
