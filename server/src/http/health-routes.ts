import { createRoute, z } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import { createRouter, describeJsonResponse } from "./router";

export const healthRoutes = createRouter();

healthRoutes.openapi(
    createRoute({
        method: "get",
        path: "/health",
        summary: "Check that the database answers",
        "x-access": "public",
        responses: describeJsonResponse(z.object({ status: z.literal("ok") })),
    }),
    async (context) => {
        await context.var.dependencies.database.execute(sql`select 1`);
        return context.json({ status: "ok" as const }, 200);
    },
);
