import type { ServerModule } from "@/server-module";
import { cityRoutes } from "./city-routes";
import { clinicRoutes } from "./clinic-routes";
import { doctorRoutes } from "./doctor-routes";
import { listingRoutes } from "./listing-routes";
import { treatmentRoutes } from "./treatment-routes";

export const catalogModule: ServerModule = {
    routers: [cityRoutes, treatmentRoutes, clinicRoutes, doctorRoutes, listingRoutes],
};
