import type { ServerModule } from "@/server-module";
import { diaryAuthoringRoutes } from "./authoring-routes";
import { diaryReactionRoutes } from "./reaction-routes";
import { diaryReadingRoutes } from "./reading-routes";
import { indexDiariesJob } from "./search-index";

export const diariesModule: ServerModule = {
    routers: [diaryReadingRoutes, diaryAuthoringRoutes, diaryReactionRoutes],
    jobs: [indexDiariesJob],
};
