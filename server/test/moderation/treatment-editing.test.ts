import { describe, expect, it } from "vitest";
import { createReviewer } from "../factories/accounts";
import { createTreatment } from "../factories/catalog";
import { guestClient } from "../support/api-client";

describe("treatment editing", () => {
    it("publishes a new treatment", async () => {
        const { id, slug, searchVector, ...template } = await createTreatment();
        const { client } = await createReviewer();

        const { body: treatment } = await client.post("/review/treatments", { ...template, nameEn: "Brow lift" });

        expect((await guestClient.get(`/treatments/${treatment.id}`)).body.name).toBe("Brow lift");
    });

    it("changes only the fields that are sent", async () => {
        const treatment = await createTreatment();
        const { client } = await createReviewer();

        await client.patch(`/review/treatments/${treatment.id}`, { recoveryDays: 21 });

        const response = await client.get(`/review/treatments/${treatment.id}`);
        expect(response.body).toMatchObject({ recoveryDays: 21, risks: treatment.risks, risksEn: treatment.risksEn });
    });

    it("refuses empty risks", async () => {
        const treatment = await createTreatment();
        const { client } = await createReviewer();

        expect((await client.patch(`/review/treatments/${treatment.id}`, { risks: " " })).status).toBe(400);
    });

    it("logs an edit", async () => {
        const treatment = await createTreatment();
        const { client } = await createReviewer();

        await client.patch(`/review/treatments/${treatment.id}`, { aliases: ["重睑术"] });

        const response = await client.get("/review/decisions?subjectType=treatment");
        expect(response.body.items).toMatchObject([{ subjectId: treatment.id, action: "edit" }]);
    });
});
