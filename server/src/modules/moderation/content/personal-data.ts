import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { reports } from "./tables";

/** Returns the reports that `userId` filed. Deleting the user row deletes reports by and about the user. */
export async function exportReportData(database: Database, userId: string): Promise<{ reports: object[] }> {
    const { targetType, targetId, reason, description, state, createdAt } = reports;
    return {
        reports: await database
            .select({ targetType, targetId, reason, description, state, createdAt })
            .from(reports)
            .where(eq(reports.reporterId, userId)),
    };
}
