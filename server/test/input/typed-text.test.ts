import { describe, expect, it } from "vitest";
import { createUser } from "../factories/accounts";
import { createTreatment } from "../factories/catalog";
import { buildEntry, createPublishedDiary, submitDiary } from "../factories/diaries";
import { guestClient } from "../support/api-client";

const FAMILY_EMOJI = "👩\u200d👩\u200d👧";

async function saveNickname(nickname: string) {
    const { client } = await createUser();
    return (await client.patch("/me", { nickname })).body;
}

async function searchTreatmentIds(query: string) {
    const { body } = await guestClient.get(`/search?${new URLSearchParams({ query, type: "treatment" })}`);
    return body.items.map(({ id }: { id: string }) => id);
}

describe("a nickname", () => {
    it.each(["\u3000安琪\u00a0", "\u202d安琪\u202c", "\ufeff安\u200b琪", "\u200b 安琪 \u200e"])(
        "is stored without the padding and invisible characters of %j",
        async (nickname) => {
            expect((await saveNickname(nickname)).nickname).toBe("安琪");
        },
    );

    it.each([FAMILY_EMOJI, "安琪❤\ufe0f", "𠮷田", "Ａｎｑｉ（上海）"])(
        "is stored unchanged for %j",
        async (nickname) => {
            expect((await saveNickname(nickname)).nickname).toBe(nickname);
        },
    );

    it.each(["\u200b", "\u3164", "\u200d \ufe0f"])("is refused as empty for %j", async (nickname) => {
        expect((await saveNickname(nickname)).code).toBe("input_too_small");
    });

    it("is refused with the cause when it ends in half an emoji", async () => {
        expect((await saveNickname("安琪\ud83d")).code).toBe("invalid_characters");
    });
});

describe("a diary's text", () => {
    it("does not reach 20 characters by zero-width spaces", async () => {
        const { client } = await createUser();
        const entries = [buildEntry({ text: `还不错${"\u200b".repeat(20)}` })];

        const response = await submitDiary(client, { treatmentId: (await createTreatment()).id, entries });

        expect(response.body.code).toBe("diary_text_too_short");
    });

    it("is shortened to a title without splitting an emoji", async () => {
        const firstCharacters = "字".repeat(79);

        const { diary } = await createPublishedDiary({ entries: [{ text: `${firstCharacters}${FAMILY_EMOJI}后记` }] });

        expect(diary.title).toBe(`${firstCharacters}${FAMILY_EMOJI}…`);
    });
});

describe("a search query", () => {
    it.each(["\u3000双眼皮 ", "双眼皮👀", "ＤＯＵＢＬＥ", "eye\u00adlid", "dou\u200bble", "\u202d双眼皮\u202c"])(
        "finds the treatment for %j",
        async (query) => {
            const treatment = await createTreatment();

            expect(await searchTreatmentIds(query)).toEqual([treatment.id]);
        },
    );
});
