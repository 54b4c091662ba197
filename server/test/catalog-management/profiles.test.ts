import { describe, expect, it } from "vitest";
import { approveIdentityChange, rejectIdentityChange } from "@/modules/catalog/management/identity-changes";
import { createClinic, createDoctor } from "../factories/catalog";
import { createPhoto } from "../factories/photos";
import { guestClient } from "../support/api-client";
import { database } from "../support/test-server";

async function submitNameChange() {
    const { doctor, doctorUser, doctorClient } = await createDoctor();
    const identity = {
        name: "沈悦然",
        nameEn: "Shen Yueran",
        licenceNo: doctor.licenceNo,
        licencePhotoKeys: [await createPhoto(doctorUser.id)],
    };
    return { doctor, doctorClient, identity, response: await doctorClient.put("/doctor/identity-change", identity) };
}

describe("PATCH /clinic/profile", () => {
    it("publishes new opening hours", async () => {
        const { clinic, operatorClient } = await createClinic();
        const openingHours = [{ weekday: 1, opensAt: "10:00", closesAt: "20:30" }];

        await operatorClient.patch("/clinic/profile", { openingHours });

        expect((await guestClient.get(`/clinics/${clinic.id}`)).body.openingHours).toEqual(openingHours);
    });

    it("refuses a day that closes before it opens", async () => {
        const { operatorClient } = await createClinic();

        const response = await operatorClient.patch("/clinic/profile", {
            openingHours: [{ weekday: 1, opensAt: "18:00", closesAt: "09:00" }],
        });

        expect(response.body.code).toBe("invalid_opening_hours");
    });

    it("ignores the verified name and the curated flag", async () => {
        const { clinic, operatorClient } = await createClinic();

        await operatorClient.patch("/clinic/profile", { nameEn: "Renamed", curated: true });

        const { body } = await guestClient.get(`/clinics/${clinic.id}`);
        expect(body).toMatchObject({ name: clinic.nameEn, curated: false });
    });

    it("deletes a photo that was removed from the profile", async () => {
        const { operator, operatorClient } = await createClinic();
        const photoKey = await createPhoto(operator.id);
        await operatorClient.patch("/clinic/profile", { photoKeys: [photoKey] });

        await operatorClient.patch("/clinic/profile", { photoKeys: [] });

        expect((await operatorClient.get(`/media/${photoKey}`)).status).toBe(404);
    });
});

describe("PATCH /doctor/profile", () => {
    it("publishes a new biography without review", async () => {
        const { doctor, doctorClient } = await createDoctor();

        await doctorClient.patch("/doctor/profile", { biography: "专注眼整形十二年。" });

        expect((await guestClient.get(`/doctors/${doctor.id}`)).body.biography).toBe("专注眼整形十二年。");
    });
});

describe("PUT /doctor/identity-change", () => {
    it("keeps the approved name public while the change is pending", async () => {
        const { doctor, response } = await submitNameChange();

        expect(response.body.identityChange.state).toBe("pending");
        expect((await guestClient.get(`/doctors/${doctor.id}`)).body.name).toBe("Shen Yiran");
    });

    it("publishes the new name on approval", async () => {
        const { doctor } = await submitNameChange();

        await approveIdentityChange(database, doctor.id);

        expect((await guestClient.get(`/doctors/${doctor.id}`)).body.name).toBe("Shen Yueran");
    });

    it("refuses a second change while one is pending", async () => {
        const { doctorClient, identity } = await submitNameChange();

        const response = await doctorClient.put("/doctor/identity-change", identity);

        expect(response.body.code).toBe("application_under_review");
    });

    it("accepts the same documents again after a rejection", async () => {
        const { doctor, doctorClient, identity } = await submitNameChange();
        await rejectIdentityChange(database, doctor.id, "The name is misspelled");

        const response = await doctorClient.put("/doctor/identity-change", identity);

        expect(response.body.identityChange).toMatchObject({ state: "pending", rejectionReason: null });
    });
});
