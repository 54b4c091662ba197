import { screenCases } from "./screens";
import { test } from "./support/fixtures";
import { resolveScreenCase, waitUntilSettled } from "./support/screens";

for (const screenCase of screenCases) {
    test(screenCase.name, async ({ api, openApp, locale }) => {
        const isChinese = locale === "zh-CN";
        const { path, ...options } = await resolveScreenCase(screenCase, api);
        const page = await openApp(path, options);
        await waitUntilSettled(page);
        await screenCase.prepare?.(page, (english, chinese) => (isChinese ? chinese : english));

        async function captureVariant(variant: string) {
            await waitUntilSettled(page);
            const scale = variant === "tall" || variant === "narrow" ? "css" : "device";
            await page.screenshot({ path: `screenshots/${variant}/${screenCase.name}.png`, scale });
        }

        await captureVariant(isChinese ? "chinese" : "light");
        if (isChinese) return;
        await page.emulateMedia({ colorScheme: "dark" });
        await captureVariant("dark");
        await page.emulateMedia({ colorScheme: "light" });
        await page.setViewportSize({ width: 320, height: 693 });
        await captureVariant("narrow");
        await page.setViewportSize({ width: 390, height: 1700 });
        await captureVariant("tall");
    });
}
