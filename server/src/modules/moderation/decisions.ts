import { z } from "@hono/zod-openapi";
import type { Database } from "@/database/client";
import { createTextSchema, fenSchema } from "@/http/schemas";
import { reviewDecisions } from "./tables";

export const decisionSchema = z
    .object({
        decision: z.enum(["approve", "reject"]),
        reason: createTextSchema({ min: 0, max: 500 }).optional(),
        amount: fenSchema.optional(),
    })
    .refine(({ decision, reason }) => decision === "approve" || Boolean(reason), "reason_required")
    .openapi("Decision");

export type Decision = z.infer<typeof decisionSchema>;

/** Appends to the decision log. Call it in the transaction that applies the decision. */
export async function recordDecision(database: Database, entry: typeof reviewDecisions.$inferInsert): Promise<void> {
    await database.insert(reviewDecisions).values(entry);
}
