import { describe, expect, it } from "vitest";
import { lockClinic, rejectClinic } from "@/modules/catalog/management/verification";
import { createReviewer, createUser } from "../factories/accounts";
import {
    buildDoctorApplication,
    submitClinicApplication,
    submitDoctorApplication,
    verifyClinic,
    verifyDoctor,
} from "../factories/applications";
import { createDoctor } from "../factories/catalog";
import { createPhoto } from "../factories/photos";
import { guestClient } from "../support/api-client";
import { BEIJING, database } from "../support/test-server";

async function rejectClinicById(clinicId: string) {
    await rejectClinic(database, await lockClinic(database, clinicId), "The licence photo is blurred");
}

describe("PUT /applications/clinic", () => {
    it("creates a pending clinic that the public cannot see", async () => {
        const { response } = await submitClinicApplication();

        expect(response.body.verification).toBe("pending");
        expect((await guestClient.get(`/clinics/${response.body.id}`)).status).toBe(404);
    });

    it("refuses a change while the application is pending", async () => {
        const { client, application } = await submitClinicApplication();

        const response = await client.put("/applications/clinic", { ...application, name: "Another name" });

        expect(response.body.code).toBe("application_under_review");
    });

    it("accepts one of two concurrent resubmissions", async () => {
        const { client, application, response } = await submitClinicApplication();
        await rejectClinicById(response.body.id);

        const responses = await Promise.all([1, 2].map(() => client.put("/applications/clinic", application)));

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    it("shows the applicant the reason for a rejection", async () => {
        const { client, response } = await submitClinicApplication();
        await rejectClinicById(response.body.id);

        const { body } = await client.get("/applications");

        expect(body.clinic).toMatchObject({
            verification: "rejected",
            rejectionReason: "The licence photo is blurred",
        });
    });

    it("returns the same clinic to pending on resubmission", async () => {
        const { client, application, response } = await submitClinicApplication();
        await rejectClinicById(response.body.id);

        const { body } = await client.put("/applications/clinic", application);

        expect(body).toMatchObject({ id: response.body.id, verification: "pending", rejectionReason: null });
    });

    it.each([{ name: "Another name" }, { cityCode: BEIJING }])("refuses %j from a revoked clinic", async (changes) => {
        const { client, application, response } = await submitClinicApplication();
        await verifyClinic(response.body.id);
        await rejectClinicById(response.body.id);

        const { body } = await client.put("/applications/clinic", { ...application, ...changes });

        expect(body.code).toBe("verified_identity_locked");
    });

    it("refuses an unknown city", async () => {
        const { response } = await submitClinicApplication({ cityCode: "999999" });

        expect(response.body.code).toBe("unknown_city");
    });

    it("refuses a document that another user uploaded", async () => {
        const { user } = await createUser();

        const { response } = await submitClinicApplication({ licencePhotoKeys: [await createPhoto(user.id)] });

        expect(response.body.code).toBe("photo_unavailable");
    });

    it("keeps the clinic's photos private until approval", async () => {
        const { application, response } = await submitClinicApplication();
        const photoPath = `/media/${application.photoKeys[0]}`;
        expect((await guestClient.get(photoPath)).status).toBe(404);

        await verifyClinic(response.body.id);

        expect((await guestClient.get(photoPath)).status).toBe(200);
    });

    it("serves the licence document to reviewers and never to the public", async () => {
        const { application, response } = await submitClinicApplication();
        await verifyClinic(response.body.id);
        const reviewer = await createReviewer();
        const documentPath = `/media/${application.licencePhotoKeys[0]}`;

        expect((await reviewer.client.get(documentPath)).status).toBe(200);
        expect((await guestClient.get(documentPath)).status).toBe(404);
    });
});

describe("PUT /applications/doctor", () => {
    it.each(["110 310 104 009 876", "110-310104-009876", "１１０３１０１０４００９８７６", "\u202d110310104009876"])(
        "normalizes the licence number %j",
        async (licenceNo) => {
            const { response } = await submitDoctorApplication({ licenceNo });

            expect(response.body.licenceNo).toBe("110310104009876");
        },
    );

    it.each(["1234567", "执业证书110310104", ""])("refuses the licence number %j", async (licenceNo) => {
        const { response } = await submitDoctorApplication({ licenceNo });

        expect(response.body.code).toBe("invalid_licence_number");
    });

    it("refuses the licence of a verified doctor", async () => {
        const { doctor } = await createDoctor();

        const { response } = await submitDoctorApplication({ licenceNo: doctor.licenceNo });

        expect(response.body.code).toBe("licence_in_use");
    });

    it("refuses an account whose clinic application is pending", async () => {
        const { user, client } = await submitClinicApplication();

        const response = await client.put("/applications/doctor", await buildDoctorApplication(user.id));

        expect(response.body.code).toBe("application_under_review");
    });

    it("refuses a practice start year in the future", async () => {
        const { response } = await submitDoctorApplication({ practiceStartYear: 2199 });

        expect(response.body.code).toBe("invalid_practice_start_year");
    });
});

describe("approval", () => {
    it("gives the applicant the doctor role", async () => {
        const { client, response } = await submitDoctorApplication();

        await verifyDoctor(response.body.id);

        expect((await client.get("/me")).body.role).toBe("doctor");
    });

    it("verifies one of two concurrent applications with the same licence", async () => {
        const applicants = [await submitDoctorApplication(), await submitDoctorApplication()];

        const results = await Promise.allSettled(applicants.map(({ response }) => verifyDoctor(response.body.id)));

        expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
            { reason: { code: "licence_in_use" } },
        ]);
    });
});
