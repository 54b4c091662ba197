import { describe, expect, it } from "vitest";
import { exportFaceAnalysisData } from "@/modules/face-analyses/personal-data";
import { faceAnalyses } from "@/modules/face-analyses/tables";
import { photos } from "@/modules/media/tables";
import { DAY_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { createFaceAnalysis } from "../factories/face-analyses";
import { createPhoto } from "../factories/photos";
import { TEST_START_TIME } from "../support/test-clock";
import { database, dependencies } from "../support/test-server";

describe("face consent", () => {
    it.each([undefined, 0, 2])("rejects consentVersion %s", async (consentVersion) => {
        const { user, client } = await createUser();

        const response = await client.post("/face-analyses", { photoKey: await createPhoto(user.id), consentVersion });

        expect(response.body.code).toBe("face_consent_required");
    });

    it("deletes a photo that was sent with an outdated consent version", async () => {
        const { user, client } = await createUser();
        const photoKey = await createPhoto(user.id);

        await client.post("/face-analyses", { photoKey, consentVersion: 0 });

        expect((await client.get(`/media/${photoKey}`)).status).toBe(404);
    });

    it("records the version and the time of the first acceptance", async () => {
        const account = await createUser();
        await createFaceAnalysis({ account });
        dependencies.clock.advance(DAY_MS);
        await createFaceAnalysis({ account });

        const response = await account.client.get("/me/face-consent");

        expect(response.body).toEqual({ version: 1, grantedAt: TEST_START_TIME.toISOString() });
    });

    it("deletes the consent, the analyses and their photos on withdrawal", async () => {
        const { client } = await createFaceAnalysis({ saved: true });

        await client.delete("/me/face-consent");

        expect((await client.get("/me/face-consent")).body.version).toBeNull();
        expect([await database.$count(faceAnalyses), await database.$count(photos)]).toEqual([0, 0]);
    });

    it("keeps nothing when consent is withdrawn during an analysis", async () => {
        const account = await createUser();
        const { analyze } = dependencies.faceAnalyzer;
        dependencies.faceAnalyzer.analyze = async (photo) => {
            await account.client.delete("/me/face-consent");
            return analyze(photo);
        };

        await createFaceAnalysis({ account });

        expect([await database.$count(faceAnalyses), await database.$count(photos)]).toEqual([0, 0]);
    });

    it("exports the consent and the user's own analyses", async () => {
        const { user, analysis } = await createFaceAnalysis({ saved: true });
        await createFaceAnalysis({ saved: true });

        expect(await exportFaceAnalysisData(database, user.id)).toMatchObject({
            faceConsent: { version: 1 },
            faceAnalyses: [{ id: analysis.id }],
        });
    });
});
