import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { consumeRateLimit, type RateLimitPolicy } from "@/http/rate-limit";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { createComment, deleteOwnComment, listComments } from "./comments";
import { setLike } from "./likes";
import { commentInputSchema, commentSchema, likeStateSchema } from "./schemas";

/** Comments are public before any review, so this limit bounds spam. */
const COMMENT_RATE_LIMIT: RateLimitPolicy = { name: "comment", maxCount: 60, windowSeconds: 600 };

export const diaryReactionRoutes = createRouter();

diaryReactionRoutes.openapi(
    createRoute({
        method: "put",
        path: "/diaries/{id}/like",
        summary: "Like a diary",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(likeStateSchema),
    }),
    async (context) => {
        const like = { diaryId: context.req.valid("param").id, userId: getViewer(context).id };
        return context.json(await setLike(context.var.dependencies, like, true), 200);
    },
);

diaryReactionRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/diaries/{id}/like",
        summary: "Remove a like",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(likeStateSchema),
    }),
    async (context) => {
        const like = { diaryId: context.req.valid("param").id, userId: getViewer(context).id };
        return context.json(await setLike(context.var.dependencies, like, false), 200);
    },
);

diaryReactionRoutes.openapi(
    createRoute({
        method: "get",
        path: "/diaries/{id}/comments",
        summary: "List the comments on a diary, newest first",
        ...declareAccess("optional"),
        request: { params: idParameters, query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(commentSchema)),
    }),
    async (context) => {
        const { dependencies, viewer } = context.var;
        const scope = { diaryId: context.req.valid("param").id, viewerId: viewer?.id ?? null };
        return context.json(await listComments(dependencies.database, scope, context.req.valid("query")), 200);
    },
);

diaryReactionRoutes.openapi(
    createRoute({
        method: "post",
        path: "/diaries/{id}/comments",
        summary: "Comment on a diary",
        ...declareAccess("user"),
        request: { params: idParameters, body: describeJsonBody(commentInputSchema) },
        responses: describeJsonResponse(commentSchema),
    }),
    async (context) => {
        const { dependencies } = context.var;
        const scope = { diaryId: context.req.valid("param").id, authorId: getViewer(context).id };
        await consumeRateLimit(dependencies.database, COMMENT_RATE_LIMIT, scope.authorId);
        return context.json(await createComment(dependencies, scope, context.req.valid("json")), 200);
    },
);

diaryReactionRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/comments/{id}",
        summary: "Delete an own comment",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: emptyResponse,
    }),
    async (context) => {
        await deleteOwnComment(context.var.dependencies, getViewer(context).id, context.req.valid("param").id);
        return context.body(null, 204);
    },
);
