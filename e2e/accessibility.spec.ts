import AxeBuilder from "@axe-core/playwright";
import { screenCases } from "./screens";
import { expect, test } from "./support/fixtures";
import { resolveScreenCase, waitUntilSettled } from "./support/screens";

for (const screenCase of screenCases.filter(({ isMain }) => isMain)) {
    test(`${screenCase.name} has no accessibility violation`, async ({ api, openApp }) => {
        const { path, ...options } = await resolveScreenCase(screenCase, api);
        const page = await openApp(path, options);
        await waitUntilSettled(page);

        const { violations } = await new AxeBuilder({ page })
            .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
            .analyze();

        expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual(
            [],
        );
    });
}
