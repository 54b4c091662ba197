import { describe, expect, it } from "vitest";
import { setUserRole } from "@/modules/accounts/users";
import { doctorIdentityChanges } from "@/modules/catalog/management/tables";
import { addMilliseconds, HOUR_MS } from "@/utils/time";
import { createReviewer } from "../factories/accounts";
import { createClinic, createDoctor } from "../factories/catalog";
import { listNotificationKinds } from "../factories/notification-kinds";
import { guestClient } from "../support/api-client";
import { database, dependencies } from "../support/test-server";

const PENDING = { verification: "pending", verifiedAt: null } as const;
const APPROVAL = { decision: "approve" };
const REJECTION = { decision: "reject", reason: "The licence has expired." };

function getTimeHoursAgo(hourCount: number) {
    return addMilliseconds(dependencies.clock.now(), -hourCount * HOUR_MS);
}

async function createIdentityChange(submittedAt = dependencies.clock.now()) {
    const fixture = await createDoctor();
    await database
        .insert(doctorIdentityChanges)
        .values({ doctorId: fixture.doctor.id, name: "沈怡", licenceNo: "NEW0000001", submittedAt });
    return fixture;
}

describe("GET /review/verifications", () => {
    it("pages through applications and identity changes, oldest first", async () => {
        const { clinic } = await createClinic({ ...PENDING, submittedAt: getTimeHoursAgo(2) });
        const { doctor: applicant } = await createDoctor({ ...PENDING, submittedAt: getTimeHoursAgo(1) });
        const { doctor: renamedDoctor } = await createIdentityChange(getTimeHoursAgo(3));
        await createClinic();
        const { client } = await createReviewer();

        const { body: firstPage } = await client.get("/review/verifications?limit=2");
        const { body: secondPage } = await client.get(`/review/verifications?limit=2&cursor=${firstPage.nextCursor}`);

        expect(firstPage.items).toMatchObject([{ id: renamedDoctor.id }, { id: clinic.id }]);
        expect(secondPage).toMatchObject({ items: [{ id: applicant.id }], nextCursor: null });
    });

    it("flags a licence number that another provider also gave", async () => {
        const { clinic } = await createClinic();
        await createClinic({ ...PENDING, licenceNo: clinic.licenceNo });
        const { client } = await createReviewer();

        expect((await client.get("/review/verifications")).body.items).toMatchObject([{ isLicenceDuplicated: true }]);
    });
});

describe("deciding an application", () => {
    it("publishes an approved clinic", async () => {
        const { clinic } = await createClinic(PENDING);
        const { client } = await createReviewer();

        await client.post(`/review/clinics/${clinic.id}/decision`, APPROVAL);

        expect((await guestClient.get(`/clinics/${clinic.id}`)).status).toBe(200);
    });

    it("gives the operator of an approved clinic its role", async () => {
        const { clinic, operatorClient } = await createClinic(PENDING);
        const { client } = await createReviewer();

        await client.post(`/review/clinics/${clinic.id}/decision`, APPROVAL);

        expect((await operatorClient.get("/me")).body.role).toBe("clinic");
    });

    it("stores the reason of a rejection", async () => {
        const { doctor } = await createDoctor(PENDING);
        const { client } = await createReviewer();

        const response = await client.post(`/review/doctors/${doctor.id}/decision`, REJECTION);

        expect(response.body).toMatchObject({ verification: "rejected", rejectionReason: REJECTION.reason });
    });

    it("notifies the applicant of a rejection", async () => {
        const { doctor, doctorUser } = await createDoctor(PENDING);
        const { client } = await createReviewer();

        await client.post(`/review/doctors/${doctor.id}/decision`, REJECTION);

        expect(await listNotificationKinds(doctorUser.id)).toEqual(["verification_rejected"]);
    });

    it("requires a reason for a rejection", async () => {
        const { clinic } = await createClinic(PENDING);
        const { client } = await createReviewer();

        const response = await client.post(`/review/clinics/${clinic.id}/decision`, { decision: "reject" });

        expect(response.body.code).toBe("reason_required");
    });

    it("tells the second of two simultaneous reviewers", async () => {
        const { clinic } = await createClinic(PENDING);
        const reviewers = [await createReviewer(), await createReviewer()];

        const responses = await Promise.all(
            reviewers.map(({ client }) => client.post(`/review/clinics/${clinic.id}/decision`, APPROVAL)),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    it("does not let a late rejection of the application revoke a fresh approval", async () => {
        const { clinic } = await createClinic(PENDING);
        const { client } = await createReviewer();
        const path = `/review/clinics/${clinic.id}/decision`;
        await client.post(path, APPROVAL);

        const response = await client.post(path, { ...REJECTION, expectedVerification: "pending" });

        expect(response.body.code).toBe("already_decided");
    });

    it("does not approve an application that was already rejected", async () => {
        const { clinic } = await createClinic({ verification: "rejected", verifiedAt: null });
        const { client } = await createReviewer();

        const response = await client.post(`/review/clinics/${clinic.id}/decision`, APPROVAL);

        expect(response.body.code).toBe("already_decided");
    });

    it("does not approve a submission that the reviewer has not seen", async () => {
        const { clinic } = await createClinic(PENDING);
        const { client } = await createReviewer();
        const input = { ...APPROVAL, expectedSubmittedAt: getTimeHoursAgo(1) };

        const response = await client.post(`/review/clinics/${clinic.id}/decision`, input);

        expect(response.body.code).toBe("application_changed");
    });

    it("does not reinstate a submission that the reviewer has not seen", async () => {
        const { clinic } = await createClinic({ verification: "rejected" });
        const { client } = await createReviewer();
        const input = { ...APPROVAL, expectedSubmittedAt: getTimeHoursAgo(1) };

        const response = await client.post(`/review/clinics/${clinic.id}/decision`, input);

        expect(response.body.code).toBe("application_changed");
    });

    it("refuses a reviewer's own application", async () => {
        const { clinic, operator, operatorClient } = await createClinic(PENDING);
        await setUserRole(database, operator.id, "reviewer");

        const response = await operatorClient.post(`/review/clinics/${clinic.id}/decision`, APPROVAL);

        expect(response.body.code).toBe("own_case");
    });
});

describe("deciding an identity change", () => {
    it("applies the new licence on approval", async () => {
        const { doctor } = await createIdentityChange();
        const { client } = await createReviewer();

        const response = await client.post(`/review/doctors/${doctor.id}/identity-change/decision`, APPROVAL);

        expect(response.body).toMatchObject({ licenceNo: "NEW0000001", identityChange: null });
    });

    it("leaves the doctor verified on rejection", async () => {
        const { doctor } = await createIdentityChange();
        const { client } = await createReviewer();

        const response = await client.post(`/review/doctors/${doctor.id}/identity-change/decision`, REJECTION);

        expect(response.body).toMatchObject({ verification: "verified", licenceNo: doctor.licenceNo });
    });
});

describe("GET /review/providers", () => {
    it("finds a revoked clinic by name", async () => {
        const { clinic } = await createClinic({ nameEn: "Qinghe Skin Clinic", verification: "rejected" });
        await createClinic();
        const { client } = await createReviewer();

        expect((await client.get("/review/providers?query=qinghe")).body.items).toMatchObject([{ id: clinic.id }]);
    });

    it("finds a doctor by a licence number typed with spaces and lower case", async () => {
        const { doctor } = await createDoctor({ licenceNo: "AB12345678" });
        await createDoctor();
        const { client } = await createReviewer();

        const response = await client.get("/review/providers?query=ab 1234-5678");

        expect(response.body.items).toMatchObject([{ id: doctor.id }]);
    });

    it("treats % as plain text", async () => {
        await createClinic();
        const { client } = await createReviewer();

        expect((await client.get("/review/providers?query=%25")).body.items).toEqual([]);
    });
});

describe("PUT /review/clinics/:id/curation", () => {
    it("adds the clinic to the curated list", async () => {
        const { clinic } = await createClinic();
        const { client } = await createReviewer();

        await client.put(`/review/clinics/${clinic.id}/curation`, { curated: true });

        const response = await guestClient.get(`/clinics?curated=true&cityCode=${clinic.cityCode}`);
        expect(response.body.items).toMatchObject([{ id: clinic.id }]);
    });

    it("refuses a clinic that is not verified", async () => {
        const { clinic } = await createClinic(PENDING);
        const { client } = await createReviewer();

        const response = await client.put(`/review/clinics/${clinic.id}/curation`, { curated: true });

        expect(response.body.code).toBe("curation_requires_verification");
    });
});
