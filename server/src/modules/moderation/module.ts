import type { ServerModule } from "@/server-module";
import { claimReviewRoutes } from "./claims/routes";
import { membershipRoutes } from "./providers/membership-routes";
import { providerReviewRoutes } from "./providers/routes";
import { reviewOverviewRoutes } from "./routes";
import { failedTransferRoutes } from "./transfers/routes";
import { treatmentEditingRoutes } from "./treatments/routes";

export const moderationModule: ServerModule = {
    routers: [
        reviewOverviewRoutes,
        providerReviewRoutes,
        membershipRoutes,
        claimReviewRoutes,
        failedTransferRoutes,
        treatmentEditingRoutes,
    ],
};
