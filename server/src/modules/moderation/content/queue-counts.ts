import { count, eq, isNotNull, min } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { diaries } from "@/modules/diaries/tables";
import { reports } from "./tables";

interface QueueCount {
    count: number;
    oldestAt: Date | null;
}

export async function countDiaryQueue(database: Database): Promise<QueueCount> {
    const columns = { count: count(), oldestAt: min(diaries.submittedAt) };
    return getSingleRow(await database.select(columns).from(diaries).where(isNotNull(diaries.submittedAt)));
}

export async function countReportQueue(database: Database): Promise<QueueCount> {
    const columns = { count: count(), oldestAt: min(reports.createdAt) };
    return getSingleRow(await database.select(columns).from(reports).where(eq(reports.state, "open")));
}
