import type { ServerModule } from "@/server-module";
import { deliverNotificationJob } from "./create-notification";
import { notificationRoutes } from "./routes";

export const notificationsModule: ServerModule = { routers: [notificationRoutes], jobs: [deliverNotificationJob] };
