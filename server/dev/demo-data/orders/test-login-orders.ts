import type { Dependencies } from "@/dependencies";
import { applyRefundRule } from "@/modules/orders/refunds/refunds";
import type { RefundInput } from "@/modules/orders/schemas";
import { lockOrder } from "@/modules/orders/transitions";
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";
import { getAppointmentTime, selectItem, type Marketplace } from "./marketplace";
import { insertOrders, type OrderPlan } from "./order-rows";

interface TestOrder {
    slug: string;
    stage: OrderPlan["stage"];
    ageMs: number;
    bookingDayOffset?: number;
    /** Requested after the insertion, through the real refund rule. */
    refund?: RefundInput;
}

const CONSUMER_ORDERS: TestOrder[] = [
    { slug: "skin-booster", stage: "unpaid", ageMs: MINUTE_MS },
    { slug: "picosecond-laser", stage: "paid", ageMs: 20 * HOUR_MS },
    { slug: "eye-bag-removal", stage: "confirmed", ageMs: 2 * DAY_MS, bookingDayOffset: 9 },
    { slug: "dermal-filler", stage: "paid", ageMs: 5 * DAY_MS, refund: {} },
    // The most recent visit. No other seed adds a diary, rating or claim to it.
    { slug: "botulinum-toxin", stage: "redeemed", ageMs: 8 * DAY_MS, bookingDayOffset: -1 },
    {
        slug: "intense-pulsed-light",
        stage: "redeemed",
        ageMs: 12 * DAY_MS,
        bookingDayOffset: -5,
        refund: { description: "做到一半仪器故障，只做了半张脸，机构一直没有安排补做。" },
    },
    { slug: "lip-filler", stage: "expired", ageMs: 16 * DAY_MS },
    { slug: "picosecond-laser", stage: "redeemed", ageMs: 30 * DAY_MS, bookingDayOffset: -24 },
    { slug: "double-eyelid", stage: "redeemed", ageMs: 60 * DAY_MS, bookingDayOffset: -48 },
];

const SECOND_CONSUMER_ORDERS: TestOrder[] = [
    { slug: "dermal-filler", stage: "requested", ageMs: 3 * HOUR_MS, bookingDayOffset: 8 },
    { slug: "double-eyelid", stage: "paid", ageMs: 2 * DAY_MS },
    { slug: "picosecond-laser", stage: "redeemed", ageMs: 20 * DAY_MS, bookingDayOffset: -14 },
];

const REFUND_DELAY_MS = 3 * DAY_MS;

async function seedBuyerOrders(
    { database, clock }: Dependencies,
    { listings }: Marketplace,
    { userId, clinicId, testOrders }: { userId: string; clinicId: string; testOrders: TestOrder[] },
): Promise<void> {
    const now = clock.now();
    for (const { slug, stage, ageMs, bookingDayOffset, refund } of testOrders) {
        const offers = listings.filter((listing) => listing.slug === slug);
        const listing = offers.find((offer) => offer.clinicId === clinicId) ?? selectItem(offers, 0);
        const createdAt = addMilliseconds(now, -ageMs);
        const bookingAt =
            bookingDayOffset === undefined ? undefined : getAppointmentTime(now, bookingDayOffset, "15:30");
        const orderId = selectItem(await insertOrders(database, [{ stage, listing, userId, createdAt, bookingAt }]), 0);
        if (!refund) continue;
        const requestedAt = addMilliseconds(bookingAt ?? createdAt, REFUND_DELAY_MS);
        await database.transaction(async (transaction) => {
            await applyRefundRule(transaction, await lockOrder(transaction, orderId), refund, requestedAt);
        });
    }
}

/** Gives the first test consumer an order in every state, and the second one a few, each at their own test clinic. */
export async function seedTestLoginOrders(dependencies: Dependencies, marketplace: Marketplace): Promise<void> {
    await seedBuyerOrders(dependencies, marketplace, {
        userId: marketplace.consumerId,
        clinicId: marketplace.clinicId,
        testOrders: CONSUMER_ORDERS,
    });
    await seedBuyerOrders(dependencies, marketplace, {
        userId: marketplace.secondConsumerId,
        clinicId: marketplace.secondClinicId,
        testOrders: SECOND_CONSUMER_ORDERS,
    });
}
