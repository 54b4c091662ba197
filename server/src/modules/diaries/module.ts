import type { ServerModule } from "@/server-module";
import { diaryAuthoringRoutes } from "./authoring-routes";
import { diaryReactionRoutes } from "./reaction-routes";
import { diaryReadingRoutes } from "./reading-routes";

export const diariesModule: ServerModule = { routers: [diaryReadingRoutes, diaryAuthoringRoutes, diaryReactionRoutes] };
