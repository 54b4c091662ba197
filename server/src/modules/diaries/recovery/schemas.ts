import { z } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { idSchema, instantSchema } from "@/http/schemas";
import { publicUserSchema } from "@/modules/accounts/schemas";

export const recoveryQuerySchema = pageQuerySchema.extend({
    dayNumber: z.coerce
        .number()
        .int()
        .min(0)
        .max(3650)
        .openapi({ type: "integer", description: "Days since the treatment; 0 is before it" }),
});

export type RecoveryQuery = z.infer<typeof recoveryQuerySchema>;

const recoveryEntrySchema = z
    .object({
        id: idSchema,
        diaryId: idSchema,
        dayNumber: z.int(),
        title: z.string(),
        text: z.string(),
        photoKeys: z.array(idSchema),
        author: publicUserSchema,
        createdAt: instantSchema,
    })
    .openapi("RecoveryEntry");

export const recoveryPageSchema = createPageSchema(recoveryEntrySchema)
    .extend({
        fromDayNumber: z.int(),
        toDayNumber: z.int(),
        diaryCount: z.int().openapi({ description: "Verified diaries that reach the requested day" }),
        isDiaryCountCapped: z.boolean().openapi({ description: "More diaries than diaryCount reach the day" }),
    })
    .openapi("RecoveryPage");

export type RecoveryPage = z.infer<typeof recoveryPageSchema>;
