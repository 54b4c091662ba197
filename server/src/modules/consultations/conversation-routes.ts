import { createRoute, z } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { idParameters, idSchema, instantInputSchema } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getOwnDoctorId } from "@/modules/catalog/staff";
import { getConversation, listConversations } from "./conversation-queries";
import { markConversationAnswered } from "./mark-answered";
import { listMessages } from "./messages";
import { openConversation } from "./open-conversation";
import { getReader } from "./reader";
import { countUnreadMessages, markConversationRead } from "./read-marks";
import { conversationSchema, inboxQuerySchema, messageQuerySchema, messageSchema } from "./schemas";

export const conversationRoutes = createRouter();

conversationRoutes.openapi(
    createRoute({
        method: "post",
        path: "/conversations",
        summary: "Open the conversation with a verified doctor",
        description: "Messages are sent with the Socket.IO event `message:send`, and arrive as `message:new`.",
        ...declareAccess("consumer"),
        request: { body: describeJsonBody(z.object({ doctorId: idSchema })) },
        responses: describeJsonResponse(conversationSchema),
    }),
    async (context) => {
        const { database, clock } = context.var.dependencies;
        const values = {
            ...context.req.valid("json"),
            userId: getViewer(context).id,
            channel: "consultation",
        } as const;
        const conversationId = await openConversation(database, values, clock.now());
        return context.json(await getConversation(database, conversationId, getReader(context)), 200);
    },
);

conversationRoutes.openapi(
    createRoute({
        method: "get",
        path: "/conversations",
        summary: "List the viewer's conversations with doctors, newest message first",
        ...declareAccess("user"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(conversationSchema)),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const reader = getReader(context);
        const scope = { list: "patient", ownerId: reader.viewerId } as const;
        return context.json(await listConversations(database, scope, reader, context.req.valid("query")), 200);
    },
);

conversationRoutes.openapi(
    createRoute({
        method: "get",
        path: "/doctor/conversations",
        summary: "List the doctor's inbox: unanswered by the longest wait, or all by the newest message",
        ...declareAccess("doctor"),
        request: { query: inboxQuerySchema },
        responses: describeJsonResponse(createPageSchema(conversationSchema)),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const reader = getReader(context);
        const query = context.req.valid("query");
        const scope = { list: query.filter, ownerId: await getOwnDoctorId(database, reader.viewerId) };
        return context.json(await listConversations(database, scope, reader, query), 200);
    },
);

conversationRoutes.openapi(
    createRoute({
        method: "get",
        path: "/me/unread-messages",
        summary: "Count unread messages, up to 100",
        ...declareAccess("user"),
        responses: describeJsonResponse(z.object({ count: z.int() })),
    }),
    async (context) => {
        const count = await countUnreadMessages(context.var.dependencies.database, getViewer(context));
        return context.json({ count }, 200);
    },
);

conversationRoutes.openapi(
    createRoute({
        method: "get",
        path: "/conversations/{id}",
        summary: "Get a conversation",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(conversationSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        return context.json(await getConversation(database, context.req.valid("param").id, getReader(context)), 200);
    },
);

conversationRoutes.openapi(
    createRoute({
        method: "get",
        path: "/conversations/{id}/messages",
        summary: "List a conversation's messages",
        ...declareAccess("user"),
        request: { params: idParameters, query: messageQuerySchema },
        responses: describeJsonResponse(createPageSchema(messageSchema)),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const scope = { conversationId: context.req.valid("param").id, viewerId: getViewer(context).id };
        return context.json(await listMessages(database, scope, context.req.valid("query")), 200);
    },
);

conversationRoutes.openapi(
    createRoute({
        method: "put",
        path: "/conversations/{id}/read-mark",
        summary: "Mark the messages up to sentAt as read",
        ...declareAccess("user"),
        request: { params: idParameters, body: describeJsonBody(z.object({ sentAt: instantInputSchema })) },
        responses: emptyResponse,
    }),
    async (context) => {
        await markConversationRead(context.var.dependencies, {
            conversationId: context.req.valid("param").id,
            viewerId: getViewer(context).id,
            sentAt: context.req.valid("json").sentAt,
        });
        return context.body(null, 204);
    },
);

conversationRoutes.openapi(
    createRoute({
        method: "put",
        path: "/doctor/conversations/{id}/answered-mark",
        summary: "Remove a conversation from the unanswered list without a reply",
        ...declareAccess("doctor"),
        request: { params: idParameters, body: describeJsonBody(z.object({ lastMessageAt: instantInputSchema })) },
        responses: emptyResponse,
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        await markConversationAnswered(database, {
            conversationId: context.req.valid("param").id,
            doctorId: await getOwnDoctorId(database, getViewer(context).id),
            lastMessageAt: context.req.valid("json").lastMessageAt,
        });
        return context.body(null, 204);
    },
);
