import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import which from "which";

const screenshotTests = { testMatch: "screenshots.ts" };

export default defineConfig({
    testDir: "e2e",
    timeout: 120_000,
    expect: { timeout: 20_000 },
    fullyParallel: true,
    workers: Math.max(2, availableParallelism() - 1),
    reporter: "list",
    use: {
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 2,
        locale: "en-GB",
        // Differs from Beijing, so that a time shown in the phone's zone fails a test.
        timezoneId: "America/Los_Angeles",
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
            args: [
                "--use-fake-device-for-media-stream",
                "--disable-quic",
                "--disable-gpu",
                "--disable-software-rasterizer",
            ],
        },
    },
    projects: [
        { name: "e2e", testMatch: "*.spec.ts" },
        { name: "english", ...screenshotTests },
        { name: "chinese", ...screenshotTests, use: { locale: "zh-CN" } },
        { name: "states", testMatch: "screenshotStates.ts" },
    ],
});
