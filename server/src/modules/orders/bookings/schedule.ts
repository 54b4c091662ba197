import { and, eq, gt, inArray, isNull, lt, ne, or, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "@/utils/time";
import { orders, type BOOKING_STATUSES } from "../tables";

export interface Interval {
    start: Date;
    end: Date;
}

/** Upper bound of a treatment's duration. It limits the index range that an overlap query scans. */
const MAX_DURATION_MS = DAY_MS;

/** An order that is redeemed at least this long before its booking was treated at another time. */
const EARLY_REDEMPTION_INTERVAL = sql`interval '12 hours'`;

export function createInterval(start: Date, durationMinutes: number): Interval {
    return { start, end: addMilliseconds(start, durationMinutes * MINUTE_MS) };
}

/** Intervals are half-open: one may start when the other ends. */
export function isOverlapping(first: Interval, second: Interval): boolean {
    return first.start.getTime() < second.end.getTime() && second.start.getTime() < first.end.getTime();
}

interface BookingFilter {
    doctorId: string;
    excludedOrderId: string;
    statuses: readonly (typeof BOOKING_STATUSES)[number][];
    within: Interval;
}

/** Returns the doctor's bookings, at any clinic, that overlap `within`. */
export async function listBookedIntervals(
    database: Database,
    { doctorId, excludedOrderId, statuses, within }: BookingFilter,
): Promise<Interval[]> {
    const rows = await database
        .select({ start: sql`${orders.bookingAt}`.mapWith(orders.createdAt), durationMinutes: orders.durationMinutes })
        .from(orders)
        .where(
            and(
                eq(orders.doctorId, doctorId),
                ne(orders.id, excludedOrderId),
                inArray(orders.bookingStatus, statuses),
                or(
                    isNull(orders.redeemedAt),
                    gt(orders.redeemedAt, sql`${orders.bookingAt} - ${EARLY_REDEMPTION_INTERVAL}`),
                ),
                gt(orders.bookingAt, addMilliseconds(within.start, -MAX_DURATION_MS)),
                lt(orders.bookingAt, within.end),
            ),
        );
    return rows
        .map(({ start, durationMinutes }) => createInterval(start, durationMinutes))
        .filter((booking) => isOverlapping(booking, within));
}
