import { describe, expect, it } from "vitest";
import { createReviewer, createUser } from "../factories/accounts";
import { approveDiary, buildEntry, decideDiary, submitDiary } from "../factories/diaries";
import { createRedeemedOrder } from "../factories/orders";
import { createPhoto } from "../factories/photos";
import { guestClient, type ApiClient } from "../support/api-client";
import { app, SHANGHAI } from "../support/test-server";

const SECRET_WORD = "zebracrossing";
const REJECTION = { decision: "reject", reason: "It shows another person." };

async function createFixture() {
    const fixture = await createRedeemedOrder();
    const photoKey = await createPhoto(fixture.buyer.id);
    const secretEntry = buildEntry({ title: SECRET_WORD, text: `${SECRET_WORD} is not public`, photoKeys: [photoKey] });
    return { ...fixture, photoKey, secretEntry };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function submitSecretDiary({ buyerClient, order, secretEntry }: Fixture): Promise<string> {
    return (await submitDiary(buyerClient, { orderId: order.id, entries: [secretEntry] })).body.id;
}

async function submitSecretChange(
    { buyerClient, order, secretEntry }: Fixture,
    change: "edit" | "addition",
): Promise<string> {
    const { body: diary } = await submitDiary(buyerClient, { orderId: order.id });
    await approveDiary(diary.id);
    const id = change === "edit" ? diary.entries[0].id : undefined;
    await buyerClient.patch(`/diaries/${diary.id}`, { entries: [{ ...secretEntry, id }] });
    return diary.id;
}

async function rejectDiary(diaryId: string) {
    await decideDiary(diaryId, REJECTION);
    return diaryId;
}

const SCENARIOS: [string, (fixture: Fixture) => Promise<string>][] = [
    ["a pending diary", submitSecretDiary],
    ["a rejected diary", async (fixture) => rejectDiary(await submitSecretDiary(fixture))],
    ["a hidden diary", async (fixture) => rejectDiary((await approveDiary(await submitSecretDiary(fixture))).id)],
    ["a pending new entry", (fixture) => submitSecretChange(fixture, "addition")],
    ["a pending edit", (fixture) => submitSecretChange(fixture, "edit")],
    ["a rejected edit", async (fixture) => rejectDiary(await submitSecretChange(fixture, "edit"))],
];

/** Calls every GET route of the app with each related id, and returns the paths that disclose the entry. */
async function listDisclosingPaths(client: ApiClient, fixture: Fixture, diaryId: string) {
    const { treatment, clinic, doctor, order, listing, photoKey } = fixture;
    const ids = [diaryId, treatment.id, clinic.id, doctor.id, order.id, listing.id];
    const routePaths = app.routes.filter(({ method }) => method === "GET").map(({ path }) => path);
    const paths = new Set(routePaths.flatMap((path) => ids.map((id) => path.replace(/:\w+/g, id))));
    const disclosingPaths: string[] = [];
    for (const path of paths) {
        const { bytes } = await client.get(`${path}?cityCode=${SHANGHAI}&dayNumber=1&query=eyelid&type=diary`);
        if (bytes.includes(SECRET_WORD) || bytes.includes(photoKey)) disclosingPaths.push(path.replace(diaryId, ":id"));
    }
    for (const path of [`/media/${photoKey}`, `/media/${photoKey}?width=160`]) {
        if ((await client.get(path)).status === 200) disclosingPaths.push(path.replace(photoKey, ":photoKey"));
    }
    return disclosingPaths;
}

describe.each(SCENARIOS)("the text and photo of %s", (_description, arrangeDiary) => {
    it("reach no guest, other user, clinic or doctor by any route", async () => {
        const fixture = await createFixture();
        const diaryId = await arrangeDiary(fixture);
        const clients = [guestClient, (await createUser()).client, fixture.operatorClient, fixture.doctorClient];

        const pathsByClient = await Promise.all(clients.map((client) => listDisclosingPaths(client, fixture, diaryId)));

        expect(pathsByClient).toEqual([[], [], [], []]);
    });

    it("reach the author and reviewers", async () => {
        const fixture = await createFixture();
        const diaryId = await arrangeDiary(fixture);

        for (const client of [fixture.buyerClient, (await createReviewer()).client]) {
            const paths = await listDisclosingPaths(client, fixture, diaryId);
            expect(paths).toEqual(expect.arrayContaining(["/diaries/:id", "/media/:photoKey"]));
        }
    });

    it("cannot be probed by search", async () => {
        await arrangeDiary(await createFixture());

        expect((await guestClient.get(`/search?type=diary&query=${SECRET_WORD}`)).body.items).toEqual([]);
    });
});

describe("an approved diary", () => {
    it("shows its text and photo to a guest", async () => {
        const fixture = await createFixture();
        const diary = await approveDiary(await submitSecretDiary(fixture));

        const paths = await listDisclosingPaths(guestClient, fixture, diary.id);

        expect(paths).toEqual(expect.arrayContaining(["/diaries", "/diaries/:id", "/search", "/media/:photoKey"]));
    });

    it("withholds its order id from readers", async () => {
        const diary = await approveDiary(await submitSecretDiary(await createFixture()));

        expect((await guestClient.get(`/diaries/${diary.id}`)).body.orderId).toBeNull();
    });
});
