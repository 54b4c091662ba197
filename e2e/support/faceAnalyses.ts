import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { getArtworkPath, type Account } from "./api";

export const PORTRAIT_FILE_NAME = "face-analysis-sample.webp";

export async function createFaceAnalysis(account: Account, { saved = false, fileName = PORTRAIT_FILE_NAME } = {}) {
    const photoKey = await account.uploadArtwork(fileName);
    const analysis = await account.post("/face-analyses", { photoKey, consentVersion: 1 });
    return saved ? account.post(`/face-analyses/${analysis.id}/save`) : analysis;
}

/** Returns a photo of two portraits side by side, drawn in the page's browser. */
export async function createTwoFacePhoto(page: Page) {
    const portraits = await Promise.all(
        [PORTRAIT_FILE_NAME, "doctor-man-short.webp"].map((name) => readFile(getArtworkPath(name), "base64")),
    );
    const canvasPage = await page.context().newPage();
    const images = portraits.map((portrait) => `<img src="data:image/webp;base64,${portrait}" width="180">`);
    await canvasPage.setContent(`<main style="display: inline-flex; align-items: center">${images.join("")}</main>`);
    const buffer = await canvasPage.getByRole("main").screenshot({ type: "jpeg" });
    await canvasPage.close();
    return { name: "friends.jpg", mimeType: "image/jpeg", buffer };
}
