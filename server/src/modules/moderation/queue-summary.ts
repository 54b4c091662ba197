import { z } from "@hono/zod-openapi";
import { isNotNull, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { Database } from "@/database/client";
import { formatInstant } from "@/database/json-array";
import { prepareQuery } from "@/database/prepare-query";
import { getSingleRow } from "@/database/rows";
import { instantSchema } from "@/http/schemas";
import { doctorIdentityChanges } from "@/modules/catalog/management/tables";
import { clinics, doctors } from "@/modules/catalog/tables";
import { diaries } from "@/modules/diaries/tables";
import { claims, transfers } from "@/modules/orders/tables";
import { isClaimQueued } from "./claims/claim-evidence";
import { isReportOpen } from "./content/report-queue";
import { reports } from "./content/tables";
import { isIdentityChangePending } from "./providers/provider-records";
import { isClinicPending, isDoctorPending } from "./providers/verification-queue";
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

/** The rows that wait in a queue: the column with the time at which a row joined it, and the condition that it waits. */
type QueueSource = [timeColumn: AnyPgColumn, isWaiting: SQL];

function selectQueueTotal(...sources: QueueSource[]): SQL<z.infer<typeof queueTotalSchema>> {
    const waitingRows = sources.map(
        ([timeColumn, isWaiting]) => sql`select ${timeColumn} as queued_at from ${timeColumn.table} where ${isWaiting}`,
    );
    return sql`(select json_build_object('count', count(*), 'oldestAt', ${formatInstant(sql`min(queued_at)`)})
        from (${sql.join(waitingRows, sql` union all `)}) as queue)`;
}

const getSummaryQuery = prepareQuery((database) =>
    database
        .select({
            verifications: selectQueueTotal(
                [clinics.submittedAt, isClinicPending],
                [doctors.submittedAt, isDoctorPending],
                [doctorIdentityChanges.submittedAt, isIdentityChangePending],
            ),
            diaries: selectQueueTotal([diaries.submittedAt, isNotNull(diaries.submittedAt)]),
            reports: selectQueueTotal([reports.createdAt, isReportOpen]),
            claims: selectQueueTotal([claims.createdAt, isClaimQueued]),
            transfers: selectQueueTotal([transfers.createdAt, isTransferFailed]),
        })
        .from(sql`(select) as one_row`)
        .prepare("get_queue_summary"),
);

export async function getQueueSummary(database: Database): Promise<z.infer<typeof queueSummarySchema>> {
    return getSingleRow(await getSummaryQuery(database).execute());
}
