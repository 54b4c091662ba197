import type { Page } from "@playwright/test";
import { getArtworkPath } from "../support/api";
import { createFaceAnalysis, createTwoFacePhoto, PORTRAIT_FILE_NAME } from "../support/faceAnalyses";
import { pickFromLibrary } from "../support/photoLibrary";
import type { ScreenCase, SelectText } from "../support/screens";

async function agreeAndPick(page: Page, text: SelectText, files: Parameters<typeof pickFromLibrary>[1]) {
    await page.getByRole("checkbox").click();
    await pickFromLibrary(page.getByRole("button", { name: text("Library", "相册") }), files);
}

const createResultPath: ScreenCase["path"] = async ({ account }) =>
    `/face-analyses/${(await createFaceAnalysis(account)).id}`;

export const faceScreens: ScreenCase[] = [
    { name: "face-consent", path: "/face-analysis" },
    {
        name: "face-camera",
        login: "new",
        path: "/face-analysis",
        async prepare(page, text) {
            await page.context().grantPermissions(["camera"]);
            await page.getByRole("checkbox").click();
            await page.getByRole("button", { name: text("Take a photo", "拍照分析") }).click();
            await page.getByRole("button", { name: text("Take photo", "拍摄"), disabled: false }).waitFor();
        },
    },
    {
        name: "face-progress",
        login: "new",
        path: "/face-analysis",
        async prepare(page, text) {
            await page.route("**/face-analyses", () => undefined);
            await agreeAndPick(page, text, getArtworkPath(PORTRAIT_FILE_NAME));
            await page.getByText(text("Measuring your proportions", "正在测量面部比例")).waitFor();
            await page.clock.pauseAt(Date.now() + 700);
        },
    },
    {
        name: "face-error",
        login: "new",
        path: "/face-analysis",
        async prepare(page, text) {
            await agreeAndPick(page, text, await createTwoFacePhoto(page));
            await page.getByRole("alert").waitFor();
        },
    },
    { name: "face-result", isMain: true, login: "secondConsumer", path: createResultPath },
    {
        name: "face-result-method",
        login: "new",
        path: createResultPath,
        prepare: (page, text) => page.getByRole("button", { name: text("What the scales mean", "刻度的含义") }).click(),
    },
    {
        name: "face-saved",
        login: "secondConsumer",
        async path({ account }) {
            if ((await account.get("/face-analyses")).items.length === 0) {
                await createFaceAnalysis(account, { saved: true, fileName: "diary-skin-a-before.webp" });
                await createFaceAnalysis(account, { saved: true });
            }
            return "/face-analyses";
        },
    },
    { name: "face-saved-empty", login: "new", path: "/face-analyses" },
    { name: "face-saved-signed-out", skipsStates: true, path: "/face-analyses" },
    {
        name: "photo-viewer",
        login: "new",
        path: createResultPath,
        prepare: (page, text) => page.getByRole("button", { name: text("View the photo", "查看照片") }).click(),
    },
];
