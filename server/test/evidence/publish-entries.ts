import { createReviewer } from "../factories/accounts";
import type { ApiClient } from "../support/api-client";

interface DiaryInput {
    orderId?: string;
    treatmentId?: string;
    entries: { dayNumber: number; text: string }[];
}

/** Submits a diary, has a reviewer approve it, and returns its id. */
export async function publishEntries(authorClient: ApiClient, input: DiaryInput): Promise<string> {
    const headers = { "idempotency-key": crypto.randomUUID() };
    const { body: diary } = await authorClient.post("/diaries", input, { headers });
    const reviewer = await createReviewer();
    const decision = await reviewer.client.post(`/review/diaries/${diary.id}/decision`, { decision: "approve" });
    if (decision.status !== 200) throw new Error(`Expected status 200, received ${decision.status}`);
    return diary.id;
}
