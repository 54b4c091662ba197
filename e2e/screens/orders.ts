import { createPaidOrder, createUnpaidOrder, findInsuredListing } from "../support/orders";
import type { ScreenCase } from "../support/screens";

const HOUR_MS = 3_600_000;

type PathResolver = Exclude<ScreenCase["path"], string>;

const getCheckoutPath: PathResolver = async ({ api }) => `/checkout/${(await findInsuredListing(api)).id}`;

const getBookingPath: PathResolver = async ({ api, account }) =>
    `/orders/${(await createPaidOrder(api, account)).id}/booking`;

function getOrderPath(state: string, suffix = ""): PathResolver {
    return async ({ account }) => `/orders/${(await account.get(`/orders?state=${state}`)).items.at(-1).id}${suffix}`;
}

function createOrderCase(name: string, state: string): ScreenCase {
    return { name, skipsStates: true, login: "consumer", path: getOrderPath(state) };
}

export const orderScreens: ScreenCase[] = [
    { name: "checkout", isMain: true, login: "consumer", path: getCheckoutPath },
    {
        name: "checkout-birth-date",
        login: "withoutBirthDate",
        path: getCheckoutPath,
        prepare: (page, text) => page.getByRole("button", { name: text("Pay deposit", "支付预约金") }).click(),
    },
    {
        name: "checkout-risks",
        login: "consumer",
        path: getCheckoutPath,
        prepare: (page, text) => page.getByRole("button", { name: text("Pay deposit", "支付预约金") }).click(),
    },
    {
        name: "checkout-underage",
        login: "withoutBirthDate",
        async path(context) {
            const birthDate = `${new Date().getFullYear() - 15}-01-01`;
            context.account.session.user = await context.account.patch("/me", { birthDate });
            return getCheckoutPath(context);
        },
        async prepare(page, text) {
            await page.getByRole("checkbox").click();
            await page.getByRole("button", { name: text("Pay deposit", "支付预约金") }).click();
            await page.getByRole("alert").waitFor();
        },
    },
    { name: "orders", isMain: true, login: "consumer", path: "/orders" },
    { name: "orders-empty", login: "new", path: "/orders" },
    { name: "orders-signed-out", skipsStates: true, path: "/orders" },
    {
        name: "order-unpaid",
        login: "new",
        path: async ({ api, account }) => `/orders/${(await createUnpaidOrder(api, account)).id}`,
    },
    {
        name: "order-booking-requested",
        login: "new",
        async path({ api, account }) {
            const { id } = await createPaidOrder(api, account);
            await account.put(`/orders/${id}/booking`, { bookingAt: new Date(Date.now() + 10 * HOUR_MS) });
            return `/orders/${id}`;
        },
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
                .getByRole("tab", { name: /free|余/ })
                .last()
                .click();
            await page.getByRole("radio", { disabled: false }).first().click();
        },
    },
    { name: "booking-reschedule", login: "consumer", path: getOrderPath("booked", "/booking") },
    { name: "booking-closed", skipsStates: true, login: "consumer", path: getOrderPath("refunded", "/booking") },
    {
        name: "booking-other-time",
        login: "new",
        path: getBookingPath,
        prepare: (page, text) => page.getByRole("button", { name: text("Other time", "其他时间") }).click(),
    },
];
