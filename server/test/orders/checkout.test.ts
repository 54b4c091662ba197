import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { clinics, listings } from "@/modules/catalog/tables";
import { orders } from "@/modules/orders/tables";
import { HOUR_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { createDoctor, createListing } from "../factories/catalog";
import { createPaidOrder, postOrder, reloadOrder } from "../factories/orders";
import { raceRequests } from "../support/race-requests";
import { database, dependencies } from "../support/test-server";

async function createCheckout(listingOverrides = {}, userOverrides = {}) {
    return { ...(await createListing(listingOverrides)), ...(await createUser(userOverrides)) };
}

describe("POST /orders", () => {
    it("creates an unpaid order without a code or a policy", async () => {
        const { client, listing } = await createCheckout();

        const { body } = await postOrder(client, listing);

        expect(body).toMatchObject({
            state: "pending_payment",
            amount: 680_000,
            paid: 0,
            redeemCode: null,
            insurancePolicy: null,
        });
    });

    it("keeps its snapshot when the listing changes later", async () => {
        const { order, listing } = await createPaidOrder();

        await database
            .update(listings)
            .set({ titleEn: "Renamed", priceCny: 900_000 })
            .where(eq(listings.id, listing.id));

        expect(await reloadOrder(order.id)).toMatchObject({ title: "Double eyelid, incisional", amount: 680_000 });
    });

    it("assigns the chosen doctor", async () => {
        const [first, second] = [await createDoctor(), await createDoctor()];
        const { client, listing } = await createCheckout({ doctorIds: [first.doctor.id, second.doctor.id] });

        const { body } = await postOrder(client, listing, { doctorId: second.doctor.id });

        expect(body.doctorId).toBe(second.doctor.id);
    });

    it("rejects a doctor who is removed from the listing during the checkout", async () => {
        const { listing, clinic, doctor, operatorClient } = await createListing();
        const { doctor: colleague } = await createDoctor({ clinicId: clinic.id });
        const { client } = await createUser();

        // The edit reads `treatments` after it has updated the listing.
        const [, response] = await raceRequests(
            "lock table treatments",
            () => operatorClient.patch(`/clinic/listings/${listing.id}`, { doctorIds: [colleague.id] }),
            () => postOrder(client, listing, { doctorId: doctor.id }),
        );

        expect(response.body.code).toBe("listing_doctor_unavailable");
    });

    it("rejects a doctor whom the listing does not name", async () => {
        const { client, listing } = await createCheckout();
        const { doctor } = await createDoctor();

        expect((await postOrder(client, listing, { doctorId: doctor.id })).body.code).toBe(
            "listing_doctor_unavailable",
        );
    });

    it("rejects a deposit for a listing that takes full payment only", async () => {
        const { client, listing } = await createCheckout({ depositCny: 0 });

        expect((await postOrder(client, listing, { paymentOption: "deposit" })).body.code).toBe("deposit_unavailable");
    });

    it("reports the current price when expectedPrice is stale", async () => {
        const { client, listing } = await createCheckout();

        const { body } = await postOrder(client, listing, { expectedPrice: 580_000 });

        expect(body).toEqual({ code: "price_changed", message: expect.stringContaining("¥6,800") });
    });

    it("reports the current deposit when expectedDeposit is stale", async () => {
        const { client, listing } = await createCheckout();

        const { body } = await postOrder(client, listing, { paymentOption: "deposit", expectedDeposit: 50_000 });

        expect(body).toEqual({ code: "deposit_changed", message: expect.stringContaining("¥1,000") });
    });

    it("names the listing when its clinic was revoked while checkout was open", async () => {
        const { client, listing, clinic } = await createCheckout();
        await database.update(clinics).set({ verification: "rejected" }).where(eq(clinics.id, clinic.id));

        const { body } = await postOrder(client, listing);

        expect(body).toEqual({
            code: "listing_unavailable",
            message: expect.stringContaining("Double eyelid, incisional"),
        });
    });
});

describe("idempotency", () => {
    it("creates one order from concurrent requests with one key", async () => {
        const { client, listing } = await createCheckout();

        const responses = await Promise.all(
            [1, 2, 3, 4].map(() => postOrder(client, listing, { idempotencyKey: "key" })),
        );

        const storedIds = (await database.select().from(orders)).map(({ id }) => id);
        expect([...new Set(responses.map(({ body }) => body.id))]).toEqual(storedIds);
    });

    it("returns the first order even after the listing closed", async () => {
        const { client, listing } = await createCheckout();
        const first = await postOrder(client, listing, { idempotencyKey: "key" });
        await database.update(listings).set({ active: false });

        expect((await postOrder(client, listing, { idempotencyKey: "key" })).body.id).toBe(first.body.id);
    });

    it.each([
        { paymentOption: "deposit" as const },
        { expectedPrice: 600_000 },
        { expectedDeposit: 50_000 },
        { doctorId: "01a3c1de-7b52-7c1e-9d0a-5f3e8b2c4d61" },
    ])("rejects a key that is reused with %j", async (changes) => {
        const { client, listing } = await createCheckout();
        await postOrder(client, listing, { idempotencyKey: "key" });

        const { body } = await postOrder(client, listing, { idempotencyKey: "key", ...changes });

        expect(body.code).toBe("order_key_reused");
    });

    it("scopes keys to the user", async () => {
        const { client, listing } = await createCheckout();
        const otherUser = await createUser();

        await postOrder(client, listing, { idempotencyKey: "key" });
        await postOrder(otherUser.client, listing, { idempotencyKey: "key" });

        expect(await database.$count(orders)).toBe(2);
    });
});

describe("age check", () => {
    it("asks for a missing birth date", async () => {
        const { client, listing } = await createCheckout({}, { birthDate: null });

        expect((await postOrder(client, listing)).body.code).toBe("birth_date_required");
    });

    // The test clock starts at 10:00 in Beijing, 14 hours before 2 March.
    it.each([
        ["rejects the buyer just before", 14 * HOUR_MS - 1, 403],
        ["accepts the buyer at", 14 * HOUR_MS, 200],
    ])("%s Beijing midnight on the 18th birthday", async (_description, elapsedMs, expectedStatus) => {
        const { client, listing } = await createCheckout({}, { birthDate: "2009-03-02" });
        dependencies.clock.advance(elapsedMs);

        expect((await postOrder(client, listing)).status).toBe(expectedStatus);
    });
});
