import dayjs from "dayjs";
import { sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { addMilliseconds, DAY_MS, parseBeijingTime } from "@/utils/time";

/** A half-open interval. */
export interface Period {
    startAt: Date;
    endAt: Date;
}

/** `date` is a Beijing date as YYYY-MM-DD. */
export function getDayPeriod(date: string): Period {
    const startAt = parseBeijingTime(date);
    return { startAt, endAt: addMilliseconds(startAt, DAY_MS) };
}

/** `month` is a Beijing month as YYYY-MM. */
export function getMonthPeriod(month: string): Period {
    const firstDate = `${month}-01`;
    const nextFirstDate = dayjs(firstDate).add(1, "month").format("YYYY-MM-DD");
    return { startAt: parseBeijingTime(firstDate), endAt: parseBeijingTime(nextFirstDate) };
}

/** Condition for a prepared statement that is executed with the fields of a `Period`. */
export function isInPeriod(column: AnyPgColumn): SQL {
    return sql`(${column} >= ${sql.placeholder("startAt")} and ${column} < ${sql.placeholder("endAt")})`;
}
