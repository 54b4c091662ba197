import { createPaidOrder } from "../support/orders";
import type { ScreenCase } from "../support/screens";

export const clinicScreens: ScreenCase[] = [
    { name: "clinic-today", isMain: true, login: "clinic", path: "/clinic/today" },
    {
        name: "clinic-booking-sheet",
        login: "clinic",
        path: "/clinic/today",
        prepare: (page) =>
            page
                .getByRole("button", { name: /^\d\d:\d\d/ })
                .first()
                .click(),
    },
    { name: "clinic-bookings", isMain: true, login: "clinic", path: "/clinic/bookings" },
    { name: "clinic-listings", login: "clinic", path: "/clinic/listings" },
    {
        name: "clinic-listings-empty",
        login: "clinic",
        path: "/clinic/listings",
        prepare: (page, text) => page.getByRole("tab", { name: text("Paused", "已下架") }).click(),
    },
    { name: "clinic-new-listing", isMain: true, login: "clinic", path: "/clinic/new-listing" },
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
    createRedemptionPreviewCase(),
    { name: "clinic-statement", login: "clinic", path: "/clinic/statement" },
    { name: "clinic-doctors", login: "secondClinic", path: "/clinic/doctors" },
    {
        name: "clinic-invitation-sheet",
        login: "clinic",
        path: "/clinic/doctors",
        prepare: (page, text) => page.getByRole("button", { name: text("Invite a doctor", "邀请医生") }).click(),
    },
    { name: "clinic-profile-editor", login: "clinic", path: "/clinic/profile" },
];

function createRedemptionPreviewCase(): ScreenCase {
    let redeemCode = "";
    return {
        name: "clinic-redeem-preview",
        login: "clinic",
        async path({ api }) {
            ({ redeemCode } = await createPaidOrder(api, await api.createConsumer()));
            return "/clinic/redeem";
        },
        async prepare(page, text) {
            await page.getByRole("textbox").fill(redeemCode);
            await page.getByRole("button", { name: text("Check code", "查询订单") }).click();
            await page.getByRole("button", { name: text("Redeem order", "确认核销") }).waitFor();
        },
    };
}
