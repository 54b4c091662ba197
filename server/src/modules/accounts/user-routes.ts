import { createRoute } from "@hono/zod-openapi";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { declareAccess, getViewer } from "./access";
import { userChangesSchema, userSchema } from "./schemas";
import { getUser, toUser, updateUser } from "./users";

export const userRoutes = createRouter();

userRoutes.openapi(
    createRoute({
        method: "get",
        path: "/me",
        summary: "Get the signed-in account",
        ...declareAccess("user"),
        responses: describeJsonResponse(userSchema),
    }),
    async (context) => {
        const user = await getUser(context.var.dependencies.database, getViewer(context).id);
        return context.json(toUser(user), 200);
    },
);

userRoutes.openapi(
    createRoute({
        method: "patch",
        path: "/me",
        summary: "Edit the signed-in account",
        ...declareAccess("user"),
        request: { body: describeJsonBody(userChangesSchema) },
        responses: describeJsonResponse(userSchema),
    }),
    async (context) => {
        const user = await updateUser(context.var.dependencies, getViewer(context).id, context.req.valid("json"));
        return context.json(toUser(user), 200);
    },
);
