import type { ServerModule } from "@/server-module";

export const faceAnalysesModule: ServerModule = { routers: [] };
