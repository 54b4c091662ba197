import { addMilliseconds, DAY_MS } from "@/utils/time";
import { getAppointmentTime, selectItem, type Marketplace } from "./marketplace";
import type { OrderPlan } from "./order-rows";

/** Redeemed orders per listing of the popular treatments. Every other listing has one. */
const ORDER_COUNT_BY_SLUG: Record<string, number> = {
    "double-eyelid": 5,
    "picosecond-laser": 8,
    "dermal-filler": 7,
    "botulinum-toxin": 4,
    rhinoplasty: 4,
    "intense-pulsed-light": 3,
    "eye-bag-removal": 2,
};

const HISTORY_DAY_COUNT = 149;
/** Coprime with HISTORY_DAY_COUNT, so that the orders of one clinic fall on different days. */
const DAY_STRIDE = 37;
const APPOINTMENT_TIMES = ["09:30", "10:30", "13:00", "14:00"];

/** Plans the redeemed orders of the last five months, each by a buyer from the listing's city. */
export function planPastOrders({ listings, buyers }: Marketplace, now: Date): OrderPlan[] {
    const soldListings = listings.flatMap((listing) =>
        Array.from({ length: ORDER_COUNT_BY_SLUG[listing.slug ?? ""] ?? 1 }, () => listing),
    );
    return soldListings.map((listing, index) => {
        const daysAgo = 2 + ((index * DAY_STRIDE) % HISTORY_DAY_COUNT);
        const bookingAt = getAppointmentTime(now, -daysAgo, selectItem(APPOINTMENT_TIMES, index));
        const localBuyers = buyers.filter(({ cityCode }) => cityCode === listing.cityCode);
        return {
            stage: "redeemed",
            listing,
            userId: selectItem(localBuyers, index).id,
            doctorId: selectItem(listing.doctorIds, index),
            paysInFull: index % 3 === 0,
            bookingAt,
            createdAt: addMilliseconds(bookingAt, -(2 + (index % 12)) * DAY_MS),
        };
    });
}
