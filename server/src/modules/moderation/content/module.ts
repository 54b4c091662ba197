import type { ServerModule } from "@/server-module";
import { diaryReviewRoutes } from "./diary-routes";
import { reportRoutes } from "./report-routes";

export const contentModerationModule: ServerModule = { routers: [diaryReviewRoutes, reportRoutes] };
