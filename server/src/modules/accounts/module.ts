import type { ServerModule } from "@/server-module";
import { authRoutes } from "./auth-routes";
import { blockRoutes } from "./block-routes";
import { endExpiredSessions, purgeDeletedAccountTokens } from "./sessions";
import { purgeSignInCodes } from "./sign-in-codes";
import { userRoutes } from "./user-routes";

export const accountsModule: ServerModule = {
    routers: [authRoutes, userRoutes, blockRoutes],
    jobs: [
        { name: "end_expired_sessions", schedule: "* * * * *", run: endExpiredSessions },
        { name: "purge_deleted_account_tokens", schedule: "27 19 * * *", run: purgeDeletedAccountTokens },
        { name: "purge_sign_in_codes", schedule: "7 * * * *", run: purgeSignInCodes },
    ],
};
