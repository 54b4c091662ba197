import { z } from "@hono/zod-openapi";
import { createTextSchema, idSchema, instantSchema } from "@/http/schemas";

export const queryTextSchema = createTextSchema({ max: 100 });

export const searchHistoryEntrySchema = z
    .object({ id: idSchema, userId: idSchema, query: z.string(), at: instantSchema })
    .openapi("SearchHistoryEntry");
