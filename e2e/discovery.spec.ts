import type { Api } from "./support/api";
import { expect, test } from "./support/fixtures";

const SHANGHAI = "310000";
const CHENGDU = "510100";

async function listClinicNames(api: Api, cityCode: string): Promise<string[]> {
    const { items } = await api.get(`/clinics?cityCode=${cityCode}`);
    return items.map(({ name }: { name: string }) => name);
}

test("acceptance check 2: after location is denied, a manually chosen city filters the clinics", async ({
    api,
    openApp,
}) => {
    const [chengduNames, shanghaiNames] = [await listClinicNames(api, CHENGDU), await listClinicNames(api, SHANGHAI)];
    // A browser context denies every permission that it was not granted.
    const page = await openApp("/clinics");
    await expect(page.getByRole("button", { name: shanghaiNames[0] }).first()).toBeVisible();

    await page.getByRole("button", { name: /Change city/ }).click();
    await page.getByRole("button", { name: "Use my location" }).click();
    await expect(page.getByRole("alert")).toContainText("Location is off for Mingyan");
    await page.getByRole("searchbox", { name: "City name or pinyin" }).fill("成都");
    await page.getByRole("radio", { name: "Chengdu" }).click();

    expect(chengduNames).not.toHaveLength(0);
    for (const name of chengduNames) await expect(page.getByRole("button", { name }).first()).toBeVisible();
    for (const name of shanghaiNames) await expect(page.getByRole("button", { name })).toHaveCount(0);

    await page.reload();
    await expect(page.getByRole("button", { name: "City: Chengdu" })).toBeVisible();
});

test("acceptance check 3: a fifth listing is blocked, and the columns show price and insurance", async ({
    api,
    openApp,
}) => {
    const { items } = await api.get(`/search?query=eyelid&type=listing&cityCode=${SHANGHAI}`);
    const listings: { priceCny: number; insured: boolean }[] = items.slice(0, 4);
    const page = await openApp("/search");
    await page.getByRole("searchbox").fill("eyelid");
    await page.getByRole("tab", { name: "Offers" }).click();
    const toggles = page.getByRole("checkbox", { name: /^Compare/ });

    for (const index of [0, 1, 2, 3, 4]) await toggles.nth(index).click();

    await expect(page.getByText("You can compare up to 4 at a time. Remove one first.")).toBeVisible();
    await expect(toggles.nth(4)).not.toBeChecked();

    await page.getByRole("button", { name: "Compare", exact: true }).click();
    const getCells = (name: string) => page.getByRole("group", { name, exact: true }).getByRole("group");
    await expect(getCells("Price")).toContainText(
        listings.map(({ priceCny }) => `¥${(priceCny / 100).toLocaleString("en-US")}`),
    );
    await expect(getCells("Free insurance")).toContainText(
        listings.map(({ insured }) => (insured ? "Included" : "None")),
    );
});

test("a favourite treatment is listed in Favourites", async ({ api, openApp }) => {
    const page = await openApp("/search", { account: await api.createConsumer() });
    await page.getByRole("searchbox").fill("shuangyanpi");
    // The suggestion chip, shown until the results arrive, has the bare name.
    await page
        .getByRole("button", { name: /^Double eyelid surgery.+/ })
        .first()
        .click();

    const savedResponse = page.waitForResponse((response) => response.request().method() === "PUT");
    await page.getByRole("button", { name: "Add to favourites" }).click();
    await savedResponse;

    await page.goto("/favourites");
    await expect(page.getByRole("button", { name: "Remove Double eyelid surgery from favourites" })).toBeVisible();
});
