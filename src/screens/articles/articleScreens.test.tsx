import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildArticle } from "../../../test/fixtures/articles";
import { pressButton, pressControl } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const REVIEWER = buildUser({ role: "reviewer" });

describe("reading", () => {
    it("opens an article from the channel as a guest", async () => {
        mockApi.onGet("/articles").reply(200, buildPage([buildArticle()]));
        mockApi.onGet("/articles/article-1").reply(200, buildArticle());
        await renderApp({ path: "design" });

        await pressButton(/Facial proportions/);

        expect(await screen.findByRole("heading", { name: "Why selfies mislead" })).toBeOnTheScreen();
    });

    it("renders link, image and HTML syntax as plain text", async () => {
        const body = "[Buy](https://shop.test) ![Result](https://shop.test/a.png) <b>Offer</b>";
        mockApi.onGet("/articles/article-1").reply(200, buildArticle({ body }));

        await renderApp({ path: "articles/article-1" });

        expect(await screen.findByText(body)).toBeOnTheScreen();
    });
});

describe("editing", () => {
    it("labels an unpublished article as a draft", async () => {
        mockApi.onGet("/review/articles").reply(200, buildPage([buildArticle({ publishedAt: null })]));

        await renderApp({ path: "review/articles", user: REVIEWER });

        expect(await screen.findByText("Draft")).toBeOnTheScreen();
    });

    it("saves both languages", async () => {
        const texts = {
            title: "比例",
            summary: "摘要",
            body: "正文",
            titleEn: "",
            summaryEn: "",
            bodyEn: "",
            photoKey: null,
            published: true,
        };
        mockApi.onGet("/review/articles/article-1").reply(200, { id: "article-1", ...texts });
        mockApi.onPut("/review/articles/article-1").reply(200, { id: "article-1", ...texts });
        await renderApp({ path: "review/articles/edit?articleId=article-1", user: REVIEWER });

        await pressControl("tab", "English (optional)");
        await userEvent.paste(screen.getByLabelText("Title"), "Proportions");
        await pressButton("Save");

        await waitFor(() =>
            expect(JSON.parse(mockApi.history.put[0].data)).toEqual({ ...texts, titleEn: "Proportions" }),
        );
    });

    it("names the hidden language whose fields are missing", async () => {
        await renderApp({ path: "review/articles/edit", user: REVIEWER });
        await pressControl("tab", "English (optional)");

        await pressButton("Save");

        expect(await screen.findByText("Please complete the Chinese version.")).toBeOnTheScreen();
    });
});
