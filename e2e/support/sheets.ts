import { expect, type Page } from "@playwright/test";

/** Waits until the sheet has slid in. An earlier click would scroll to a control that no user could reach yet. */
export async function waitForSheet(page: Page) {
    const closeButton = page.getByRole("dialog").getByRole("button", { name: "Close" });
    await expect(closeButton).toBeInViewport({ ratio: 1 });
    await closeButton.click({ trial: true });
}
