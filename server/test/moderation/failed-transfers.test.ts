import { describe, expect, it } from "vitest";
import { createReviewer } from "../factories/accounts";
import { createCompensationClaim, postClaimDecision } from "../factories/claims";
import { dependencies, runQueuedJobs } from "../support/test-server";

async function createFailedTransfer() {
    const { claim, buyerClient } = await createCompensationClaim();
    const { client: reviewerClient } = await createReviewer();
    await postClaimDecision(claim.id, { decision: "approve" });
    dependencies.paymentGateway.setTransferOutcome("fail");
    await runQueuedJobs();
    dependencies.paymentGateway.setTransferOutcome("succeed");
    const [transfer] = (await reviewerClient.get("/review/transfers")).body.items;
    const getClaim = async () => (await buyerClient.get(`/claims/${claim.id}`)).body;
    return { transfer, transferPath: `/review/transfers/${transfer.id}`, reviewerClient, getClaim };
}

describe("a failed transfer", () => {
    it("is listed while its claim stays approved", async () => {
        const { transfer, getClaim } = await createFailedTransfer();

        expect(transfer).toMatchObject({ type: "compensation", amount: 200_000 });
        expect(await getClaim()).toMatchObject({ state: "approved", transferState: "failed" });
    });

    it("pays the claim when it is retried", async () => {
        const { transferPath, reviewerClient, getClaim } = await createFailedTransfer();

        await reviewerClient.post(`${transferPath}/retry`);
        await runQueuedJobs();

        expect((await getClaim()).state).toBe("paid");
        expect(dependencies.paymentGateway.listReturnedAmounts()).toEqual([200_000]);
    });

    it("pays the claim without the gateway when it is recorded as manual", async () => {
        const { transferPath, reviewerClient, getClaim } = await createFailedTransfer();

        await reviewerClient.post(`${transferPath}/manual-payment`, { reference: "BANK-0042" });
        await runQueuedJobs();

        expect((await getClaim()).state).toBe("paid");
        expect(dependencies.paymentGateway.listReturnedAmounts()).toEqual([]);
    });

    it("accepts only one of a simultaneous retry and manual payment", async () => {
        const { transferPath, reviewerClient } = await createFailedTransfer();

        const responses = await Promise.all([
            reviewerClient.post(`${transferPath}/retry`),
            reviewerClient.post(`${transferPath}/manual-payment`, { reference: "BANK-0042" }),
        ]);

        expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    });
});
