import type { Account } from "../support/api";
import { addLibraryPhotos, DIARY_PHOTO_PATHS } from "../support/photoLibrary";
import type { ScreenCase } from "../support/screens";

async function getClaimFormPath({ account }: { account: Account }) {
    const { items } = await account.get("/orders?state=redeemed");
    return `/orders/${items[0].id}/claim/compensation`;
}

export const photoScreens: ScreenCase[] = [
    {
        name: "photo-source",
        login: "new",
        path: "/diary-editor",
        prepare: (page, text) => page.getByRole("button", { name: text("Add photo", "添加照片") }).click(),
    },
    {
        name: "photo-cropper",
        login: "new",
        path: "/diary-editor",
        async prepare(page, text) {
            await addLibraryPhotos(page, DIARY_PHOTO_PATHS, text);
            await page.getByRole("button", { name: text("Crop photo 1", "裁剪第 1 张照片") }).click();
            await page.getByRole("tab", { name: text("Square", "方形") }).click();
        },
    },
    {
        name: "photo-upload-failed",
        login: "consumer",
        path: getClaimFormPath,
        async prepare(page, text) {
            let uploadCount = 0;
            await page.route("**/media", (route) => (++uploadCount === 2 ? route.abort() : route.continue()));
            await addLibraryPhotos(page, DIARY_PHOTO_PATHS, text);
            await page.getByRole("alert").scrollIntoViewIfNeeded();
        },
    },
];
