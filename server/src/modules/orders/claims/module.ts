import type { ServerModule } from "@/server-module";

export const claimsModule: ServerModule = { routers: [] };
