import { describe, expect, it } from "vitest";
import { deleteProviderData } from "@/modules/catalog/management/personal-data";
import { clinics, doctors } from "@/modules/catalog/tables";
import { photos } from "@/modules/media/tables";
import { submitClinicApplication } from "../factories/applications";
import { createDoctor } from "../factories/catalog";
import { database } from "../support/test-server";

describe("deleteProviderData", () => {
    it("deletes a clinic that was never verified, with its photos", async () => {
        const { user } = await submitClinicApplication();

        await deleteProviderData(database, user.id);

        expect([await database.$count(clinics), await database.$count(photos)]).toEqual([0, 0]);
    });

    it("erases the name and licence of a verified doctor", async () => {
        const { doctorUser } = await createDoctor();

        await deleteProviderData(database, doctorUser.id);

        expect(await database.select().from(doctors)).toMatchObject([
            { nameEn: "Former doctor", licenceNo: "", verification: "rejected" },
        ]);
    });
});
