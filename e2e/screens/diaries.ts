import { expect, type Page } from "@playwright/test";
import { getArtworkPath, type Account, type Api } from "../support/api";
import { pickFromLibrary } from "../support/photoLibrary";
import type { ScreenCase, SelectText } from "../support/screens";

async function getCasePath({ api }: { api: Api }) {
    const { items } = await api.get("/diaries?isCase=true&category=eye");
    return `/diaries/${items.find(({ commentCount }: { commentCount: number }) => commentCount > 3).id}`;
}

async function getOwnDiaryId(account: Account, expectedStatus: string) {
    const { items } = await account.get("/me/diaries");
    return items.find(({ status }: { status: string }) => status === expectedStatus).id;
}

async function getOwnDiaryPath(account: Account, expectedStatus: string) {
    return `/diaries/${await getOwnDiaryId(account, expectedStatus)}`;
}

async function getOrderEditorPath({ account }: { account: Account }) {
    const { items } = await account.get("/me/diary-orders");
    return `/diary-editor?orderId=${items[0].id}`;
}

async function writeEntry(page: Page, text: SelectText) {
    await page
        .getByLabel(text("How is it going?", "今天感觉怎么样？"))
        .fill(text("A little tender, and no bruising so far.", "有一点酸胀，目前没有淤青，睡得也还不错。"));
    await page.getByRole("button", { name: text("Add photo", "添加照片") }).click();
    await pickFromLibrary(
        page.getByRole("button", { name: text("Choose from library", "从相册选择") }),
        ["diary-eye-a-before.webp", "diary-eye-a-day-1.webp"].map(getArtworkPath),
    );
    await page.getByRole("button", { name: text("Remove photo 2", "移除第 2 张照片") }).waitFor();
}

export const diaryScreens: ScreenCase[] = [
    { name: "diary-feed", isMain: true, path: "/diaries" },
    {
        name: "diary-feed-filtered",
        path: "/diaries",
        prepare: (page, text) => page.getByRole("checkbox", { name: text("Skin", "皮肤"), exact: true }).click(),
    },
    { name: "diary-list-empty", path: "/diary-list?category=other&isCase=true" },
    { name: "diary-case-zone", path: "/cases" },
    { name: "diary-detail", isMain: true, path: getCasePath },
    {
        name: "diary-comments",
        path: getCasePath,
        async prepare(page) {
            await page.getByRole("button", { name: /^\d+ (comments|条评论)$/ }).click();
            await expect(page.getByRole("button", { name: /’s comment$|的评论$/ }).last()).toBeInViewport({ ratio: 1 });
        },
    },
    {
        name: "diary-options",
        path: getCasePath,
        prepare: (page, text) =>
            page.getByRole("button", { name: text("More options", "更多操作"), exact: true }).click(),
    },
    {
        name: "diary-report",
        login: "consumer",
        path: getCasePath,
        async prepare(page, text) {
            await page.getByRole("button", { name: text("More options", "更多操作"), exact: true }).click();
            const reportOption = page.getByRole("button", { name: text("Report diary", "举报日记") });
            await expect(reportOption).toBeInViewport({ ratio: 1 });
            await reportOption.click();
            await expect(page.getByRole("button", { name: text("Send report", "提交举报") })).toBeInViewport({
                ratio: 1,
            });
            await page.getByRole("radio", { name: text("Fake or misleading", "虚假或误导") }).click();
        },
    },
    {
        name: "diary-detail-own",
        skipsStates: true,
        login: "consumer",
        path: ({ account }) => getOwnDiaryPath(account, "published"),
    },
    {
        name: "diary-detail-hidden",
        skipsStates: true,
        login: "consumer",
        path: ({ account }) => getOwnDiaryPath(account, "hidden"),
    },
    { name: "diary-editor-new", isMain: true, login: "consumer", path: "/diary-editor" },
    {
        name: "diary-editor-subject",
        login: "consumer",
        path: "/diary-editor",
        prepare: (page, text) => page.getByText(text("Choose an order or a treatment", "选择订单或项目")).click(),
    },
    {
        name: "diary-editor-errors",
        login: "consumer",
        path: "/diary-editor",
        prepare: (page, text) => page.getByRole("button", { name: text("Submit for review", "提交审核") }).click(),
    },
    {
        name: "diary-editor-update",
        login: "consumer",
        path: async ({ account }) =>
            `/diary-editor?diaryId=${await getOwnDiaryId(account, "hidden")}&isResubmission=true`,
    },
    { name: "diary-editor", login: "consumer", path: getOrderEditorPath, prepare: writeEntry },
    {
        name: "diary-own-list",
        login: "consumer",
        path: "/my-diaries",
        async prepare(page, text) {
            await page.getByRole("button", { name: text("Write a diary", "写日记"), exact: true }).click();
            await writeEntry(page, text);
            await page
                .getByRole("button", { name: text("Close", "关闭") })
                .first()
                .click();
            await page.getByText(text("Drafts on this phone", "本机草稿")).waitFor();
        },
    },
    { name: "diary-own-list-submitted", login: "consumer", path: "/my-diaries" },
    { name: "diary-own-list-empty", login: "new", path: "/my-diaries" },
    { name: "diary-editor-provider", skipsStates: true, login: "clinic", path: "/diary-editor" },
];
