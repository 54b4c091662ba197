import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { doctors } from "@/modules/catalog/tables";
import { shareFaceAnalysis, unshareFaceAnalysis } from "@/modules/face-analyses/sharing";
import { createDoctor } from "../factories/catalog";
import { createFaceAnalysis } from "../factories/face-analyses";
import type { ApiClient } from "../support/api-client";
import { database } from "../support/test-server";

async function createSharedAnalysis({ saved = true } = {}) {
    const { analysis, user, client } = await createFaceAnalysis({ saved });
    const { doctor, doctorClient } = await createDoctor();
    await shareFaceAnalysis(database, { analysisId: analysis.id, doctorId: doctor.id, ownerId: user.id });
    return { analysis, doctor, doctorClient, ownerClient: client };
}

async function getReadStatuses(client: ApiClient, analysis: { id: string; photoKey: string }) {
    const paths = [`/face-analyses/${analysis.id}`, `/media/${analysis.photoKey}`];
    return Promise.all(paths.map(async (path) => (await client.get(path)).status));
}

describe("sharing an analysis", () => {
    it("lets the doctor read the analysis and its photo", async () => {
        const { analysis, doctorClient } = await createSharedAnalysis();

        expect(await getReadStatuses(doctorClient, analysis)).toEqual([200, 200]);
    });

    it("grants nothing while the owner has blocked the doctor", async () => {
        const { analysis, doctor, doctorClient, ownerClient } = await createSharedAnalysis();

        await ownerClient.put(`/me/blocks/${doctor.userId}`);

        expect(await getReadStatuses(doctorClient, analysis)).toEqual([404, 404]);
    });

    it("grants nothing to another doctor", async () => {
        const { analysis } = await createSharedAnalysis();

        expect(await getReadStatuses((await createDoctor()).doctorClient, analysis)).toEqual([404, 404]);
    });

    it("does not let the doctor delete it", async () => {
        const { analysis, doctorClient } = await createSharedAnalysis();

        expect((await doctorClient.delete(`/face-analyses/${analysis.id}`)).status).toBe(404);
    });

    it("ends when it is unshared", async () => {
        const { analysis, doctor, doctorClient } = await createSharedAnalysis();

        await unshareFaceAnalysis(database, { analysisId: analysis.id, doctorId: doctor.id });

        expect(await getReadStatuses(doctorClient, analysis)).toEqual([404, 404]);
    });

    it("ends when the doctor is revoked", async () => {
        const { analysis, doctor, doctorClient } = await createSharedAnalysis();

        await database.update(doctors).set({ verification: "rejected" }).where(eq(doctors.id, doctor.id));

        expect(await getReadStatuses(doctorClient, analysis)).toEqual([404, 404]);
    });

    it("rejects an unsaved analysis", async () => {
        await expect(createSharedAnalysis({ saved: false })).rejects.toMatchObject({ code: "not_found" });
    });
});
