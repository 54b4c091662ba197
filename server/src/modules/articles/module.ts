import type { ServerModule } from "@/server-module";
import { articleRoutes } from "./routes";

export const articlesModule: ServerModule = { routers: [articleRoutes] };
