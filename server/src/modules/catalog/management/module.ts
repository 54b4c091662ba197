import type { ServerModule } from "@/server-module";
import { applicationRoutes } from "./application-routes";
import { ownListingRoutes } from "./listing-routes";
import { providerProfileRoutes } from "./profile-routes";
import { teamRoutes } from "./team-routes";

export const catalogManagementModule: ServerModule = {
    routers: [applicationRoutes, providerProfileRoutes, teamRoutes, ownListingRoutes],
};
