import { createRoute } from "@hono/zod-openapi";
import { createRouter, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { listRecoveryEntries } from "./recovery-entries";
import { recoveryPageSchema, recoveryQuerySchema } from "./schemas";

export const recoveryRoutes = createRouter();

recoveryRoutes.openapi(
    createRoute({
        method: "get",
        path: "/treatments/{id}/recovery-entries",
        summary: "List verified diary entries from around a day of recovery",
        ...declareAccess("optional"),
        request: { params: idParameters, query: recoveryQuerySchema },
        responses: describeJsonResponse(recoveryPageSchema),
    }),
    async (context) => {
        const { dependencies, viewer } = context.var;
        const query = {
            ...context.req.valid("query"),
            treatmentId: context.req.valid("param").id,
            viewerId: viewer?.id,
        };
        return context.json(await listRecoveryEntries(dependencies.database, query), 200);
    },
);
