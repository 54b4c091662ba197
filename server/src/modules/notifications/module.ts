import type { ServerModule } from "@/server-module";
import { deliverNotificationJob } from "./deliver-notification";
import { notificationRoutes } from "./routes";

export const notificationsModule: ServerModule = { routers: [notificationRoutes], jobs: [deliverNotificationJob] };
