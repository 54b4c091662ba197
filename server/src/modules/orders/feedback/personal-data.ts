import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { orders } from "../tables";
import { orderFeedback } from "./tables";

type ExportedAnswer = Pick<
    typeof orderFeedback.$inferSelect,
    "orderId" | "rating" | "finalPrice" | "doctorMatched" | "updatedAt"
>;

/** Answers hold only numbers and stay with their anonymized orders, so account deletion needs no step here. */
export async function exportFeedbackData(database: Database, userId: string): Promise<{ feedback: ExportedAnswer[] }> {
    const { orderId, rating, finalPrice, doctorMatched, updatedAt } = orderFeedback;
    const feedback = await database
        .select({ orderId, rating, finalPrice, doctorMatched, updatedAt })
        .from(orderFeedback)
        .innerJoin(orders, eq(orders.id, orderId))
        .where(eq(orders.userId, userId));
    return { feedback };
}
