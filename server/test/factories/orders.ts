import { confirmBooking } from "@/modules/orders/bookings/clinic-responses";
import { getOrder } from "@/modules/orders/order-queries";
import { redeemOrder } from "@/modules/orders/redemption";
import type { Order, OrderInput } from "@/modules/orders/schemas";
import { addMilliseconds, HOUR_MS } from "@/utils/time";
import type { ApiClient } from "../support/api-client";
import { dependencies } from "../support/test-server";
import { createUser } from "./accounts";
import { createListing } from "./catalog";

type ListingFixture = Awaited<ReturnType<typeof createListing>>;

/** Other fields override those of the listing that is created when `listingFixture` is omitted. */
type OrderOptions = Parameters<typeof createListing>[0] & {
    listingFixture?: ListingFixture;
    buyerFixture?: Awaited<ReturnType<typeof createUser>>;
    paymentOption?: OrderInput["paymentOption"];
};

function requireOrder(response: { status: number; body: Order }): Order {
    if (response.status !== 200) throw new Error(`Expected status 200, received ${JSON.stringify(response.body)}`);
    return response.body;
}

export function reloadOrder(orderId: string) {
    return getOrder(dependencies, { orderId }, "en");
}

export function getTimeInHours(hourCount: number) {
    return addMilliseconds(dependencies.clock.now(), hourCount * HOUR_MS).toISOString();
}

/** Sends POST /orders for full payment of `listing` at its current price, unless `overrides` says otherwise. */
export function postOrder(
    client: ApiClient,
    listing: ListingFixture["listing"],
    { idempotencyKey = crypto.randomUUID(), ...overrides }: Partial<OrderInput> & { idempotencyKey?: string } = {},
) {
    const input = { listingId: listing.id, paymentOption: "full", expectedPrice: listing.priceCny, ...overrides };
    return client.post("/orders", input, { headers: { "idempotency-key": idempotencyKey } });
}

/** Creates an unpaid order, by default for full payment of a new ¥6,800 listing by a new buyer. */
export async function createUnpaidOrder(options: OrderOptions = {}) {
    const { listingFixture, buyerFixture, paymentOption = "full", ...listingOverrides } = options;
    const fixture = listingFixture ?? (await createListing(listingOverrides));
    const { user: buyer, client: buyerClient } = buyerFixture ?? (await createUser());
    const order = requireOrder(await postOrder(buyerClient, fixture.listing, { paymentOption }));
    return { ...fixture, order, buyer, buyerClient };
}

export async function createPaidOrder(options: OrderOptions = {}) {
    const fixture = await createUnpaidOrder(options);
    return { ...fixture, order: requireOrder(await fixture.buyerClient.post(`/orders/${fixture.order.id}/payments`)) };
}

export async function createBookedOrder({
    hoursAhead = 72,
    isConfirmed = false,
    ...options
}: OrderOptions & { hoursAhead?: number; isConfirmed?: boolean } = {}) {
    const fixture = await createPaidOrder(options);
    const { id: orderId, clinicId } = fixture.order;
    requireOrder(
        await fixture.buyerClient.put(`/orders/${orderId}/booking`, { bookingAt: getTimeInHours(hoursAhead) }),
    );
    if (isConfirmed) await confirmBooking(dependencies, { clinicId, orderId });
    return { ...fixture, order: await reloadOrder(orderId) };
}

export async function createRedeemedOrder(options: OrderOptions = {}) {
    const fixture = await createPaidOrder(options);
    await redeemOrder(dependencies, { clinicId: fixture.clinic.id, redeemCode: fixture.order.redeemCode ?? "" });
    return { ...fixture, order: await reloadOrder(fixture.order.id) };
}
