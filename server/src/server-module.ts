import type { Dependencies } from "@/dependencies";
import type { Router } from "@/http/router";
import type { UserSocket } from "@/http/socket-server";
import type { Job } from "@/jobs/job";

/** What a module contributes to the running server. */
export interface ServerModule {
    routers: Router[];
    jobs?: Job[];
    handleSocket?: (dependencies: Dependencies, socket: UserSocket) => void;
}
