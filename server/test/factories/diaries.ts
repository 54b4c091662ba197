import { expect } from "vitest";
import type { ApiClient } from "../support/api-client";
import { createReviewer, createUser } from "./accounts";
import { createTreatment } from "./catalog";
import { createRedeemedOrder } from "./orders";

export interface EntryFields {
    id?: string;
    dayNumber?: number;
    title?: string;
    text?: string;
    photoKeys?: string[];
}

export function buildEntry(overrides: EntryFields = {}) {
    return { dayNumber: 1, text: "Swollen, but not painful.", photoKeys: [], ...overrides };
}

export function submitDiary(client: ApiClient, body: object, idempotencyKey: string = crypto.randomUUID()) {
    return client.post(
        "/diaries",
        { entries: [buildEntry()], ...body },
        { headers: { "idempotency-key": idempotencyKey } },
    );
}

export async function decideDiary(diaryId: string, body: object) {
    const reviewer = await createReviewer();
    return reviewer.client.post(`/review/diaries/${diaryId}/decision`, body);
}

export async function approveDiary(diaryId: string) {
    const response = await decideDiary(diaryId, { decision: "approve" });
    expect(response.status).toBe(200);
    return response.body;
}

interface DiaryOptions {
    author?: Awaited<ReturnType<typeof createUser>>;
    treatmentId?: string;
    entries?: EntryFields[];
}

/** Submits an unverified diary through the API. */
export async function createPendingDiary(options: DiaryOptions = {}) {
    const author = options.author ?? (await createUser());
    const treatmentId = options.treatmentId ?? (await createTreatment()).id;
    const response = await submitDiary(author.client, {
        treatmentId,
        entries: (options.entries ?? [{}]).map(buildEntry),
    });
    expect(response.status).toBe(200);
    return { diary: response.body, author: author.user, authorClient: author.client };
}

export async function createPublishedDiary(options: DiaryOptions = {}) {
    const fixture = await createPendingDiary(options);
    return { ...fixture, diary: await approveDiary(fixture.diary.id) };
}

/** Publishes a diary for a new redeemed order, whose treatment has a recovery time of 14 days. */
export async function createVerifiedDiary(entries: EntryFields[] = [{}]) {
    const fixture = await createRedeemedOrder();
    const response = await submitDiary(fixture.buyerClient, {
        orderId: fixture.order.id,
        entries: entries.map(buildEntry),
    });
    return { ...fixture, diary: await approveDiary(response.body.id) };
}

export async function listDiaryIds(client: ApiClient, query = "") {
    const response = await client.get(`/diaries?${query}`);
    return response.body.items.map(({ id }: { id: string }) => id);
}

/** Submits a diary, has a reviewer approve it, and returns its id. */
export async function publishEntries(authorClient: ApiClient, input: object): Promise<string> {
    const response = await submitDiary(authorClient, input);
    return (await approveDiary(response.body.id)).id;
}
