import { createReviewer, createUser } from "../factories/accounts";
import { buildDoctorApplication } from "../factories/applications";
import { createClinic, createDoctor, createListing } from "../factories/catalog";
import { createCompensationClaim, postClaimDecision } from "../factories/claims";
import { createPublishedDiary } from "../factories/diaries";
import { createFaceAnalysis } from "../factories/face-analyses";
import {
    createBookedOrder,
    createPaidOrder,
    createRedeemedOrder,
    createUnpaidOrder,
    getTimeInHours,
} from "../factories/orders";
import { guestClient, type ApiClient } from "../support/api-client";
import { dependencies, runQueuedJobs } from "../support/test-server";

/** A caller, and the values of the input fields that must agree with stored state for its request to succeed. */
export interface Scenario {
    client: ApiClient;
    userId?: string;
    values: Record<string, unknown>;
}

function toBuyerScenario({ order, buyer, buyerClient }: Awaited<ReturnType<typeof createUnpaidOrder>>): Scenario {
    const values = { id: order.id, orderId: order.id, treatmentId: order.treatmentId, bookingAt: getTimeInHours(48) };
    return { client: buyerClient, userId: buyer.id, values: { ...values, amount: order.paid } };
}

async function createSignInScenario(): Promise<Scenario> {
    const { phone } = (await createUser()).user;
    await guestClient.post("/auth/codes", { phone });
    return { client: guestClient, values: { phone, code: dependencies.smsSender.getLastCode(phone) } };
}

async function createApplicantScenario(): Promise<Scenario> {
    const { user, client } = await createUser({ birthDate: null });
    return { client, userId: user.id, values: { licenceNo: (await buildDoctorApplication(user.id)).licenceNo } };
}

async function createCheckoutScenario(): Promise<Scenario> {
    const { listing, doctor } = await createListing();
    const prices = { expectedPrice: listing.priceCny, expectedDeposit: listing.depositCny };
    return { client: (await createUser()).client, values: { listingId: listing.id, doctorId: doctor.id, ...prices } };
}

async function createOperatorScenario(): Promise<Scenario> {
    const { operatorClient, order } = await createBookedOrder();
    return {
        client: operatorClient,
        values: { id: order.id, redeemCode: order.redeemCode, bookingAt: order.bookingAt },
    };
}

async function createInvitationScenario(): Promise<Scenario> {
    const { licenceNo } = (await createDoctor()).doctor;
    return { client: (await createClinic()).operatorClient, values: { licenceNo } };
}

async function createAuthorScenario(): Promise<Scenario> {
    const { diary, author, authorClient } = await createPublishedDiary({ entries: [{}, { dayNumber: 2 }] });
    return { client: authorClient, userId: author.id, values: { id: diary.id, entryId: diary.entries[0].id } };
}

async function createAnalysisScenario(): Promise<Scenario> {
    const { analysis, user, client } = await createFaceAnalysis();
    return { client, userId: user.id, values: { id: analysis.id, consentVersion: 1 } };
}

async function createClaimReviewScenario(): Promise<Scenario> {
    const { claim } = await createCompensationClaim();
    return { client: (await createReviewer()).client, values: { id: claim.id } };
}

async function createFailedTransferScenario(): Promise<Scenario> {
    await postClaimDecision((await createCompensationClaim()).claim.id, { decision: "approve" });
    dependencies.paymentGateway.setTransferOutcome("fail");
    await runQueuedJobs();
    const { client } = await createReviewer();
    return { client, values: { id: (await client.get("/review/transfers")).body.items[0].id } };
}

/** The operations that the demo data and independent random fields rarely satisfy. */
export const SCENARIOS: Record<string, () => Promise<Scenario>> = {
    "POST /auth/sessions": createSignInScenario,
    "PATCH /me": createApplicantScenario,
    "PUT /applications/clinic": createApplicantScenario,
    "PUT /applications/doctor": createApplicantScenario,
    "POST /orders": createCheckoutScenario,
    "POST /orders/{id}/payments": () => createUnpaidOrder().then(toBuyerScenario),
    "PUT /orders/{id}/booking": () => createPaidOrder().then(toBuyerScenario),
    "POST /orders/{id}/refund": () => createBookedOrder({ hoursAhead: 10 }).then(toBuyerScenario),
    "POST /orders/{id}/feedback": () => createRedeemedOrder().then(toBuyerScenario),
    "POST /claims": () => createRedeemedOrder().then(toBuyerScenario),
    "POST /diaries": () => createRedeemedOrder().then(toBuyerScenario),
    "POST /clinic/bookings/{id}/answer": createOperatorScenario,
    "POST /clinic/redemptions/preview": createOperatorScenario,
    "POST /clinic/redemptions": createOperatorScenario,
    "POST /clinic/invitations": createInvitationScenario,
    "PATCH /diaries/{id}": createAuthorScenario,
    "DELETE /diaries/{id}": createAuthorScenario,
    "DELETE /diaries/{id}/entries/{entryId}": createAuthorScenario,
    "GET /face-analyses/{id}": createAnalysisScenario,
    "POST /face-analyses": createAnalysisScenario,
    "POST /review/claims/{id}/decision": createClaimReviewScenario,
    "POST /review/transfers/{id}/manual-payment": createFailedTransferScenario,
};
