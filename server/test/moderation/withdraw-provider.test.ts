import { describe, expect, it } from "vitest";
import { clinicOperators } from "@/modules/catalog/tables";
import { withdrawProviderAccount } from "@/use-cases/withdraw-provider";
import { createReviewer, createUser } from "../factories/accounts";
import { createClinic, createDoctor, createListing, insertListing } from "../factories/catalog";
import { createRefundClaim } from "../factories/claims";
import { createConversation } from "../factories/consultations";
import { listNotificationKinds } from "../factories/notification-kinds";
import { createPaidOrder, createRedeemedOrder, createUnpaidOrder, postOrder, reloadOrder } from "../factories/orders";
import { createPhoto } from "../factories/photos";
import { guestClient } from "../support/api-client";
import { database, dependencies } from "../support/test-server";

async function postDecision(collection: "clinics" | "doctors", providerId: string, decision = "reject") {
    const { client } = await createReviewer();
    return client.post(`/review/${collection}/${providerId}/decision`, { decision, reason: "Licence suspended." });
}

function withdrawAccount(userId: string) {
    return database.transaction((transaction) =>
        withdrawProviderAccount(transaction, userId, dependencies.clock.now()),
    );
}

describe("revoking a clinic", () => {
    it("previews the listings, orders and sum affected", async () => {
        const listingFixture = await createListing();
        await createUnpaidOrder({ listingFixture });
        await createPaidOrder({ listingFixture });
        await createPaidOrder({ listingFixture, paymentOption: "deposit" });
        await createRedeemedOrder({ listingFixture });
        const { client } = await createReviewer();

        const response = await client.get(`/review/clinics/${listingFixture.clinic.id}/revocation-preview`);

        expect(response.body).toEqual({
            activeListingCount: 1,
            unpaidOrderCount: 1,
            paidOrderCount: 2,
            refundAmount: 780_000,
        });
    });

    it.each(["clinic", "listing"])("removes each %s from search", async (type) => {
        const { clinic } = await createListing({ titleEn: "Lanting eyelid package" });
        const searchPath = `/search?query=lanting&type=${type}`;
        expect((await guestClient.get(searchPath)).body.items).toHaveLength(1);

        await postDecision("clinics", clinic.id);

        expect((await guestClient.get(searchPath)).body.items).toEqual([]);
    });

    it("cancels an unpaid order", async () => {
        const { clinic, order } = await createUnpaidOrder();

        await postDecision("clinics", clinic.id);

        expect((await reloadOrder(order.id)).state).toBe("cancelled");
    });

    it("refunds a paid order", async () => {
        const { clinic, order } = await createPaidOrder();

        await postDecision("clinics", clinic.id);

        expect(await reloadOrder(order.id)).toMatchObject({ state: "refunded", refunded: 680_000 });
    });

    it("notifies the buyer of a refunded order", async () => {
        const { clinic, buyer } = await createPaidOrder();

        await postDecision("clinics", clinic.id);

        expect(await listNotificationKinds(buyer.id)).toContain("withdrawn_order_refunded");
    });

    it("approves the open refund claim of an unredeemed order", async () => {
        const { clinic, order } = await createRefundClaim();

        await postDecision("clinics", clinic.id);

        expect((await reloadOrder(order.id)).claims).toMatchObject([{ state: "approved" }]);
    });

    it("leaves the refund claim of a redeemed order for review", async () => {
        const { clinic, order, buyerClient } = await createRedeemedOrder();
        await buyerClient.post(`/orders/${order.id}/refund`);

        await postDecision("clinics", clinic.id);

        expect(await reloadOrder(order.id)).toMatchObject({ state: "refund_requested", refunded: 0 });
    });

    it("leaves no open order when checkouts run at the same time", async () => {
        const { clinic, listing } = await createListing();
        const { client: buyerClient } = await createUser();
        const { client: reviewerClient } = await createReviewer();

        await Promise.all([
            reviewerClient.post(`/review/clinics/${clinic.id}/decision`, { decision: "reject", reason: "Suspended." }),
            ...Array.from({ length: 8 }, () => postOrder(buyerClient, listing)),
        ]);

        expect((await buyerClient.get("/orders?state=pending_payment")).body.items).toEqual([]);
    });

    it("keeps listings inactive after a reinstatement", async () => {
        const { clinic, operatorClient } = await createListing();
        await postDecision("clinics", clinic.id);

        await postDecision("clinics", clinic.id, "approve");

        expect((await operatorClient.get("/clinic/listings")).body.items).toMatchObject([{ active: false }]);
    });
});

describe("revoking a doctor", () => {
    it("hides the listings that name the doctor", async () => {
        const { doctor, listing } = await createListing();

        await postDecision("doctors", doctor.id);

        expect((await guestClient.get(`/listings/${listing.id}`)).status).toBe(404);
    });

    it("refunds that doctor's orders and no colleague's", async () => {
        const listingFixture = await createListing();
        const { clinic, treatment, doctor } = listingFixture;
        const { doctor: colleague } = await createDoctor({ clinicId: clinic.id });
        const listing = await insertListing({
            clinicId: clinic.id,
            treatmentId: treatment.id,
            doctorIds: [colleague.id],
        });
        const { order: ownOrder } = await createPaidOrder({ listingFixture });
        const { order: colleagueOrder } = await createPaidOrder({ listingFixture: { ...listingFixture, listing } });

        await postDecision("doctors", doctor.id);

        expect((await reloadOrder(ownOrder.id)).state).toBe("refunded");
        expect((await reloadOrder(colleagueOrder.id)).state).toBe("paid");
    });

    it("stops offering the doctor's withdrawn portrait on past orders", async () => {
        const { doctor, doctorUser, doctorClient, order } = await createRedeemedOrder();
        await doctorClient.patch("/doctor/profile", { photoKey: await createPhoto(doctorUser.id) });

        await postDecision("doctors", doctor.id);

        expect((await reloadOrder(order.id)).doctor).toMatchObject({ isListed: false, photoKey: null });
    });

    it("ends the doctor's access to conversations", async () => {
        const { doctor, doctorClient } = await createDoctor();
        const { client } = await createUser();
        const { body: conversation } = await client.post("/conversations", { doctorId: doctor.id });
        const messagesPath = `/conversations/${conversation.id}/messages`;
        expect((await doctorClient.get(messagesPath)).status).toBe(200);

        await postDecision("doctors", doctor.id);

        expect((await doctorClient.get(messagesPath)).status).toBe(404);
    });

    it("withholds patients' photos until the doctor is reinstated", async () => {
        const { doctor, doctorClient, patient, sendAsPatient } = await createConversation();
        const photoKey = await createPhoto(patient.id);
        await sendAsPatient("Is this normal?", { photoKey });

        await postDecision("doctors", doctor.id);
        const revokedResponse = await doctorClient.get(`/media/${photoKey}`);
        await postDecision("doctors", doctor.id, "approve");
        const reinstatedResponse = await doctorClient.get(`/media/${photoKey}`);

        expect([revokedResponse.status, reinstatedResponse.status]).toEqual([404, 200]);
    });
});

describe("ending a membership", () => {
    it("refunds the doctor's orders when the clinic ends it", async () => {
        const { doctor, operatorClient, order } = await createPaidOrder();

        await operatorClient.delete(`/clinic/doctors/${doctor.id}`);

        expect((await reloadOrder(order.id)).state).toBe("refunded");
    });

    it("notifies the doctor when the clinic ends it", async () => {
        const { doctor, doctorUser, operatorClient } = await createPaidOrder();

        await operatorClient.delete(`/clinic/doctors/${doctor.id}`);

        expect(await listNotificationKinds(doctorUser.id)).toEqual(["clinic_membership_ended"]);
    });

    it("hides the listing when the doctor ends it", async () => {
        const { clinic, doctorClient, listing } = await createListing();

        await doctorClient.delete(`/doctor/clinics/${clinic.id}`);

        expect((await guestClient.get(`/listings/${listing.id}`)).status).toBe(404);
    });

    it("notifies the clinic when the doctor ends it", async () => {
        const { clinic, operator, doctorClient } = await createListing();

        await doctorClient.delete(`/doctor/clinics/${clinic.id}`);

        expect(await listNotificationKinds(operator.id)).toEqual(["clinic_doctor_withdrawn"]);
    });

    it("answers 404 for another clinic's doctor", async () => {
        const { doctor } = await createListing();
        const { operatorClient } = await createClinic();

        expect((await operatorClient.delete(`/clinic/doctors/${doctor.id}`)).status).toBe(404);
    });
});

describe("withdrawProviderAccount", () => {
    it.each(["operator", "doctorUser"] as const)("refunds open orders for the account of the %s", async (userKey) => {
        const fixture = await createPaidOrder();

        await withdrawAccount(fixture[userKey].id);

        expect((await reloadOrder(fixture.order.id)).state).toBe("refunded");
    });

    it("keeps a clinic that has another operator", async () => {
        const { clinic, operator } = await createClinic();
        const { user: secondOperator } = await createUser({ role: "clinic" });
        await database.insert(clinicOperators).values({ clinicId: clinic.id, userId: secondOperator.id });

        await withdrawAccount(operator.id);

        expect((await guestClient.get(`/clinics/${clinic.id}`)).status).toBe(200);
    });
});
