import type { Context, MiddlewareHandler } from "hono";
import { ApiError } from "@/http/api-error";
import type { AppEnvironment, Role, Viewer } from "@/http/router";
import { findViewer, isTokenOfDeletedAccount } from "./sessions";

/**
 * `public` ignores the token. `optional` serves guests and identifies a signed-in user.
 * `user` admits any signed-in user. A role admits that role only.
 */
export type AccessRule = "public" | "optional" | "user" | Role;

interface AccessDeclaration {
    "x-access": AccessRule;
    security: Record<string, string[]>[];
    middleware: MiddlewareHandler<AppEnvironment>[];
}

function createAccessCheck(rule: AccessRule): MiddlewareHandler<AppEnvironment> {
    return async (context, next) => {
        const token = context.req.header("authorization")?.replace(/^Bearer\s+/i, "");
        if (!token && rule === "optional") return next();
        if (!token) throw new ApiError("unauthorized");
        const { dependencies } = context.var;
        const viewer = await findViewer(dependencies, token);
        if (!viewer)
            throw new ApiError(
                (await isTokenOfDeletedAccount(dependencies, token)) ? "account_deleted" : "unauthorized",
            );
        if (rule !== "optional" && rule !== "user" && viewer.role !== rule) throw new ApiError("forbidden");
        context.set("viewer", viewer);
        return next();
    };
}

/** Spread into `createRoute`: declares `rule` in the OpenAPI file and enforces it before input validation. */
export function declareAccess(rule: AccessRule): AccessDeclaration {
    if (rule === "public") return { "x-access": rule, security: [], middleware: [] };
    const security: AccessDeclaration["security"] = rule === "optional" ? [{}, { session: [] }] : [{ session: [] }];
    return { "x-access": rule, security, middleware: [createAccessCheck(rule)] };
}

/** Returns the signed-in user of a route whose access rule requires one. */
export function getViewer(context: { var: Pick<Context<AppEnvironment>["var"], "viewer"> }): Viewer {
    const { viewer } = context.var;
    if (!viewer) throw new ApiError("unauthorized");
    return viewer;
}
