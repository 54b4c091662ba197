import type { ServerModule } from "@/server-module";
import { claimRoutes } from "./routes";

export const claimsModule: ServerModule = { routers: [claimRoutes] };
