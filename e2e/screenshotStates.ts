import type { Page, Route } from "@playwright/test";
import { screenCases } from "./screens";
import { expect, test } from "./support/fixtures";
import { resolveScreenCase, waitUntilSettled } from "./support/screens";

const SKELETON_TIMEOUT_MS = 2000;
const SERVER_ERROR = { code: "internal_error", message: "Something went wrong on our side. Please try again." };

const isHealthCheck = (route: Route) => route.request().url().endsWith("/health");

/** How the API behaves in each state. */
const API_BEHAVIOURS = {
    loading: (route: Route) => (isHealthCheck(route) ? route.continue() : undefined),
    error: (route: Route) =>
        isHealthCheck(route)
            ? route.continue()
            : route.fulfill({ status: 500, json: SERVER_ERROR, headers: { "access-control-allow-origin": "*" } }),
    offline: (route: Route) => route.abort("internetdisconnected"),
};

/** A screen that renders without data has no skeleton, and is captured as it is. */
async function waitForSkeleton(page: Page) {
    await expect(page.getByRole("main").first()).toBeVisible();
    const skeleton = page.getByRole("progressbar").first();
    // A form can be complete without a response. It cannot settle either, since its requests never finish.
    await skeleton.waitFor({ timeout: SKELETON_TIMEOUT_MS }).catch(() => undefined);
}

for (const screenCase of screenCases.filter(
    ({ prepare, login, skipsStates }) => !prepare && login !== "new" && !skipsStates,
)) {
    for (const [state, handleRoute] of Object.entries(API_BEHAVIOURS)) {
        test(`${screenCase.name} ${state}`, async ({ api, openApp }) => {
            const { path, ...options } = await resolveScreenCase(screenCase, api);
            const page = await openApp(path, {
                ...options,
                beforeLoad: (page) => page.route(`${api.url}/**`, handleRoute),
            });
            await (state === "loading" ? waitForSkeleton(page) : waitUntilSettled(page));
            await page.screenshot({ path: `screenshots/${state}/${screenCase.name}.png`, scale: "css" });
        });
    }
}
