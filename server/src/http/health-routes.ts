import { createRoute, z } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import { hasPendingMigrations } from "@/database/migrate";
import { ApiError } from "./api-error";
import { createRouter, describeJsonResponse } from "./router";

const statusResponse = describeJsonResponse(z.object({ status: z.literal("ok") }));

export const healthRoutes = createRouter();

healthRoutes.openapi(
    createRoute({
        method: "get",
        path: "/health",
        summary: "Check that the database answers",
        "x-access": "public",
        responses: statusResponse,
    }),
    async (context) => {
        await context.var.dependencies.database.execute(sql`select 1`);
        return context.json({ status: "ok" as const }, 200);
    },
);

healthRoutes.openapi(
    createRoute({
        method: "get",
        path: "/ready",
        summary: "Check that the database has every migration of this build",
        "x-access": "public",
        responses: statusResponse,
    }),
    async (context) => {
        if (await hasPendingMigrations(context.var.dependencies.database)) throw new ApiError("not_ready");
        return context.json({ status: "ok" as const }, 200);
    },
);
