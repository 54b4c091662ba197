import type { ScreenCase } from "./screens";

/** For the empty state of a list that the demo data fills. */
export function replaceResponses(bodiesByPath: Record<string, object>): ScreenCase["prepare"] {
    return async (page) => {
        const apiUrl = await page.evaluate(() => localStorage.getItem("apiUrl"));
        for (const [path, json] of Object.entries(bodiesByPath)) {
            await page.route(`${apiUrl}${path}*`, (route) =>
                route.fulfill({ json, headers: { "access-control-allow-origin": "*" } }),
            );
        }
        await page.reload();
    };
}

export const EMPTY_PAGE = { items: [], nextCursor: null };
