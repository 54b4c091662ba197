import type { Page } from "@playwright/test";
import { clickButton, getButton } from "../support/controls";
import { createPaidOrder } from "../support/orders";
import { createNewProviderCase } from "../support/providerCases";
import { waitUntilSettled, type ScreenCase } from "../support/screens";

function openFirstBooking(page: Page) {
    return page
        .getByRole("button", { name: /^\d\d:\d\d/ })
        .first()
        .click();
}

/** A case that looks up the code of a new paid order, and then runs `finish`. */
function createRedemptionCase(name: string, finish: NonNullable<ScreenCase["prepare"]>): ScreenCase {
    let redeemCode = "";
    return {
        name,
        login: "clinic",
        async path({ api }) {
            ({ redeemCode } = await createPaidOrder(api, await api.createConsumer()));
            return "/clinic/redeem";
        },
        async prepare(page, text) {
            await page.getByRole("textbox").fill(redeemCode);
            await clickButton(page, text("Check code", "查询订单"));
            await finish(page, text);
        },
    };
}

export const clinicScreens: ScreenCase[] = [
    { name: "clinic-today", isMain: true, login: "clinic", path: "/clinic/today" },
    createNewProviderCase("clinic-today-empty", "clinic", "/clinic/today"),
    { name: "clinic-booking-sheet", login: "clinic", path: "/clinic/today", prepare: openFirstBooking },
    {
        name: "clinic-booking-decline",
        login: "clinic",
        path: "/clinic/today",
        async prepare(page, text) {
            await openFirstBooking(page);
            await waitUntilSettled(page);
            await clickButton(page, text("Decline", "婉拒"));
        },
    },
    { name: "clinic-bookings", isMain: true, login: "clinic", path: "/clinic/bookings" },
    createNewProviderCase("clinic-bookings-empty", "clinic", "/clinic/bookings"),
    { name: "clinic-listings", login: "clinic", path: "/clinic/listings" },
    createNewProviderCase("clinic-listings-empty", "clinic", "/clinic/listings"),
    {
        name: "clinic-listings-none-paused",
        login: "clinic",
        path: "/clinic/listings",
        prepare: (page, text) => page.getByRole("tab", { name: text("Paused", "已下架") }).click(),
    },
    { name: "clinic-new-listing", isMain: true, login: "clinic", path: "/clinic/new-listing" },
    createNewProviderCase("clinic-new-listing-without-doctors", "clinic", "/clinic/new-listing"),
    {
        name: "clinic-treatment-sheet",
        login: "clinic",
        path: "/clinic/new-listing",
        prepare: (page, text) => page.getByRole("button", { name: text("Treatment: Choose", "项目: 请选择") }).click(),
    },
    {
        name: "clinic-listing-editor",
        login: "clinic",
        path: async ({ account }) => `/clinic/listings/${(await account.get("/clinic/listings")).items[0].id}`,
    },
    { name: "clinic-redeem", login: "clinic", path: "/clinic/redeem" },
    {
        name: "clinic-redeem-camera",
        login: "clinic",
        path: "/clinic/redeem",
        async prepare(page, text) {
            await page.context().grantPermissions(["camera"]);
            // Without a BarcodeDetector, which Chromium lacks on Linux, expo-camera downloads a decoder from a CDN.
            await page.addInitScript("window.BarcodeDetector = class { detect = async () => [] }");
            await page.reload();
            await page.getByText(text("Point at the QR code", "请对准")).waitFor();
        },
    },
    {
        name: "clinic-redeem-unknown-code",
        login: "clinic",
        path: "/clinic/redeem",
        async prepare(page, text) {
            await page.getByRole("textbox").fill("K7M2 9XQ4");
            await clickButton(page, text("Check code", "查询订单"));
            await page.getByRole("alert").waitFor();
        },
    },
    createRedemptionCase("clinic-redeem-preview", (page, text) =>
        getButton(page, text("Redeem order", "确认核销")).waitFor(),
    ),
    createRedemptionCase("clinic-redeem-done", async (page, text) => {
        await clickButton(page, text("Redeem order", "确认核销"));
        await getButton(page, text("Next patient", "下一位顾客")).waitFor();
    }),
    { name: "clinic-statement", login: "clinic", path: "/clinic/statement" },
    createNewProviderCase("clinic-statement-empty", "clinic", "/clinic/statement"),
    createNewProviderCase("clinic-doctors-empty", "clinic", "/clinic/doctors"),
    { name: "clinic-doctors", login: "secondClinic", path: "/clinic/doctors" },
    {
        name: "clinic-invitation-sheet",
        login: "clinic",
        path: "/clinic/doctors",
        prepare: (page, text) => page.getByRole("button", { name: text("Invite a doctor", "邀请医生") }).click(),
    },
    { name: "clinic-profile-editor", login: "clinic", path: "/clinic/profile" },
];
