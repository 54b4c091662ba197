import type { ServerModule } from "@/server-module";
import { favouriteRoutes } from "./routes";

export const favouritesModule: ServerModule = { routers: [favouriteRoutes] };
