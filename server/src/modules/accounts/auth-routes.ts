import { createRoute, z } from "@hono/zod-openapi";
import { getClientAddress } from "@/http/client-address";
import { consumeRateLimit, type RateLimitPolicy } from "@/http/rate-limit";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { normalizeCode } from "@/utils/typed-input";
import { declareAccess, getViewer } from "./access";
import { phoneSchema } from "./phone";
import { sessionSchema } from "./schemas";
import { createSession, endSession } from "./sessions";
import { consumeSignInCode, sendSignInCode } from "./sign-in-codes";
import { toUser, upsertUser } from "./users";

const CODES_PER_ADDRESS: RateLimitPolicy = { name: "sign_in_codes", maxCount: 60, windowSeconds: 3600 };

const codeSchema = z.string().max(20).transform(normalizeCode);

export const authRoutes = createRouter();

authRoutes.openapi(
    createRoute({
        method: "post",
        path: "/auth/codes",
        summary: "Send a sign-in code by SMS",
        ...declareAccess("public"),
        request: { body: describeJsonBody(z.object({ phone: phoneSchema })) },
        responses: emptyResponse,
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        await consumeRateLimit(dependencies.database, CODES_PER_ADDRESS, getClientAddress(context));
        await sendSignInCode(dependencies, context.req.valid("json").phone, locale);
        return context.body(null, 204);
    },
);

authRoutes.openapi(
    createRoute({
        method: "post",
        path: "/auth/sessions",
        summary: "Exchange a sign-in code for a session",
        ...declareAccess("public"),
        request: { body: describeJsonBody(z.object({ phone: phoneSchema, code: codeSchema })) },
        responses: describeJsonResponse(sessionSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const { phone, code } = context.req.valid("json");
        await consumeSignInCode(dependencies, phone, code);
        const user = await upsertUser(dependencies, phone, locale);
        return context.json({ token: await createSession(dependencies, user.id), user: toUser(user) }, 200);
    },
);

authRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/auth/sessions/current",
        summary: "Sign out",
        ...declareAccess("user"),
        responses: emptyResponse,
    }),
    async (context) => {
        await endSession(context.var.dependencies, getViewer(context).sessionId);
        return context.body(null, 204);
    },
);
