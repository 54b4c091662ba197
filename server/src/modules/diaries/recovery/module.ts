import type { ServerModule } from "@/server-module";
import { recoveryRoutes } from "./routes";

export const recoveryModule: ServerModule = { routers: [recoveryRoutes] };
