import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildUser } from "../../../test/fixtures/accounts";
import { buildDoctor, buildListing } from "../../../test/fixtures/catalog";
import { buildOrder, buildUnpaidOrder } from "../../../test/fixtures/orders";
import { mockApi, renderApp, setOnline } from "../../../test/support/renderApp";

async function openCheckout({ listing = buildListing(), user = buildUser() } = {}) {
    mockApi.onGet("/listings/listing-1").reply(200, listing);
    await renderApp({ path: "checkout/listing-1", user });
    await screen.findByText("Refund terms");
}

function pressPay() {
    return userEvent.press(screen.getByRole("button", { name: /^Pay / }));
}

async function acceptAndPay() {
    await userEvent.press(screen.getByRole("checkbox"));
    await pressPay();
}

function mockPaymentResult(order: ReturnType<typeof buildOrder>) {
    mockApi.onPost("/orders").reply(200, buildUnpaidOrder());
    mockApi.onPost(/payments|reconciliation/).reply(200, order);
    mockApi.onGet("/orders/order-1").reply(200, order);
}

function listOrderRequests() {
    return mockApi.history.post.filter(({ url }) => url === "/orders");
}

it("shows the order with its code after a successful payment", async () => {
    mockPaymentResult(buildOrder());
    await openCheckout();

    await acceptAndPay();

    expect(await screen.findByText("K7M4 Q9XD")).toBeOnTheScreen();
});

it("sends the displayed amounts with the chosen option and doctor", async () => {
    mockPaymentResult(buildOrder());
    await openCheckout({
        listing: buildListing({ doctors: [buildDoctor(), buildDoctor({ id: "doctor-2", name: "Lu Wen" })] }),
    });

    await userEvent.press(screen.getByRole("radio", { name: /Full price/ }));
    await userEvent.press(screen.getByRole("radio", { name: /Lu Wen/ }));
    await acceptAndPay();

    await screen.findByText("K7M4 Q9XD");
    expect(JSON.parse(listOrderRequests()[0].data)).toEqual({
        listingId: "listing-1",
        paymentOption: "full",
        expectedPrice: 680_000,
        expectedDeposit: 100_000,
        doctorId: "doctor-2",
    });
});

it("shows the risks and places no order until they are accepted", async () => {
    await openCheckout();

    await pressPay();

    expect(screen.getByText("Swelling and uneven creases.")).toBeOnTheScreen();
    expect(listOrderRequests()).toEqual([]);
});

it("states that a deposit caps refunds and compensation", async () => {
    await openCheckout();

    expect(screen.getByText(/at most ¥1,000 with a deposit/)).toBeOnTheScreen();
});

it("offers full payment only for a listing without a deposit", async () => {
    await openCheckout({ listing: buildListing({ depositCny: 0 }) });

    expect(screen.getByRole("button", { name: "Pay in full" })).toBeOnTheScreen();
});

it("asks for the birth date at the first checkout", async () => {
    mockApi.onPatch("/me").reply(200, buildUser());
    await openCheckout({ user: buildUser({ birthDate: null }) });
    await pressPay();

    fireEvent.changeText(screen.getByLabelText("Your date of birth"), "1995-06-15T01:00:00+08:00");
    await userEvent.press(screen.getByRole("button", { name: "Save date of birth" }));

    await waitFor(() => expect(screen.queryByText("Date of birth")).toBeNull());
    expect(mockApi.history.patch.map(({ data }) => JSON.parse(data))).toContainEqual({ birthDate: "1995-06-15" });
});

it("shows the server's refusal to a buyer under 18", async () => {
    mockApi.onPost("/orders").reply(403, { code: "buyer_underage", message: "You must be 18 or older." });
    await openCheckout();

    await acceptAndPay();

    expect(await screen.findByRole("alert")).toHaveTextContent(/You must be 18 or older/);
});

it("reuses the idempotency key after a lost response", async () => {
    mockApi.onPost("/orders").networkErrorOnce();
    mockPaymentResult(buildOrder());
    await openCheckout();
    await acceptAndPay();
    await screen.findByText(/can’t reach Mingyan/);

    await pressPay();

    await screen.findByText("K7M4 Q9XD");
    const [firstKey, secondKey] = listOrderRequests().map(({ headers }) => headers?.["Idempotency-Key"]);
    expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

it("shows the new price after the server refused a stale one", async () => {
    mockApi.onPost("/orders").reply(409, { code: "price_changed", message: "The price has changed." });
    await openCheckout();
    mockApi.onGet("/listings/listing-1").reply(200, buildListing({ priceCny: 720_000 }));

    await acceptAndPay();

    expect(await screen.findByText("¥6,200 at the clinic")).toBeOnTheScreen();
    expect(screen.getByText("The price has changed.")).toBeOnTheScreen();
});

it("keeps the message that names a listing withdrawn during checkout", async () => {
    const message = "“Double eyelid, incisional” is no longer available.";
    mockApi.onPost("/orders").reply(409, { code: "listing_unavailable", message });
    await openCheckout();
    mockApi.onGet("/listings/listing-1").reply(404, { code: "not_found", message: "Not found." });

    await acceptAndPay();

    await screen.findByText("No longer available");
    expect(screen.getByText(message)).toBeOnTheScreen();
});

it("opens the unpaid order after a declined payment", async () => {
    mockApi.onPost("/orders").reply(200, buildUnpaidOrder());
    mockApi.onPost("/orders/order-1/payments").reply(402, { code: "payment_declined", message: "Declined." });
    mockApi.onGet("/orders/order-1").reply(200, buildUnpaidOrder({ payment: { state: "failed", paymentUrl: null } }));
    await openCheckout();

    await acceptAndPay();

    expect(await screen.findByText("Payment didn’t go through")).toBeOnTheScreen();
});

it("opens the page of a pending payment", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    mockPaymentResult(buildUnpaidOrder({ payment: { state: "pending", paymentUrl: "https://pay.example.test/1" } }));
    await openCheckout();

    await acceptAndPay();

    await screen.findByText("Waiting for the payment result");
    expect(Linking.openURL).toHaveBeenCalledWith("https://pay.example.test/1");
});

it("disables payment offline", async () => {
    await openCheckout();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Pay deposit" })).toBeDisabled();
});
