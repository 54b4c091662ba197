import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { createApi, type Account, type Api } from "./api";
import { trackPhotoRequests } from "./photoRequests";
import { startApiServer, startPreviewServer } from "./servers";

export { expect };

interface OpenOptions {
    account?: Account;
    /** Written to the phone's storage, as JSON by key, before the app loads. */
    storedItems?: Record<string, unknown>;
    /** Runs before the app loads. */
    beforeLoad?: (page: Page) => Promise<unknown>;
}

interface TestFixtures {
    api: Api;
    /** Opens `path` on a new phone, with its own storage. Confirmation dialogs are accepted. */
    openApp(path: string, options?: OpenOptions): Promise<Page>;
}

interface WorkerFixtures {
    hasDemoData: boolean;
    apiServer: { url: string; databaseUrl: string };
    previewUrl: string;
}

/** The browser logs each refused or failed request, which the app handles and tests provoke. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<TestFixtures, WorkerFixtures>({
    hasDemoData: [true, { option: true, scope: "worker" }],
    apiServer: [
        async ({ hasDemoData }, use) => {
            const server = await startApiServer({ hasDemoData });
            await use(server);
            await server.stop();
        },
        { scope: "worker", timeout: 180_000 },
    ],
    previewUrl: [
        async ({}, use) => {
            const server = await startPreviewServer();
            await use(server.url);
            server.stop();
        },
        { scope: "worker" },
    ],
    api: ({ apiServer }, use) => use(createApi(apiServer.url)),
    async openApp({ browser, api, previewUrl }, use) {
        const contexts: BrowserContext[] = [];
        const consoleProblems: string[] = [];

        await use(async (path, { account, storedItems = {}, beforeLoad } = {}) => {
            const localStorage = [{ name: "apiUrl", value: api.url }];
            if (account) localStorage.push({ name: "session", value: JSON.stringify(account.session) });
            for (const [name, item] of Object.entries(storedItems)) {
                localStorage.push({ name, value: JSON.stringify(item) });
            }
            const context = await browser.newContext({
                baseURL: previewUrl,
                storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
            });
            contexts.push(context);

            const page = await context.newPage();
            trackPhotoRequests(page);
            page.on("dialog", (dialog) => dialog.accept());
            page.on("pageerror", (error) => consoleProblems.push(error.stack ?? error.message));
            page.on("console", (message) => {
                const isProblem =
                    ["error", "warning"].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text());
                if (isProblem) consoleProblems.push(message.text());
            });
            const devTools = await context.newCDPSession(page);
            await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });
            await beforeLoad?.(page);
            await page.goto(path);
            return page;
        });

        for (const context of contexts) await context.close();
        expect(consoleProblems).toEqual([]);
    },
});

/** Makes the API unreachable or reachable again, while the preview's own files still load. */
export async function setApiReachable(page: Page, api: Api, isReachable: boolean) {
    if (isReachable) await page.unroute(`${api.url}/**`);
    else await page.route(`${api.url}/**`, (route) => route.abort("internetdisconnected"));
    await page.evaluate(() => {
        window.dispatchEvent(new Event("online"));
        (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event("change"));
    });
}
