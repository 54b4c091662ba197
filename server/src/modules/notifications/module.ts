import type { ServerModule } from "@/server-module";
import { deliverNotificationJob } from "./create-notification";

export const notificationsModule: ServerModule = { routers: [], jobs: [deliverNotificationJob] };
