import { and, eq, sql } from "drizzle-orm";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { clinics, type OpeningHours } from "@/modules/catalog/tables";
import {
    addMilliseconds,
    DAY_MS,
    formatBeijingDate,
    MINUTE_MS,
    parseBeijingTime,
    toBeijingCalendar,
} from "@/utils/time";
import type { OwnOrder } from "../own-order";
import { BOOKING_STATUSES, orders } from "../tables";
import { createInterval, isOverlapping, listBookedIntervals, type Interval } from "./schedule";
import type { BookingDay } from "./schemas";

const SUGGESTED_DAY_COUNT = 28;
const SLOT_STEP_MS = 30 * MINUTE_MS;

/** Returns the slots of `durationMinutes` that fit the opening hours on the Beijing date of `day`. */
function listOpenSlots(openingHours: OpeningHours, day: Date, durationMinutes: number): Interval[] {
    const weekday = toBeijingCalendar(day).day();
    const hours = openingHours.find((entry) => entry.weekday === weekday);
    if (!hours) return [];
    const date = formatBeijingDate(day);
    const closesAt = parseBeijingTime(date, hours.closesAt);
    const slots: Interval[] = [];
    let slot = createInterval(parseBeijingTime(date, hours.opensAt), durationMinutes);
    while (slot.end <= closesAt) {
        slots.push(slot);
        slot = createInterval(addMilliseconds(slot.start, SLOT_STEP_MS), durationMinutes);
    }
    return slots;
}

const getBookingTermsQuery = prepareQuery((database) =>
    database
        .select({
            doctorId: orders.doctorId,
            durationMinutes: orders.durationMinutes,
            openingHours: clinics.openingHours,
        })
        .from(orders)
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .where(and(eq(orders.id, sql.placeholder("orderId")), eq(orders.userId, sql.placeholder("userId"))))
        .prepare("get_booking_terms"),
);

/** Suggests appointment times from today on. A slot is taken if the order's doctor has any booking in it. */
export async function listBookingDays(
    { database, clock }: Dependencies,
    { userId, orderId }: OwnOrder,
): Promise<BookingDay[]> {
    const { doctorId, durationMinutes, openingHours } = requireRow(
        await getBookingTermsQuery(database).execute({ orderId, userId }),
    );
    const now = clock.now();
    const within = { start: now, end: addMilliseconds(now, SUGGESTED_DAY_COUNT * DAY_MS) };
    const bookings = doctorId
        ? await listBookedIntervals(database, {
              doctorId,
              excludedOrderId: orderId,
              statuses: BOOKING_STATUSES,
              within,
          })
        : [];

    return Array.from({ length: SUGGESTED_DAY_COUNT }, (_, dayIndex) => {
        const day = addMilliseconds(now, dayIndex * DAY_MS);
        const slots = listOpenSlots(openingHours, day, durationMinutes)
            .filter((slot) => slot.start > now)
            .map((slot) => ({
                startsAt: slot.start.toISOString(),
                isFree: !bookings.some((booking) => isOverlapping(booking, slot)),
            }));
        return { date: formatBeijingDate(day), slots };
    });
}
