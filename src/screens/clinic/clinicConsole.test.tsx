import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import type { ProviderOrder } from "@/types/providers";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildOwnClinic, buildProviderOrder } from "../../../test/fixtures/providers";
import { fakeSocket } from "../../../test/support/fakeSocket";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const operator = buildUser({ role: "clinic" });

function listRequestBodies(url: string) {
    return mockApi.history.post.filter((request) => request.url === url).map(({ data }) => JSON.parse(data));
}

async function renderToday({ unconfirmed = [], scheduled = [] }: Record<string, ProviderOrder[]>) {
    mockApi.onGet("/clinic/profile").reply(200, buildOwnClinic());
    mockApi
        .onGet("/clinic/today")
        .reply(200, { date: "2027-01-16", bookingCount: 8, unconfirmedCount: 2, redeemedCount: 1 });
    mockApi.onGet("/clinic/unconfirmed-bookings").reply(200, buildPage(unconfirmed));
    mockApi.onGet("/clinic/bookings").reply(200, buildPage(scheduled));
    mockApi.onPost("/clinic/bookings/order-1/answer").reply(200, buildProviderOrder());
    await renderApp({ path: "clinic/today", user: operator });
}

function replaceUnconfirmedBookings(bookings: ProviderOrder[]) {
    mockApi.onGet("/clinic/unconfirmed-bookings").reply(200, buildPage(bookings));
    return act(async () => fakeSocket.receive("notification:new"));
}

async function checkCode(text: string) {
    await renderApp({ path: "clinic/redeem", user: operator });
    await userEvent.paste(await screen.findByLabelText("Redemption code"), text);
    await userEvent.press(screen.getByRole("button", { name: "Check code" }));
}

function mockPreview() {
    mockApi.onPost("/clinic/redemptions/preview").reply(200, { ...buildProviderOrder(), inclusions: "Anaesthesia" });
}

describe("Today", () => {
    it("shows a booking in Beijing time", async () => {
        await renderToday({ unconfirmed: [buildProviderOrder()] });

        expect(await screen.findByText("14:30")).toBeOnTheScreen();
    });

    it("leads a clinic with nothing on sale to its listings", async () => {
        mockApi.onGet("/clinic/listings").reply(200, buildPage([]));
        await renderToday({});

        await userEvent.press(await screen.findByRole("button", { name: /Nothing is on sale/ }));

        expect(await screen.findByRole("button", { name: "Create your first listing" })).toBeOnTheScreen();
    });

    it("confirms the time that the row shows", async () => {
        const booking = buildProviderOrder();
        await renderToday({ unconfirmed: [booking] });

        await userEvent.press(await screen.findByRole("button", { name: "Confirm Wenwen’s booking" }));

        expect(listRequestBodies("/clinic/bookings/order-1/answer")).toEqual([
            { answer: "confirm", bookingAt: booking.bookingAt },
        ]);
    });

    it("sends the operator's message with a decline", async () => {
        await renderToday({ unconfirmed: [buildProviderOrder()] });
        await userEvent.press(await screen.findByText(/^Wenwen/));
        await userEvent.press(await screen.findByRole("button", { name: "Decline" }));

        await userEvent.paste(screen.getByLabelText("Message to the patient (optional)"), "Try 16:00");
        await userEvent.press(screen.getByRole("button", { name: "Decline booking" }));

        expect(listRequestBodies("/clinic/bookings/order-1/answer")).toMatchObject([
            { answer: "decline", reason: "Try 16:00" },
        ]);
    });

    it("closes the sheet of a booking that the patient has withdrawn", async () => {
        await renderToday({ unconfirmed: [buildProviderOrder()] });
        await userEvent.press(await screen.findByText(/^Wenwen/));
        await userEvent.press(await screen.findByRole("button", { name: "Decline" }));
        mockApi.onGet("/clinic/unconfirmed-bookings").reply(200, buildPage([]));
        mockApi
            .onPost("/clinic/bookings/order-1/answer")
            .reply(409, { code: "order_state_conflict", message: "This order has changed." });

        await userEvent.press(screen.getByRole("button", { name: "Decline booking" }));

        await waitFor(() => expect(screen.queryByRole("button", { name: "Decline booking" })).not.toBeOnTheScreen());
    });

    it("does not reopen the sheet of a withdrawn booking that is requested again", async () => {
        await renderToday({ unconfirmed: [buildProviderOrder()] });
        await userEvent.press(await screen.findByText(/^Wenwen/));
        await replaceUnconfirmedBookings([]);
        await screen.findByText("Every request is answered");

        await replaceUnconfirmedBookings([buildProviderOrder()]);

        await screen.findByRole("button", { name: "Confirm Wenwen’s booking" });
        expect(screen.queryByRole("button", { name: "Decline" })).toBeNull();
    });

    it("warns that a release refunds an order with an open refund request", async () => {
        await renderToday({
            scheduled: [buildProviderOrder({ state: "refund_requested", bookingStatus: "confirmed" })],
        });
        await userEvent.press(await screen.findByText(/^Wenwen/));

        await userEvent.press(await screen.findByRole("button", { name: "Release this time" }));

        expect(screen.getByText(/refunds the order in full/)).toBeOnTheScreen();
    });
});

describe("Bookings", () => {
    it("loads the selected day", async () => {
        mockApi
            .onGet("/clinic/bookings")
            .reply(({ params }) => [200, buildPage(params.date === "2027-01-16" ? [buildProviderOrder()] : [])]);
        await renderApp({ path: "clinic/bookings?date=2027-01-11", user: operator });

        await userEvent.press(await screen.findByRole("tab", { name: "Sat 16 Jan" }));

        expect(await screen.findByText(/^Wenwen/)).toBeOnTheScreen();
    });
});

describe("Redeem", () => {
    beforeEach(() => jest.mocked(useCameraPermissions).mockReturnValue([{ granted: true }, jest.fn()] as never));

    it("shows the balance before anything is redeemed", async () => {
        mockPreview();

        await checkCode("K7M2 9XQ4");

        expect(await screen.findByText(/^Collect ¥5,800\.\s*$/)).toBeOnTheScreen();
        expect(listRequestBodies("/clinic/redemptions")).toEqual([]);
    });

    it("warns of a booking on the next Beijing day", async () => {
        jest.setSystemTime(new Date("2027-01-15T23:00:00+08:00"));
        mockPreview();

        await checkCode("K7M2 9XQ4");

        expect(await screen.findByText("Booked for another day.")).toBeOnTheScreen();
    });

    it("does not warn on the Beijing day of the booking", async () => {
        jest.setSystemTime(new Date("2027-01-16T01:00:00+08:00"));
        mockPreview();

        await checkCode("K7M2 9XQ4");

        await screen.findByText("This code is valid.");
        expect(screen.queryByText("Booked for another day.")).toBeNull();
    });

    it("redeems the normalized code", async () => {
        mockPreview();
        mockApi.onPost("/clinic/redemptions").reply(200, buildProviderOrder({ state: "redeemed" }));
        await checkCode("ｋ７m2 9xq4");

        await userEvent.press(await screen.findByRole("button", { name: "Redeem order" }));

        expect(await screen.findByText("Order redeemed")).toBeOnTheScreen();
        expect(listRequestBodies("/clinic/redemptions")).toEqual([{ redeemCode: "K7M29XQ4" }]);
    });

    it("spends no lookup on a code of the wrong length", async () => {
        await checkCode("K7M2");

        expect(screen.getByRole("alert")).toHaveTextContent("A code has 8 letters and digits.");
        expect(mockApi.history.post).toEqual([]);
    });

    it("looks up a refused code once while it stays in front of the camera", async () => {
        mockApi
            .onPost("/clinic/redemptions/preview")
            .reply(409, { code: "redeem_code_used", message: "Already used." });
        await renderApp({ path: "clinic/redeem", user: operator });
        const scanCode = () =>
            act(async () => screen.getByTestId("camera").props.onBarcodeScanned({ data: "K7M29XQ4" }));
        await screen.findByTestId("camera");

        await scanCode();
        await screen.findByText("Already used.");
        await scanCode();

        expect(listRequestBodies("/clinic/redemptions/preview")).toHaveLength(1);
    });

    it("offers Settings after the camera permission was refused", async () => {
        jest.mocked(useCameraPermissions).mockReturnValue([{ granted: false, canAskAgain: false }, jest.fn()] as never);

        await renderApp({ path: "clinic/redeem", user: operator });

        expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
    });

    it("is disabled offline", async () => {
        await renderApp({ path: "clinic/redeem", user: operator, isOnline: false });

        await waitFor(() => expect(screen.getByRole("button", { name: "Check code" })).toBeDisabled());
    });
});

describe("Statement", () => {
    it("shows a refund beside its payment", async () => {
        mockApi
            .onGet("/clinic/statement/orders")
            .reply(200, buildPage([buildProviderOrder({ state: "refunded", refunded: 100_000 })]));

        await renderApp({ path: "clinic/statement", user: operator });

        expect(await screen.findByText("Refunded −¥1,000")).toBeOnTheScreen();
    });
});
