import type { Locator } from "@playwright/test";
import { addLibraryPhotos, DIARY_PHOTO_PATHS } from "./support/photoLibrary";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

function getNaturalSize(image: Locator) {
    return image.evaluate(async (element: HTMLImageElement) => {
        await element.decode();
        return { width: element.naturalWidth, height: element.naturalHeight };
    });
}

test("a large photo is reduced to 3 megapixels on the phone", async ({ api, openApp }) => {
    const page = await openApp("/diary-editor", { account: await api.createConsumer() });
    const dataUrl = await page.evaluate(() =>
        Object.assign(document.createElement("canvas"), { width: 3000, height: 4000 }).toDataURL("image/jpeg"),
    );
    const buffer = Buffer.from(dataUrl.split(",")[1], "base64");

    await addLibraryPhotos(page, { name: "large.jpg", mimeType: "image/jpeg", buffer });

    expect(await getNaturalSize(getButton(page, "View photo 1").locator("img"))).toEqual({ width: 1536, height: 2048 });
});

test("a file that is not an image is named in a message", async ({ api, openApp }) => {
    const page = await openApp("/diary-editor", { account: await api.createConsumer() });

    await addLibraryPhotos(page, { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("Plain text") });

    await expect(page.getByText("“notes.jpg” is damaged or isn’t an image.")).toBeVisible();
});

test("cropping replaces a photo with the framed area", async ({ api, openApp }) => {
    const page = await openApp("/diary-editor", { account: await api.createConsumer() });
    await addLibraryPhotos(page, DIARY_PHOTO_PATHS);
    const image = getButton(page, "View photo 1").locator("img");
    const { width } = await getNaturalSize(image);

    await getButton(page, "Crop photo 1").click();
    await page.getByRole("tab", { name: "Eyes only" }).click();
    await getButton(page, "Done").click();

    await expect.poll(() => getNaturalSize(image)).toEqual({ width, height: Math.round(width / 2.5) });
});

test("the viewer pages to the next photo and zooms on a double tap", async ({ api, openApp }) => {
    const page = await openApp("/diary-editor", { account: await api.createConsumer() });
    await addLibraryPhotos(page, DIARY_PHOTO_PATHS);
    await getButton(page, "View photo 1").click();

    await getButton(page, "Next photo").click();
    const image = page.getByRole("img", { name: "Photo 2" });
    await expect(image).toBeInViewport();
    await page.mouse.dblclick(195, 422, { delay: 40 });

    await expect.poll(async () => (await image.boundingBox())?.width).toBeCloseTo(390 * 2.5, 0);
});

test("dragging moves the before and after divider", async ({ api, openApp }) => {
    const { items } = await api.get("/diaries?isCase=true&category=eye");
    const page = await openApp(`/diaries/${items[0].id}`);
    const slider = page.getByRole("slider");

    await slider.hover();
    await page.mouse.down();
    const box = await slider.boundingBox();
    await page.mouse.move(1, box!.y + box!.height / 2, { steps: 30 });
    await page.mouse.up();

    await expect.poll(async () => Number(await slider.getAttribute("aria-valuenow"))).toBeLessThan(5);
});
