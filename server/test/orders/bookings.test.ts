import { describe, expect, it } from "vitest";
import {
    confirmBooking,
    declineBooking,
    expireUnansweredBookings,
    releaseBooking,
} from "@/modules/orders/bookings/clinic-responses";
import { sendBookingReminders } from "@/modules/orders/bookings/reminders";
import type { BookingDay } from "@/modules/orders/bookings/schemas";
import { HOUR_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { createClinic, createListing, createTreatment, insertListing } from "../factories/catalog";
import {
    createBookedOrder,
    createPaidOrder,
    createUnpaidOrder,
    getTimeInHours,
    postOrder,
    reloadOrder,
} from "../factories/orders";
import { dependencies, runQueuedJobs } from "../support/test-server";

async function listSentMessages(template: string) {
    await runQueuedJobs();
    return dependencies.smsSender.messages.filter((message) => message.template === template);
}

describe("PUT /orders/:id/booking", () => {
    it("sets the order to booked at once, awaiting confirmation", async () => {
        const { order } = await createBookedOrder({ hoursAhead: 10 });

        expect(order).toMatchObject({ state: "booked", bookingStatus: "requested", bookingAt: getTimeInHours(10) });
    });

    it("notifies the clinic's operator", async () => {
        const { operator } = await createBookedOrder();

        expect(await listSentMessages("clinic_booking_requested")).toMatchObject([{ phone: operator.phone }]);
    });

    it("rejects a time that is not in the future", async () => {
        const { order, buyerClient } = await createPaidOrder();

        const response = await buyerClient.put(`/orders/${order.id}/booking`, { bookingAt: getTimeInHours(0) });

        expect(response.body.code).toBe("booking_in_past");
    });

    it("rejects an unpaid order", async () => {
        const { order, buyerClient } = await createUnpaidOrder();

        expect((await buyerClient.put(`/orders/${order.id}/booking`, { bookingAt: getTimeInHours(48) })).status).toBe(
            409,
        );
    });

    it("rejects an order that was refunded while the picker was open", async () => {
        const { order, buyerClient } = await createPaidOrder();
        await buyerClient.post(`/orders/${order.id}/refund`);

        const response = await buyerClient.put(`/orders/${order.id}/booking`, { bookingAt: getTimeInHours(48) });

        expect(response.body.message).toContain("has been refunded");
        expect((await reloadOrder(order.id)).state).toBe("refunded");
    });

    it.each([
        [0, 200],
        [1, 409],
    ])("answers a reschedule %i ms into the last 24 hours with %i", async (elapsedMs, expectedStatus) => {
        const { order, buyerClient } = await createBookedOrder({ hoursAhead: 24 });
        dependencies.clock.advance(elapsedMs);

        const response = await buyerClient.put(`/orders/${order.id}/booking`, { bookingAt: getTimeInHours(96) });

        expect(response.status).toBe(expectedStatus);
    });

    it("requires a new confirmation after a reschedule", async () => {
        const { order, buyerClient } = await createBookedOrder({ isConfirmed: true });

        const response = await buyerClient.put(`/orders/${order.id}/booking`, { bookingAt: getTimeInHours(96) });

        expect(response.body.bookingStatus).toBe("requested");
    });

    it("changes nothing when the request is repeated", async () => {
        const { order, buyerClient } = await createBookedOrder({ hoursAhead: 10, isConfirmed: true });

        expect((await buyerClient.put(`/orders/${order.id}/booking`, { bookingAt: order.bookingAt })).body).toEqual(
            order,
        );
    });
});

describe("GET /orders/:id/booking-slots", () => {
    async function listDays(listingFixture: Awaited<ReturnType<typeof createListing>>): Promise<BookingDay[]> {
        const { order, buyerClient } = await createPaidOrder({ listingFixture });
        return (await buyerClient.get(`/orders/${order.id}/booking-slots`)).body.days;
    }

    it("offers today's future times at which the treatment ends by closing", async () => {
        const [today] = await listDays(await createListing());

        expect(today?.slots.at(0)?.startsAt).toBe(getTimeInHours(0.5));
        expect(today?.slots.at(-1)?.startsAt).toBe(getTimeInHours(7));
    });

    it("marks the times that overlap another booking of the doctor", async () => {
        const listingFixture = await createListing();
        await createBookedOrder({ listingFixture, hoursAhead: 26 });

        const takenSlots = (await listDays(listingFixture)).flatMap(({ slots }) =>
            slots.filter(({ isFree }) => !isFree),
        );

        expect(takenSlots.map(({ startsAt }) => startsAt)).toEqual([25.5, 26, 26.5].map(getTimeInHours));
    });

    it("offers nothing on a closed weekday", async () => {
        const { clinic } = await createClinic({ openingHours: [{ weekday: 2, opensAt: "09:00", closesAt: "10:00" }] });
        const listing = await insertListing({ clinicId: clinic.id, treatmentId: (await createTreatment()).id });
        const { client } = await createUser();
        const order = (await postOrder(client, listing)).body;

        const days: BookingDay[] = (await client.get(`/orders/${order.id}/booking-slots`)).body.days;

        expect(days.slice(0, 3).map(({ slots }) => slots.length)).toEqual([0, 1, 0]);
    });
});

describe("the clinic's response", () => {
    it("texts a confirmation in Beijing time, without the treatment", async () => {
        await createBookedOrder({ hoursAhead: 25, isConfirmed: true });

        expect(await listSentMessages("booking_confirmed")).toMatchObject([
            { text: "[Mingyan] Your booking on 2 Mar, 11:00 (Beijing time) is confirmed. Open the app for details." },
        ]);
    });

    it("is refused if the buyer rescheduled after the operator saw the booking", async () => {
        const { order } = await createBookedOrder({ hoursAhead: 72 });
        const response = {
            clinicId: order.clinicId,
            orderId: order.id,
            expectedBookingAt: new Date(getTimeInHours(48)),
        };

        await expect(confirmBooking(dependencies, response)).rejects.toThrow("booking_outdated");
    });

    it("shows the reason for a decline in the buyer's timeline", async () => {
        const { order } = await createBookedOrder();

        await declineBooking(dependencies, { clinicId: order.clinicId, orderId: order.id, reason: "Doctor on leave" });

        expect((await reloadOrder(order.id)).timeline.at(-1)).toMatchObject({
            bookingAt: order.bookingAt,
            reason: "Doctor on leave",
        });
    });

    it("grants an open refund request when the booking is released", async () => {
        const { order, buyerClient } = await createBookedOrder({ hoursAhead: 10, isConfirmed: true });
        await buyerClient.post(`/orders/${order.id}/refund`);

        await releaseBooking(dependencies, { clinicId: order.clinicId, orderId: order.id });
        await runQueuedJobs();

        expect(await reloadOrder(order.id)).toMatchObject({
            state: "refunded",
            claims: [{ state: "paid", amount: 680_000 }],
        });
    });
});

describe("expireUnansweredBookings", () => {
    it.each([
        { isConfirmed: false, elapsedMs: 10 * HOUR_MS - 1, expectedState: "booked" },
        { isConfirmed: false, elapsedMs: 10 * HOUR_MS, expectedState: "paid" },
        { isConfirmed: true, elapsedMs: 10 * HOUR_MS, expectedState: "booked" },
    ])(
        "yields $expectedState after $elapsedMs ms with isConfirmed $isConfirmed",
        async ({ isConfirmed, elapsedMs, expectedState }) => {
            const { order } = await createBookedOrder({ hoursAhead: 10, isConfirmed });
            dependencies.clock.advance(elapsedMs);

            await expireUnansweredBookings(dependencies);

            expect((await reloadOrder(order.id)).state).toBe(expectedState);
        },
    );
});

describe("sendBookingReminders", () => {
    it.each([
        { isConfirmed: true, elapsedMs: 48 * HOUR_MS - 1, expectedCount: 0 },
        { isConfirmed: true, elapsedMs: 48 * HOUR_MS, expectedCount: 1 },
        { isConfirmed: false, elapsedMs: 48 * HOUR_MS, expectedCount: 0 },
    ])(
        "sends $expectedCount in two runs after $elapsedMs ms with isConfirmed $isConfirmed",
        async ({ isConfirmed, elapsedMs, expectedCount }) => {
            await createBookedOrder({ hoursAhead: 72, isConfirmed });
            dependencies.clock.advance(elapsedMs);

            await sendBookingReminders(dependencies);
            await sendBookingReminders(dependencies);

            expect(await listSentMessages("booking_reminder")).toHaveLength(expectedCount);
        },
    );
});

it("refuses a 21st booking request for one order within an hour", async () => {
    const { order, buyerClient } = await createPaidOrder();
    const bookInHours = (hourCount: number) =>
        buyerClient.put(`/orders/${order.id}/booking`, { bookingAt: getTimeInHours(hourCount) });
    for (let requestIndex = 0; requestIndex < 20; requestIndex++) await bookInHours(48 + requestIndex);

    expect((await bookInHours(100)).body.code).toBe("rate_limited");
});
