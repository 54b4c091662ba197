import { z } from "@hono/zod-openapi";
import { createTextSchema, idSchema, instantSchema } from "@/http/schemas";
import { publicUserSchema } from "@/modules/accounts/schemas";
import { decisionSchema } from "../decisions";
import { REPORT_REASONS, REPORT_STATES, REPORT_TARGET_TYPES } from "./tables";

export const diaryDecisionSchema = decisionSchema
    .safeExtend({
        revision: z.int().optional().openapi({ description: "The revision that was read; any other answers 409" }),
    })
    .openapi("DiaryDecision");

export type DiaryDecision = z.infer<typeof diaryDecisionSchema>;

export const reportInputSchema = z
    .object({
        targetType: z.enum(REPORT_TARGET_TYPES),
        targetId: idSchema,
        reason: z.enum(REPORT_REASONS),
        description: createTextSchema({ min: 0, max: 500 }).default(""),
    })
    .openapi("ReportInput");

export type ReportInput = z.infer<typeof reportInputSchema>;

const reportedContentSchema = z.object({
    diaryId: idSchema.nullable().openapi({ description: "The reported diary, or the diary of a reported comment" }),
    text: z.string(),
    photoKeys: z.array(idSchema),
});

export type ReportedContent = z.infer<typeof reportedContentSchema>;

export const reportSchema = z
    .object({
        id: idSchema,
        targetType: z.enum(REPORT_TARGET_TYPES),
        targetId: idSchema,
        targetAuthor: publicUserSchema,
        reason: z.enum(REPORT_REASONS),
        description: z.string(),
        state: z.enum(REPORT_STATES),
        content: reportedContentSchema.nullable().openapi({ description: "Null once the content is gone" }),
        createdAt: instantSchema,
    })
    .openapi("Report");

export type Report = z.infer<typeof reportSchema>;

export const reportDecisionSchema = z
    .object({ decision: z.enum(["remove", "dismiss"]), reason: createTextSchema({ min: 0, max: 500 }).optional() })
    .refine(({ decision, reason }) => decision === "dismiss" || Boolean(reason), "reason_required")
    .openapi("ReportDecision");

export type ReportDecision = z.infer<typeof reportDecisionSchema>;
