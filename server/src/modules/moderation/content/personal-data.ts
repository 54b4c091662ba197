import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { setMessageReviewerAccess } from "@/modules/consultations/reported-messages";
import { reports } from "./tables";

/** Returns the reports that `userId` filed.  */
export async function exportReportData(database: Database, userId: string): Promise<{ reports: object[] }> {
    const { targetType, targetId, reason, description, state, createdAt } = reports;
    return {
        reports: await database
            .select({ targetType, targetId, reason, description, state, createdAt })
            .from(reports)
            .where(eq(reports.reporterId, userId)),
    };
}

/** Ends the access that the user's open reports gave reviewers. The reports themselves cascade from the user row. */
export async function deleteReportData(transaction: Database, userId: string): Promise<void> {
    const messageReports = await transaction
        .select()
        .from(reports)
        .where(and(eq(reports.reporterId, userId), eq(reports.targetType, "message"), eq(reports.state, "open")));
    for (const { targetId } of messageReports) await setMessageReviewerAccess(transaction, targetId, false);
}
