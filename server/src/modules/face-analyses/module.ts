import type { ServerModule } from "@/server-module";
import { analysisRoutes } from "./analysis-routes";
import { consentRoutes } from "./consent-routes";
import { purgeUnsavedAnalyses } from "./retention";

export const faceAnalysesModule: ServerModule = {
    routers: [analysisRoutes, consentRoutes],
    jobs: [{ name: "purge_unsaved_analyses", schedule: "*/5 * * * *", run: purgeUnsavedAnalyses }],
};
