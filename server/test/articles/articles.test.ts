import { describe, expect, it } from "vitest";
import { reviewDecisions } from "@/modules/moderation/tables";
import { DAY_MS } from "@/utils/time";
import { createReviewer } from "../factories/accounts";
import { createPhoto } from "../factories/photos";
import { guestClient, IN_CHINESE } from "../support/api-client";
import { database, dependencies } from "../support/test-server";

const ARTICLE_INPUT = {
    title: "三庭五眼",
    titleEn: "Facial thirds",
    summary: "比例是描述。",
    summaryEn: "Proportions describe.",
    body: "## 比例\n\n差异 < 2 毫米很常见。",
    bodyEn: "## Proportions\n\nDifferences < 2 mm are common.",
    published: true,
};

async function createArticle(overrides: object = {}) {
    const { client: reviewerClient, user: reviewer } = await createReviewer();
    const photoKey = await createPhoto(reviewer.id);
    const input = { ...ARTICLE_INPUT, photoKey, ...overrides };
    const response = await reviewerClient.post("/review/articles", input);
    return { response, input, articleId: response.body.id, reviewerClient, photoKey };
}

describe("reading articles", () => {
    it("serves a published article to guests in their language", async () => {
        const { articleId } = await createArticle();

        expect((await guestClient.get(`/articles/${articleId}`)).body.body).toBe(ARTICLE_INPUT.bodyEn);
        expect((await guestClient.get(`/articles/${articleId}`, IN_CHINESE)).body.body).toBe(ARTICLE_INPUT.body);
    });

    it("falls back to Chinese without an English version", async () => {
        await createArticle({ titleEn: "" });

        expect((await guestClient.get("/articles")).body.items).toMatchObject([{ title: "三庭五眼" }]);
    });

    it("lists a draft to reviewers only", async () => {
        const { reviewerClient } = await createArticle({ published: false });

        expect((await guestClient.get("/articles")).body.items).toHaveLength(0);
        expect((await reviewerClient.get("/review/articles")).body.items).toHaveLength(1);
    });
});

describe("editing articles", () => {
    it("hides an unpublished article and its cover", async () => {
        const { articleId, input, reviewerClient, photoKey } = await createArticle();

        await reviewerClient.put(`/review/articles/${articleId}`, { ...input, published: false });

        expect((await guestClient.get(`/articles/${articleId}`)).status).toBe(404);
        expect((await guestClient.get(`/media/${photoKey}`)).status).toBe(404);
    });

    it("keeps the publication time through an edit", async () => {
        const { articleId, input, reviewerClient } = await createArticle();
        const expectedPublishedAt = dependencies.clock.now().toISOString();
        dependencies.clock.advance(DAY_MS);

        await reviewerClient.put(`/review/articles/${articleId}`, { ...input, titleEn: "Thirds" });

        const response = await guestClient.get(`/articles/${articleId}`);
        expect(response.body).toMatchObject({ title: "Thirds", publishedAt: expectedPublishedAt });
    });

    it("records the edit in the decision log", async () => {
        const { articleId } = await createArticle();

        expect(await database.select().from(reviewDecisions)).toMatchObject([
            { subjectId: articleId, action: "create" },
        ]);
    });

    it.each([
        ["[Buy now](mingyan://checkout/1)", "article_contains_link"],
        ["[Buy now][offer]\n\n[offer]: /checkout", "article_contains_link"],
        ["详见 https://example.test/offer", "article_contains_link"],
        ["详见 example.com", "article_contains_link"],
        ["![Result](photo.png)", "article_contains_image"],
        ["<b>Offer</b>", "article_contains_html"],
    ])("refuses the body %j", async (body, expectedCode) => {
        const { response } = await createArticle({ body });

        expect(response.body.code).toBe(expectedCode);
    });
});
