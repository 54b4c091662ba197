import { z } from "@hono/zod-openapi";
import { count, eq, isNotNull, min, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { Database } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { instantSchema } from "@/http/schemas";
import { doctorIdentityChanges } from "@/modules/catalog/management/tables";
import { clinics, doctors } from "@/modules/catalog/tables";
import { diaries } from "@/modules/diaries/tables";
import { claims, transfers } from "@/modules/orders/tables";
import { isClaimQueued } from "./claims/claim-evidence";
import { reports } from "./content/tables";
import { isClinicPending, isDoctorPending, isIdentityChangePending } from "./providers/verification-queue";
import { isTransferFailed } from "./transfers/failed-transfers";

const queueTotalSchema = z.object({ count: z.int(), oldestAt: instantSchema.nullable() });

export const queueSummarySchema = z
    .object({
        verifications: queueTotalSchema,
        diaries: queueTotalSchema,
        reports: queueTotalSchema,
        claims: queueTotalSchema,
        transfers: queueTotalSchema,
    })
    .openapi("QueueSummary");

interface QueueCount {
    count: number;
    oldestAt: Date | null;
}

async function countQueue(
    database: Database,
    timeColumn: AnyPgColumn<{ data: Date }>,
    condition: SQL,
): Promise<QueueCount> {
    const columns = { count: count(), oldestAt: min(timeColumn) };
    return getSingleRow(await database.select(columns).from(timeColumn.table).where(condition));
}

async function sumQueueCounts(...pendingCounts: Promise<QueueCount>[]): Promise<z.infer<typeof queueTotalSchema>> {
    const counts = await Promise.all(pendingCounts);
    const oldestTimes = counts.flatMap(({ oldestAt }) => oldestAt?.toISOString() ?? []).sort();
    return { count: counts.reduce((total, queue) => total + queue.count, 0), oldestAt: oldestTimes[0] ?? null };
}

export async function getQueueSummary(database: Database): Promise<z.infer<typeof queueSummarySchema>> {
    const [verificationTotal, diaryTotal, reportTotal, claimTotal, transferTotal] = await Promise.all([
        sumQueueCounts(
            countQueue(database, clinics.submittedAt, isClinicPending),
            countQueue(database, doctors.submittedAt, isDoctorPending),
            countQueue(database, doctorIdentityChanges.submittedAt, isIdentityChangePending),
        ),
        sumQueueCounts(countQueue(database, diaries.submittedAt, isNotNull(diaries.submittedAt))),
        sumQueueCounts(countQueue(database, reports.createdAt, eq(reports.state, "open"))),
        sumQueueCounts(countQueue(database, claims.createdAt, isClaimQueued)),
        sumQueueCounts(countQueue(database, transfers.createdAt, isTransferFailed)),
    ]);
    return {
        verifications: verificationTotal,
        diaries: diaryTotal,
        reports: reportTotal,
        claims: claimTotal,
        transfers: transferTotal,
    };
}
