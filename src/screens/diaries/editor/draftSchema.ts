import { z } from "zod";
import { i18n } from "@/locales/i18n";
import type { DraftPhoto, DraftSubject, DraftValues } from "@/types/diaryDraft";
import { dayNumberSchema, isLongEntry, MIN_TEXT_LENGTH } from "@/utils/diaryDraft";
import { createTextSchema } from "@/utils/formSchemas";

export const MAX_TEXT_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 9;

const entrySchema = z
    .object({
        id: z.string(),
        dayNumber: dayNumberSchema.transform(String),
        title: createTextSchema({ min: 0, max: 60 }),
        text: createTextSchema({ min: 0, max: MAX_TEXT_LENGTH }),
        photos: z.array(z.custom<DraftPhoto>()),
    })
    .refine(({ text, photos }) => text !== "" || photos.length > 0, {
        path: ["text"],
        error: () => i18n.t("diaries:editor.entryEmpty"),
    });

export function createDraftSchema(requiresLongEntry: boolean): z.ZodType<DraftValues, DraftValues> {
    return z.object({
        subject: z.custom<DraftSubject>().refine(({ treatmentId }) => treatmentId !== "", {
            error: () => i18n.t("diaries:editor.subjectRequired"),
        }),
        entries: z.array(entrySchema).refine((entries) => !requiresLongEntry || entries.some(isLongEntry), {
            path: [0, "text"],
            error: () => i18n.t("diaries:editor.textTooShort", { min: MIN_TEXT_LENGTH }),
        }),
    });
}
