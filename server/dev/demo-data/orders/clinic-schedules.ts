import { addMilliseconds, DAY_MS, HOUR_MS } from "@/utils/time";
import { getAppointmentTime, selectItem, type Marketplace } from "./marketplace";
import type { OrderPlan } from "./order-rows";

/** Entries of one day are at least this far apart. */
const MAX_DURATION_MINUTES = 90;

const SCHEDULE = [
    { dayOffset: 0, time: "09:00", stage: "confirmed" },
    { dayOffset: 0, time: "11:00", stage: "confirmed" },
    { dayOffset: 0, time: "14:00", stage: "confirmed" },
    { dayOffset: 0, time: "16:30", stage: "confirmed" },
    { dayOffset: 1, time: "15:00", stage: "requested" },
    { dayOffset: 2, time: "10:00", stage: "requested" },
    { dayOffset: 4, time: "13:30", stage: "requested" },
    { dayOffset: 6, time: "10:30", stage: "confirmed" },
] as const;

/** Plans today's schedule and the unconfirmed bookings of both test clinics. Today's earlier visits are redeemed. */
export function planClinicSchedules(marketplace: Marketplace, now: Date): OrderPlan[] {
    return [marketplace.clinicId, marketplace.secondClinicId].flatMap((clinicId, clinicIndex) => {
        const listings = marketplace.listings.filter(
            (listing) => listing.clinicId === clinicId && listing.durationMinutes <= MAX_DURATION_MINUTES,
        );
        return SCHEDULE.map(({ dayOffset, time, stage }, index): OrderPlan => {
            const listing = selectItem(listings, index * 3);
            const bookingAt = getAppointmentTime(now, dayOffset, time);
            const localBuyers = marketplace.buyers.filter(({ cityCode }) => cityCode === listing.cityCode);
            return {
                stage: bookingAt <= now ? "redeemed" : stage,
                listing,
                userId: selectItem(localBuyers, clinicIndex * SCHEDULE.length + index).id,
                paysInFull: index % 3 === 1,
                bookingAt,
                createdAt: addMilliseconds(now, stage === "requested" ? -index * HOUR_MS : -(3 + index) * DAY_MS),
            };
        });
    });
}
