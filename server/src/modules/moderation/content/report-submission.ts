import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { getReadableMessage, setMessageReviewerAccess } from "@/modules/consultations/reported-messages";
import { diaries, diaryComments } from "@/modules/diaries/tables";
import { isDiaryPublished } from "@/modules/diaries/visibility";
import type { ReportInput } from "./schemas";
import { reports } from "./tables";

/** Returns the author of the target, or throws the 404 error if `reporterId` cannot read the target. */
async function getTargetAuthorId(
    database: Database,
    reporterId: string,
    { targetType, targetId }: ReportInput,
): Promise<string> {
    switch (targetType) {
        case "diary": {
            const rows = await database
                .select({ authorId: diaries.authorId })
                .from(diaries)
                .where(and(eq(diaries.id, targetId), isDiaryPublished));
            return requireRow(rows).authorId;
        }
        case "comment": {
            const rows = await database.select().from(diaryComments).where(eq(diaryComments.id, targetId));
            return requireRow(rows).authorId;
        }
        case "message":
            return (await getReadableMessage(database, targetId, reporterId)).senderId;
    }
}

/** Opens a report. A second report of the same target by the same user, while the first is open, is ignored. */
export function createReport(
    { database, clock }: Pick<Dependencies, "database" | "clock">,
    reporterId: string,
    input: ReportInput,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const targetAuthorId = await getTargetAuthorId(transaction, reporterId, input);
        if (targetAuthorId === reporterId) throw new ApiError("cannot_report_own_content");
        await transaction
            .insert(reports)
            .values({ ...input, reporterId, targetAuthorId, createdAt: clock.now() })
            .onConflictDoNothing();
        if (input.targetType === "message") await setMessageReviewerAccess(transaction, input.targetId, true);
    });
}
