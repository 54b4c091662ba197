import { describe, expect, it } from "vitest";
import { reviewDecisions } from "@/modules/moderation/tables";
import { HOUR_MS } from "@/utils/time";
import { createReviewer } from "../factories/accounts";
import { createClinic, createDoctor } from "../factories/catalog";
import { createCompensationClaim, postClaimDecision } from "../factories/claims";
import { createPaidOrder } from "../factories/orders";
import { database, dependencies } from "../support/test-server";

describe("GET /review/queues", () => {
    it("counts each queue and gives the time of its oldest item", async () => {
        const { doctor } = await createDoctor({ verification: "pending" });
        dependencies.clock.advance(HOUR_MS);
        await createClinic({ verification: "pending" });
        const { claim } = await createCompensationClaim();
        const { client } = await createReviewer();

        expect((await client.get("/review/queues")).body).toEqual({
            verifications: { count: 2, oldestAt: doctor.submittedAt.toISOString() },
            diaries: { count: 0, oldestAt: null },
            reports: { count: 0, oldestAt: null },
            claims: { count: 1, oldestAt: claim.createdAt },
            transfers: { count: 0, oldestAt: null },
        });
    });
});

describe("the decision log", () => {
    it("lists decisions newest first, with their amounts", async () => {
        const { claim } = await createCompensationClaim();
        const { clinic } = await createPaidOrder();
        const { client } = await createReviewer();
        await postClaimDecision(claim.id, { decision: "approve", amount: 50_000 });
        await client.post(`/review/clinics/${clinic.id}/decision`, { decision: "reject", reason: "Suspended." });

        expect((await client.get("/review/decisions")).body.items).toMatchObject([
            { subjectName: clinic.nameEn, action: "revoke", amount: 680_000 },
            { subjectId: claim.id, action: "approve", amount: 50_000, reviewerNickname: "Reviewer" },
        ]);
    });

    it("has no entry for a refused decision", async () => {
        const { claim } = await createCompensationClaim();
        const { client } = await createReviewer();

        await postClaimDecision(claim.id, { decision: "approve", amount: 900_000 });

        expect((await client.get("/review/decisions")).body.items).toEqual([]);
    });

    it("rejects the deletion of an entry", async () => {
        await expect(database.delete(reviewDecisions)).rejects.toMatchObject({
            cause: { message: expect.stringContaining("append-only") },
        });
    });
});
