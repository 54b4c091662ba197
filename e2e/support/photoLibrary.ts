import type { Locator, Page } from "@playwright/test";
import { getArtworkPath } from "./api";
import type { SelectText } from "./screens";

export const DIARY_PHOTO_PATHS = ["diary-eye-a-before.webp", "diary-eye-a-day-30.webp"].map(getArtworkPath);

/** Presses `libraryButton` and picks `files` in the library that it opens. */
export async function pickFromLibrary(libraryButton: Locator, files: Parameters<Locator["setInputFiles"]>[0]) {
    const [fileChooser] = await Promise.all([libraryButton.page().waitForEvent("filechooser"), libraryButton.click()]);
    await fileChooser.setFiles(files);
}

/** Adds library photos through the first photo grid on the page. */
export async function addLibraryPhotos(
    page: Page,
    files: Parameters<typeof pickFromLibrary>[1],
    text: SelectText = (english) => english,
) {
    await page.getByRole("button", { name: text("Add photo", "添加照片") }).click();
    await pickFromLibrary(page.getByRole("button", { name: text("Choose from library", "从相册选择") }), files);
}
