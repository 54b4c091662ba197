import { describe, expect, it } from "vitest";
import { createClinic, createListing } from "../factories/catalog";
import { createBookedOrder, createRedeemedOrder, getTimeInHours, reloadOrder } from "../factories/orders";
import type { ApiClient } from "../support/api-client";

function answerBooking(client: ApiClient, order: { id: string; bookingAt: string | null }, answer: string) {
    return client.post(`/clinic/bookings/${order.id}/answer`, { answer, bookingAt: order.bookingAt });
}

describe("POST /clinic/bookings/:id/answer", () => {
    it("confirms a requested booking", async () => {
        const { order, operatorClient } = await createBookedOrder();

        expect((await answerBooking(operatorClient, order, "confirm")).body.bookingStatus).toBe("confirmed");
    });

    it("returns a declined order to paid", async () => {
        const { order, operatorClient } = await createBookedOrder();

        const { body } = await answerBooking(operatorClient, order, "decline");

        expect(body).toMatchObject({ state: "paid", bookingAt: null });
    });

    it("refunds a released booking whose refund request is open", async () => {
        const { order, operatorClient, buyerClient } = await createBookedOrder({ hoursAhead: 5, isConfirmed: true });
        await buyerClient.post(`/orders/${order.id}/refund`);

        expect((await answerBooking(operatorClient, order, "release")).body.state).toBe("refunded");
    });

    it("confirms one of two overlapping bookings of a doctor that are confirmed at once", async () => {
        const listingFixture = await createListing({ durationMinutes: 60 });
        const bookings = [
            await createBookedOrder({ listingFixture, hoursAhead: 48 }),
            await createBookedOrder({ listingFixture, hoursAhead: 48.5 }),
        ];

        const responses = await Promise.all(
            bookings.map(({ order }) => answerBooking(listingFixture.operatorClient, order, "confirm")),
        );

        expect(responses.map(({ body }) => body.code ?? body.bookingStatus).sort()).toEqual([
            "booking_overlap",
            "confirmed",
        ]);
    });

    it("confirms the time of another booking whose order was redeemed days early", async () => {
        const listingFixture = await createListing();
        const { operatorClient } = listingFixture;
        const { order: earlyOrder } = await createBookedOrder({ listingFixture, isConfirmed: true });
        await operatorClient.post("/clinic/redemptions", { redeemCode: earlyOrder.redeemCode });
        const { order } = await createBookedOrder({ listingFixture });

        const response = await operatorClient.post(`/clinic/bookings/${order.id}/answer`, {
            answer: "confirm",
            bookingAt: order.bookingAt,
        });

        expect(response.body.bookingStatus).toBe("confirmed");
    });

    it("keeps the time of a patient whose order was redeemed on arrival", async () => {
        const listingFixture = await createListing();
        const { operatorClient } = listingFixture;
        const { order: arrivedOrder } = await createBookedOrder({ listingFixture, isConfirmed: true, hoursAhead: 1 });
        await operatorClient.post("/clinic/redemptions", { redeemCode: arrivedOrder.redeemCode });
        const { order } = await createBookedOrder({ listingFixture, hoursAhead: 1 });

        const response = await operatorClient.post(`/clinic/bookings/${order.id}/answer`, {
            answer: "confirm",
            bookingAt: order.bookingAt,
        });

        expect(response.body.code).toBe("booking_overlap");
    });

    it("confirms a booking that starts when the previous one ends", async () => {
        const listingFixture = await createListing({ durationMinutes: 60 });
        await createBookedOrder({ listingFixture, hoursAhead: 48, isConfirmed: true });
        const { order } = await createBookedOrder({ listingFixture, hoursAhead: 49 });

        expect((await answerBooking(listingFixture.operatorClient, order, "confirm")).status).toBe(200);
    });

    it("refuses to confirm a time that the buyer has since changed", async () => {
        const { order, operatorClient, buyerClient } = await createBookedOrder();
        await buyerClient.put(`/orders/${order.id}/booking`, { bookingAt: getTimeInHours(96) });

        expect((await answerBooking(operatorClient, order, "confirm")).body.code).toBe("booking_outdated");
        expect((await reloadOrder(order.id)).bookingStatus).toBe("requested");
    });

    it("answers 404 to another clinic", async () => {
        const { order } = await createBookedOrder();
        const { operatorClient } = await createClinic();

        expect((await answerBooking(operatorClient, order, "confirm")).status).toBe(404);
    });
});

describe("GET /clinic/bookings", () => {
    it("divides days at midnight in Beijing", async () => {
        const listingFixture = await createListing();
        const { order } = await createBookedOrder({ listingFixture, hoursAhead: 13.5 });
        const nextDay = await createBookedOrder({ listingFixture, hoursAhead: 14 });
        const { operatorClient } = listingFixture;

        expect((await operatorClient.get("/clinic/bookings")).body.items).toMatchObject([{ id: order.id }]);
        expect((await operatorClient.get("/clinic/bookings?date=2027-03-02")).body.items).toMatchObject([
            { id: nextDay.order.id },
        ]);
    });

    it("omits a refunded booking", async () => {
        const { order, operatorClient, buyerClient } = await createBookedOrder({ hoursAhead: 48 });
        await buyerClient.post(`/orders/${order.id}/refund`);

        expect((await operatorClient.get("/clinic/bookings?date=2027-03-03")).body.items).toEqual([]);
    });
});

describe("GET /clinic/unconfirmed-bookings", () => {
    it("pages through requested bookings, soonest first", async () => {
        const listingFixture = await createListing();
        const later = await createBookedOrder({ listingFixture, hoursAhead: 96 });
        const sooner = await createBookedOrder({ listingFixture, hoursAhead: 24 });
        await createBookedOrder({ listingFixture, hoursAhead: 48, isConfirmed: true });
        const path = "/clinic/unconfirmed-bookings?limit=1";

        const firstPage = await listingFixture.operatorClient.get(path);
        const secondPage = await listingFixture.operatorClient.get(`${path}&cursor=${firstPage.body.nextCursor}`);

        expect(firstPage.body.items).toMatchObject([{ id: sooner.order.id }]);
        expect(secondPage.body).toMatchObject({ items: [{ id: later.order.id }], nextCursor: null });
    });
});

describe("GET /clinic/today", () => {
    it("counts the clinic's own bookings and redemptions", async () => {
        const listingFixture = await createListing();
        await createBookedOrder({ listingFixture, hoursAhead: 2 });
        await createBookedOrder({ listingFixture, hoursAhead: 72 });
        await createRedeemedOrder({ listingFixture });
        await createBookedOrder({ hoursAhead: 2 });

        const { body } = await listingFixture.operatorClient.get("/clinic/today");

        expect(body).toEqual({ date: "2027-03-01", bookingCount: 1, unconfirmedCount: 2, redeemedCount: 1 });
    });
});

describe("GET /doctor/bookings", () => {
    it("lists only the doctor's own bookings", async () => {
        const { order, doctorClient } = await createBookedOrder();
        await createBookedOrder();

        expect((await doctorClient.get("/doctor/bookings")).body.items).toMatchObject([{ id: order.id }]);
    });
});

describe("console lists", () => {
    it.each(["/clinic/bookings", "/clinic/unconfirmed-bookings", "/clinic/statement/orders?month=2027-03"])(
        "%s holds neither the code nor the phone number",
        async (path) => {
            const { order, buyer, operatorClient } = await createBookedOrder({ hoursAhead: 2 });

            const responseText = (await operatorClient.get(path)).bytes.toString();

            expect(responseText).toContain(order.id);
            expect(responseText).not.toContain(order.redeemCode);
            expect(responseText).not.toContain(buyer.phone.slice(3));
        },
    );
});
