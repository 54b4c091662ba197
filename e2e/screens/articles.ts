import type { Api } from "../support/api";
import { EMPTY_PAGE, replaceResponses } from "../support/responses";
import type { ScreenCase } from "../support/screens";

async function getNewestArticleId(api: Api): Promise<string> {
    return (await api.get("/articles")).items[0].id;
}

const getEditorPath: ScreenCase["path"] = async ({ api }) =>
    `/review/articles/edit?articleId=${await getNewestArticleId(api)}`;

export const articleScreens: ScreenCase[] = [
    { name: "design-channel", path: "/design" },
    { name: "design-channel-empty", path: "/design", prepare: replaceResponses({ "/articles": EMPTY_PAGE }) },
    { name: "design-article", path: async ({ api }) => `/articles/${await getNewestArticleId(api)}` },
    { name: "article-manager", login: "reviewer", path: "/review/articles" },
    {
        name: "article-manager-empty",
        login: "reviewer",
        path: "/review/articles",
        prepare: replaceResponses({ "/review/articles": EMPTY_PAGE }),
    },
    { name: "article-editor", login: "reviewer", path: getEditorPath },
    {
        name: "article-editor-errors",
        login: "reviewer",
        path: "/review/articles/edit",
        prepare: (page, text) => page.getByRole("button", { name: text("Save", "保存"), exact: true }).click(),
    },
    {
        name: "article-preview",
        login: "reviewer",
        path: getEditorPath,
        prepare: (page, text) => page.getByRole("button", { name: text("Preview", "预览") }).click(),
    },
];
