import { z } from "@hono/zod-openapi";
import { cityCodeSchema } from "@/http/schemas";
import { clinicSummarySchema, treatmentSummarySchema } from "@/modules/catalog/schemas";
import { diarySummarySchema } from "@/modules/diaries/schemas";

export const homeQuerySchema = z.object({ cityCode: cityCodeSchema });

export const homeSchema = z
    .object({
        popularTreatments: z.array(treatmentSummarySchema),
        curatedClinics: z.array(clinicSummarySchema),
        cases: z.array(diarySummarySchema),
        diaries: z.array(diarySummarySchema),
    })
    .openapi("Home");

export type Home = z.infer<typeof homeSchema>;
