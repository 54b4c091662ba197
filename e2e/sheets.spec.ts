import type { Page } from "@playwright/test";
import { clickButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { waitForSheet } from "./support/sheets";

let page: Page;

/** React flushes effects at once after a `resize` event. Deferred, a resize renders as a timer or a response does. */
function deferResizeListeners() {
    const viewport = visualViewport!;
    const addListener = viewport.addEventListener.bind(viewport);
    viewport.addEventListener = (type: string, listener: () => void) => addListener(type, () => setTimeout(listener));
}

test.beforeEach(async ({ api, openApp }) => {
    page = await openApp("/diary-editor", {
        account: await api.createConsumer(),
        beforeLoad: (page) => page.addInitScript(deferResizeListeners),
    });
    await clickButton(page, "Add photo");
    await waitForSheet(page);
});

function tapBackdrop() {
    return page.mouse.click(195, 200);
}

test("a tap on the backdrop removes the sheet", async () => {
    await tapBackdrop();

    await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a downward drag removes the sheet", async () => {
    await page.getByRole("dialog").getByRole("heading").hover();
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a sheet is removed although it renders continuously on a slow processor", async () => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setCPUThrottlingRate", { rate: 4 });
    await page.evaluate(() => setInterval(() => visualViewport?.dispatchEvent(new Event("resize"))));

    await tapBackdrop();

    await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a sheet that is opened again while it slides out stays open", async () => {
    const closeButton = await page.getByRole("dialog").getByRole("button", { name: "Close" }).elementHandle();

    await page.getByRole("button", { name: "Add photo" }).evaluate((openButton: HTMLElement, closeButton) => {
        (closeButton as HTMLElement).click();
        return new Promise((resolve) => setTimeout(() => resolve(openButton.click()), 50));
    }, closeButton);

    await waitForSheet(page);
});
