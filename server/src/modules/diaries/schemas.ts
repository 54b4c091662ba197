import { z } from "@hono/zod-openapi";
import { pageQuerySchema } from "@/http/pagination";
import {
    booleanQuerySchema,
    cityCodeSchema,
    createPhotoKeysSchema,
    createTextSchema,
    fenSchema,
    idSchema,
    instantSchema,
} from "@/http/schemas";
import { publicUserSchema } from "@/modules/accounts/schemas";
import { CATEGORIES } from "@/modules/catalog/tables";
import { DIARY_STATUSES, ENTRY_STATUSES } from "./tables";

export const MAX_ENTRY_COUNT = 60;

const providerSchema = z
    .object({ id: idSchema, name: z.string(), isListed: z.boolean() })
    .openapi("DiaryProvider", { description: "`isListed` is false after the provider lost verification" });

export const diarySummarySchema = z
    .object({
        id: idSchema,
        authorId: idSchema,
        author: publicUserSchema,
        treatmentId: idSchema,
        treatment: z.object({
            id: idSchema,
            name: z.string(),
            category: z.enum(CATEGORIES),
            photoKey: idSchema.nullable(),
        }),
        clinicId: idSchema.nullable(),
        clinic: z.union([providerSchema, z.null()]),
        doctorId: idSchema.nullable(),
        verified: z.boolean(),
        isCase: z.boolean(),
        status: z.enum(DIARY_STATUSES),
        title: z.string(),
        entryCount: z.int(),
        lastDayNumber: z.int(),
        coverPhotoKey: idSchema.nullable(),
        coverDayNumber: z.int().nullable(),
        coverAspectRatio: z.number().nullable().openapi({ description: "Width divided by height" }),
        beforePhotoKey: idSchema.nullable(),
        likeCount: z.int(),
        commentCount: z.int(),
        publishedAt: instantSchema.nullable(),
        createdAt: instantSchema,
    })
    .openapi("DiarySummary");

export type DiarySummary = z.infer<typeof diarySummarySchema>;

const diaryEntrySchema = z
    .object({
        id: idSchema,
        diaryId: idSchema,
        dayNumber: z.int(),
        title: z.string(),
        text: z.string(),
        photoKeys: z.array(idSchema),
        status: z.enum(ENTRY_STATUSES),
        rejectionReason: z.string().nullable(),
        createdAt: instantSchema,
    })
    .openapi("DiaryEntry");

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export const diarySchema = z
    .object({
        ...diarySummarySchema.shape,
        doctor: z.union([providerSchema, z.null()]),
        orderId: idSchema.nullable().openapi({ description: "Null for everyone but the author and reviewers" }),
        order: z.object({ title: z.string(), amount: fenSchema }).nullable(),
        isLiked: z.boolean(),
        entries: z.array(diaryEntrySchema).openapi({
            description: "The latest submitted versions for the author and reviewers, else the approved versions",
        }),
    })
    .openapi("Diary");

export type Diary = z.infer<typeof diarySchema>;

export const diaryReviewSchema = z
    .object({
        ...diarySchema.shape,
        revision: z.int(),
        submittedAt: instantSchema.nullable().openapi({ description: "Null while no entry is pending" }),
        publishedEntries: z.array(diaryEntrySchema),
    })
    .openapi("DiaryReview");

export type DiaryReview = z.infer<typeof diaryReviewSchema>;

export const diaryFeedQuerySchema = pageQuerySchema.extend({
    verified: booleanQuerySchema.optional(),
    isCase: booleanQuerySchema.optional(),
    category: z.enum(CATEGORIES).optional(),
    treatmentId: idSchema.optional(),
    clinicId: idSchema.optional(),
    doctorId: idSchema.optional(),
    cityCode: cityCodeSchema.optional(),
});

export type DiaryFeedQuery = z.infer<typeof diaryFeedQuerySchema>;

const entryInputSchema = z
    .object({
        id: idSchema.optional().openapi({ description: "Chosen by the client; an existing id replaces that entry" }),
        dayNumber: z.int().min(0).max(3650).openapi({ description: "Days since the treatment; 0 is before it" }),
        title: createTextSchema({ min: 0, max: 60 }).default(""),
        text: createTextSchema({ min: 0, max: 5000 }),
        photoKeys: createPhotoKeysSchema(9).default([]),
    })
    .openapi("DiaryEntryInput");

export type EntryInput = z.infer<typeof entryInputSchema>;

export const entryChangesSchema = z
    .object({ entries: z.array(entryInputSchema).min(1, "diary_text_too_short").max(MAX_ENTRY_COUNT) })
    .openapi("DiaryEntryChanges");

export const diaryInputSchema = z
    .object({ orderId: idSchema.nullish(), treatmentId: idSchema.nullish(), ...entryChangesSchema.shape })
    .openapi("DiaryInput");

export type DiaryInput = z.infer<typeof diaryInputSchema>;

export const eligibleOrderSchema = z
    .object({
        id: idSchema,
        title: z.string(),
        treatmentId: idSchema,
        treatmentPhotoKey: idSchema.nullable(),
        clinicName: z.string(),
        redeemedAt: instantSchema,
    })
    .openapi("DiaryEligibleOrder");

export type EligibleOrder = z.infer<typeof eligibleOrderSchema>;

export const likeStateSchema = z.object({ isLiked: z.boolean(), likeCount: z.int() }).openapi("DiaryLikeState");

export type LikeState = z.infer<typeof likeStateSchema>;

export const commentInputSchema = z
    .object({
        id: idSchema.optional().openapi({ description: "Chosen by the client; a retry with it stores one comment" }),
        text: createTextSchema({ max: 500 }),
    })
    .openapi("CommentInput");

export type CommentInput = z.infer<typeof commentInputSchema>;

export const commentSchema = z
    .object({
        id: idSchema,
        diaryId: idSchema,
        authorId: idSchema,
        author: publicUserSchema,
        text: z.string(),
        createdAt: instantSchema,
    })
    .openapi("Comment");

export type Comment = z.infer<typeof commentSchema>;
