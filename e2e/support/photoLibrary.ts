import type { Locator } from "@playwright/test";

/** Presses `libraryButton` and picks `files` in the library that it opens. */
export async function pickFromLibrary(libraryButton: Locator, files: Parameters<Locator["setInputFiles"]>[0]) {
    const [fileChooser] = await Promise.all([libraryButton.page().waitForEvent("filechooser"), libraryButton.click()]);
    await fileChooser.setFiles(files);
}
