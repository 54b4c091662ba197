import { z } from "@hono/zod-openapi";
import { pageQuerySchema } from "@/http/pagination";
import {
    cityCodeSchema,
    createTextSchema,
    fenSchema,
    idSchema,
    instantInputSchema,
    instantSchema,
} from "@/http/schemas";
import { publicUserSchema } from "@/modules/accounts/schemas";
import { CATEGORIES } from "@/modules/catalog/tables";
import { CHANNELS, DESIGN_REQUEST_STATES } from "./tables";

export const messageSchema = z
    .object({
        id: idSchema,
        conversationId: idSchema,
        senderId: idSchema,
        clientMessageId: z.string().nullable(),
        text: z.string(),
        photoKey: idSchema.nullable(),
        treatmentId: idSchema.nullable(),
        designRequestId: idSchema.nullable(),
        removed: z.boolean().openapi({ description: "A reviewer erased the content" }),
        sentAt: instantSchema,
    })
    .openapi("Message");

export type Message = z.infer<typeof messageSchema>;

/** Payload of the `message:send` event. */
export const messageInputSchema = z
    .object({
        conversationId: idSchema,
        text: createTextSchema({ min: 0, max: 2000 }).default(""),
        photoKey: idSchema.nullish(),
        treatmentId: idSchema.nullish(),
        clientMessageId: createTextSchema({ max: 128 }).nullish(),
    })
    .refine(({ text, photoKey, treatmentId }) => Boolean(text || photoKey || treatmentId), "message_empty");

export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
    since: instantInputSchema.optional().openapi({ description: "Only messages with a later sentAt" }),
    order: z.enum(["oldest_first", "newest_first"]).default("oldest_first"),
});

export type MessageQuery = z.infer<typeof messageQuerySchema>;

const consultingDoctorSchema = z
    .object({
        id: idSchema,
        userId: idSchema.nullable(),
        name: z.string(),
        photoKey: idSchema.nullable(),
        clinicName: z.string().nullable(),
        verified: z.boolean(),
    })
    .openapi("ConsultingDoctor");

export type ConsultingDoctor = z.infer<typeof consultingDoctorSchema>;

export const conversationSchema = z
    .object({
        id: idSchema,
        userId: idSchema,
        doctorId: idSchema,
        channel: z.enum(CHANNELS),
        status: z.enum(["open", "blocked_by_viewer", "blocked_by_counterpart", "doctor_unavailable"]),
        patient: publicUserSchema,
        doctor: consultingDoctorSchema,
        lastMessage: z.union([messageSchema, z.null()]),
        lastMessageAt: instantSchema.nullable(),
        unansweredSince: instantSchema.nullable(),
        unreadCount: z.int().openapi({ description: "Capped at 100" }),
        counterpartReadAt: instantSchema,
    })
    .openapi("Conversation");

export type Conversation = z.infer<typeof conversationSchema>;

export const inboxQuerySchema = pageQuerySchema.extend({
    filter: z.enum(["unanswered", "all"]).default("unanswered"),
});

export const designRequestSchema = z
    .object({
        id: idSchema,
        userId: idSchema,
        doctorId: idSchema,
        conversationId: idSchema,
        goals: z.string(),
        budget: fenSchema,
        areas: z.array(z.enum(CATEGORIES)),
        faceAnalysisId: idSchema.nullable(),
        state: z.enum(DESIGN_REQUEST_STATES),
        patient: publicUserSchema,
        doctor: consultingDoctorSchema,
        createdAt: instantSchema,
    })
    .openapi("DesignRequest");

export type DesignRequest = z.infer<typeof designRequestSchema>;

export const designRequestInputSchema = z
    .object({
        goals: createTextSchema({ max: 1000 }),
        budget: fenSchema,
        areas: z.array(z.enum(CATEGORIES)).min(1).max(CATEGORIES.length),
        doctorId: idSchema.optional().openapi({ description: "Without it, the least busy matching doctor is chosen" }),
        cityCode: cityCodeSchema.optional().openapi({ description: "Defaults to the account's city" }),
        faceAnalysisId: idSchema.optional().openapi({ description: "A saved analysis to share with the doctor" }),
    })
    .openapi("DesignRequestInput");

export type DesignRequestInput = z.infer<typeof designRequestInputSchema>;
