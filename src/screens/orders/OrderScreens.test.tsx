import { focusManager } from "@tanstack/react-query";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { HOUR_MS } from "@/utils/time";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildOrder, buildRedeemedOrder, buildUnpaidOrder } from "../../../test/fixtures/orders";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const user = buildUser();

async function openOrder(order: ReturnType<typeof buildOrder>) {
    mockApi.onGet("/orders/order-1").reply(200, order);
    const app = await renderApp({ path: "orders/order-1", user });
    await screen.findByText("History");
    return app;
}

describe("the Orders tab", () => {
    it("asks a guest to sign in", async () => {
        await renderApp({ path: "orders" });

        expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    });

    it("groups orders by state, with the unpaid ones first", async () => {
        const orders = [buildRedeemedOrder({ id: "order-3" }), buildOrder(), buildUnpaidOrder({ id: "order-2" })];
        mockApi.onGet("/orders").reply(200, buildPage(orders));
        await renderApp({ path: "orders", user });

        const headings = await screen.findAllByRole("heading", { name: /^(Unpaid|Upcoming|Done)$/ });

        expect(headings.map(({ props }) => props.children)).toEqual(["Unpaid", "Upcoming", "Done"]);
    });

    it("shows the empty state of the selected group", async () => {
        mockApi.onGet("/orders").reply(({ params }) => [200, buildPage(params.group ? [] : [buildOrder()])]);
        await renderApp({ path: "orders", user });

        await userEvent.press(await screen.findByRole("tab", { name: "Done" }));

        expect(await screen.findByText("No finished visits yet")).toBeOnTheScreen();
    });
});

describe("the order screen", () => {
    it("shows the code offline for an upcoming order that was never opened", async () => {
        mockApi.onGet("/orders").reply(200, buildPage([buildOrder()]));
        mockApi.onGet("/orders/order-1").reply(200, buildOrder());
        const { adapters, unmount } = await renderApp({ path: "profile", user });
        await waitFor(() => expect(mockApi.history.get.map(({ url }) => url)).toContain("/orders/order-1"));
        unmount();

        await renderApp({ path: "orders", user, adapters, isOnline: false });
        await userEvent.press(await screen.findByRole("button", { name: /Double eyelid/ }));

        expect(await screen.findByText("K7M4 Q9XD")).toBeOnTheScreen();
    });

    it("shows the appointment in Beijing time", async () => {
        await openOrder(
            buildOrder({ state: "booked", bookingAt: "2099-01-16T22:30:00-08:00", bookingStatus: "confirmed" }),
        );

        expect(screen.getByText("Sat 17 Jan, 14:30")).toBeOnTheScreen();
    });

    it("warns in the last 24 hours that a refund is reviewed", async () => {
        const bookingAt = new Date(Date.now() + 20 * HOUR_MS).toISOString();
        await openOrder(buildOrder({ state: "booked", bookingAt, bookingStatus: "confirmed", refundMode: "reviewed" }));

        expect(screen.getByText(/a reviewer decides any refund/)).toBeOnTheScreen();
    });

    it("hides the code while a refund is under review", async () => {
        await openOrder(buildOrder({ state: "refund_requested", refundMode: "unavailable" }));

        expect(screen.queryByText("K7M4 Q9XD")).toBeNull();
    });

    it("refunds at once after confirmation", async () => {
        const refundedOrder = buildOrder({ state: "refunded", refunded: 100_000, refundMode: "unavailable" });
        mockApi.onPost("/orders/order-1/refund").reply(200, refundedOrder);
        await openOrder(buildOrder());

        await userEvent.press(screen.getByRole("button", { name: "Refund" }));

        expect(await screen.findByText("¥1,000 refunded")).toBeOnTheScreen();
    });

    it("requests no refund when the confirmation is dismissed", async () => {
        const { adapters } = await openOrder(buildOrder());
        adapters.showConfirmation.mockResolvedValue(false);

        await userEvent.press(screen.getByRole("button", { name: "Refund" }));

        await waitFor(() => expect(adapters.showConfirmation).toHaveBeenCalled());
        expect(mockApi.history.post).toHaveLength(0);
    });

    it("opens the claim form when the instant refund ended while the order was on screen", async () => {
        await openOrder(buildOrder({ state: "booked", refundMode: "instant" }));
        mockApi.onGet("/orders/order-1").reply(200, buildOrder({ state: "booked", refundMode: "reviewed" }));

        await userEvent.press(screen.getByRole("button", { name: "Refund" }));

        expect(await screen.findByText("A reviewer decides this refund.")).toBeOnTheScreen();
        expect(mockApi.history.post).toHaveLength(0);
    });

    it("says that the time of a missed appointment has passed", async () => {
        const bookingAt = new Date(Date.now() - HOUR_MS).toISOString();
        await openOrder(buildOrder({ state: "booked", bookingAt, bookingStatus: "confirmed", refundMode: "reviewed" }));

        expect(screen.getByText("The appointment time has passed.")).toBeOnTheScreen();
    });

    it("shows an unpaid order as cancelled once its deadline has passed", async () => {
        mockApi
            .onPost("/orders/order-1/reconciliation")
            .reply(200, buildUnpaidOrder({ state: "cancelled", paymentDeadline: null }));

        await openOrder(buildUnpaidOrder({ paymentDeadline: new Date().toISOString() }));

        expect(screen.getByText("Order cancelled")).toBeOnTheScreen();
    });

    it("says when a refund's transfer has failed", async () => {
        const transfer = {
            id: "transfer-1",
            claimId: null,
            type: "refund",
            state: "failed",
            amount: 100_000,
            completedAt: null,
        } as const;
        await openOrder(buildOrder({ state: "refunded", refundMode: "unavailable", transfers: [transfer] }));

        expect(screen.getByText(/The transfer didn’t go through/)).toBeOnTheScreen();
    });

    it("offers compensation for a redeemed order", async () => {
        await openOrder(buildRedeemedOrder());

        expect(screen.getByRole("button", { name: "Claim compensation" })).toBeEnabled();
    });

    it("shows the outcome of a pending payment on return to the app", async () => {
        const pendingOrder = buildUnpaidOrder({
            payment: { state: "pending", paymentUrl: "https://pay.example.test/1" },
        });
        mockApi.onPost("/orders/order-1/reconciliation").reply(200, pendingOrder);
        await openOrder(pendingOrder);
        await act(async () => focusManager.setFocused(false));
        mockApi.onPost("/orders/order-1/reconciliation").reply(200, buildOrder());

        await act(async () => focusManager.setFocused(true));

        expect(await screen.findByText("K7M4 Q9XD")).toBeOnTheScreen();
    });

    it("cancels an unpaid order", async () => {
        mockApi
            .onPost("/orders/order-1/cancellation")
            .reply(200, buildUnpaidOrder({ state: "cancelled", paymentDeadline: null }));
        await openOrder(buildUnpaidOrder());

        await userEvent.press(screen.getByRole("button", { name: "Cancel order" }));

        expect(await screen.findByText("Order cancelled")).toBeOnTheScreen();
    });
});
