import { createPaidOrder, createUnpaidOrder, findInsuredListing } from "../support/orders";
import type { ScreenCase } from "../support/screens";

type PathResolver = Exclude<ScreenCase["path"], string>;

const getCheckoutPath: PathResolver = async ({ api }) => `/checkout/${(await findInsuredListing(api)).id}`;

const getBookingPath: PathResolver = async ({ api, account }) =>
    `/orders/${(await createPaidOrder(api, account)).id}/booking`;

function createOrderCase(name: string, state: string): ScreenCase {
    return {
        name,
        skipsStates: true,
        login: "consumer",
        path: async ({ account }) => `/orders/${(await account.get(`/orders?state=${state}`)).items.at(-1).id}`,
    };
}

export const orderScreens: ScreenCase[] = [
    { name: "checkout", isMain: true, login: "consumer", path: getCheckoutPath },
    {
        name: "checkout-birth-date",
        login: "withoutBirthDate",
        path: getCheckoutPath,
        prepare: (page, text) => page.getByRole("button", { name: text("Pay deposit", "支付定金") }).click(),
    },
    {
        name: "checkout-risks",
        login: "consumer",
        path: getCheckoutPath,
        prepare: (page, text) => page.getByRole("button", { name: text("Pay deposit", "支付定金") }).click(),
    },
    { name: "orders", isMain: true, login: "consumer", path: "/orders" },
    { name: "orders-empty", login: "new", path: "/orders" },
    { name: "orders-signed-out", skipsStates: true, path: "/orders" },
    {
        name: "order-unpaid",
        login: "new",
        path: async ({ api, account }) => `/orders/${(await createUnpaidOrder(api, account)).id}`,
    },
    createOrderCase("order-paid", "paid"),
    { ...createOrderCase("order-booked", "booked"), isMain: true, skipsStates: false },
    createOrderCase("order-redeemed", "redeemed"),
    createOrderCase("order-refund-requested", "refund_requested"),
    createOrderCase("order-refunded", "refunded"),
    createOrderCase("order-cancelled", "cancelled"),
    {
        name: "booking",
        login: "new",
        path: getBookingPath,
        async prepare(page) {
            await page
                .getByRole("tablist")
                .last()
                .getByRole("tab", { name: /free|余/ })
                .nth(3)
                .click();
            await page.getByRole("radio", { disabled: false }).nth(4).click();
        },
    },
    {
        name: "booking-other-time",
        login: "new",
        path: getBookingPath,
        prepare: (page, text) => page.getByRole("button", { name: text("Other time", "其他时间") }).click(),
    },
];
