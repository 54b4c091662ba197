import type { ServerModule } from "@/server-module";
import { profileRoutes } from "./routes";

export const profileModule: ServerModule = { routers: [profileRoutes] };
