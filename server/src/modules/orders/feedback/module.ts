import type { ServerModule } from "@/server-module";

export const feedbackModule: ServerModule = { routers: [] };
