import { and, eq } from "drizzle-orm";
import type { Transaction } from "@/database/client";
import { requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { removeMessage, setMessageReviewerAccess } from "@/modules/consultations/reported-messages";
import { removeComment } from "@/modules/diaries/comments";
import { lockDiary } from "@/modules/diaries/publication";
import { hideDiary } from "@/modules/diaries/review";
import { diaries } from "@/modules/diaries/tables";
import { createNotification } from "@/modules/notifications/create-notification";
import { recordDecision } from "../decisions";
import type { ReportDecision } from "./schemas";
import { reports, type ReportRow } from "./tables";

async function removeTarget(transaction: Transaction, report: ReportRow, reason: string, now: Date): Promise<void> {
    const { targetId } = report;
    const notification = { userId: report.targetAuthorId, parameters: { reason } };
    switch (report.targetType) {
        case "diary": {
            const isDeleted = (await transaction.$count(diaries, eq(diaries.id, targetId))) === 0;
            if (isDeleted) return;
            await hideDiary(transaction, await lockDiary(transaction, targetId), reason, now);
            const link = { type: "diary" as const, id: targetId };
            return createNotification(transaction, { ...notification, kind: "diary_hidden", link }, now);
        }
        case "comment":
            await removeComment(transaction, targetId);
            return createNotification(transaction, { ...notification, kind: "comment_removed" }, now);
        case "message":
            await removeMessage(transaction, targetId, now);
            return createNotification(transaction, { ...notification, kind: "message_removed" }, now);
    }
}

/** Removes or keeps the reported content. The decision closes every open report of the same target. */
export function decideReport(
    { database, clock }: Dependencies,
    reviewerId: string,
    reportId: string,
    { decision, reason = "" }: ReportDecision,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const now = clock.now();
        const report = requireRow(await transaction.select().from(reports).where(eq(reports.id, reportId)));
        if (reviewerId === report.targetAuthorId || reviewerId === report.reporterId) throw new ApiError("own_case");

        const isSameTarget = and(eq(reports.targetId, report.targetId), eq(reports.targetType, report.targetType));
        const closedReports = await transaction
            .update(reports)
            .set({ state: decision === "remove" ? "removed" : "dismissed" })
            .where(and(isSameTarget, eq(reports.state, "open")))
            .returning();
        if (!closedReports.some(({ id }) => id === reportId)) throw new ApiError("already_decided");

        if (decision === "remove") await removeTarget(transaction, report, reason, now);
        else if (report.targetType === "message") await setMessageReviewerAccess(transaction, report.targetId, false);

        await recordDecision(transaction, {
            reviewerId,
            subjectType: "report",
            subjectId: reportId,
            action: decision,
            createdAt: now,
        });
        const kind = decision === "remove" ? "report_upheld" : "report_dismissed";
        for (const { reporterId } of closedReports) {
            await createNotification(transaction, { userId: reporterId, kind }, now);
        }
    });
}
