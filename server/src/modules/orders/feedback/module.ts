import type { ServerModule } from "@/server-module";
import { sendAftercareReminders } from "./aftercare-reminders";
import { rebuildTreatmentPopularity } from "./popularity";
import { feedbackRoutes } from "./routes";

export const feedbackModule: ServerModule = {
    routers: [feedbackRoutes],
    jobs: [
        { name: "rebuild_treatment_popularity", schedule: "*/10 * * * *", run: rebuildTreatmentPopularity },
        // Hourly from 10:00 to 21:00 in Beijing. The later runs make up for a missed one.
        { name: "send_aftercare_reminders", schedule: "0 2-13 * * *", run: sendAftercareReminders },
    ],
};
