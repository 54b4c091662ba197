import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildClaim } from "../../../test/fixtures/claims";
import { buildOrder, buildRedeemedOrder } from "../../../test/fixtures/orders";
import { fakeSocket } from "../../../test/support/fakeSocket";
import { mockApi, renderApp, setOnline } from "../../../test/support/renderApp";

async function openForm(path = "compensation", order = buildRedeemedOrder()) {
    mockApi.onGet("/orders/order-1").reply(200, order);
    await renderApp({ path: `orders/order-1/claim/${path}`, user: buildUser() });
}

async function submitCompensation(amount: string) {
    await userEvent.press(await screen.findByRole("radio", { name: "The result isn’t what was agreed" }));
    await userEvent.paste(screen.getByLabelText("Description"), "The creases are uneven.");
    await userEvent.paste(screen.getByLabelText("Amount you’re claiming"), amount);
    await userEvent.press(screen.getByRole("button", { name: "Submit claim" }));
}

async function openClaim(claim = buildClaim()) {
    mockApi.onGet("/claims/claim-1").reply(200, claim);
    await renderApp({ path: "claims/claim-1", user: buildUser() });
}

describe("the claim form", () => {
    it("sends the typed yuan as fen and opens the claim", async () => {
        mockApi.onPost("/claims").reply(200, buildClaim());
        mockApi.onGet("/claims/claim-1").reply(200, buildClaim());
        await openForm();

        await submitCompensation("６００.５");

        expect(await screen.findByRole("heading", { name: "Submitted" })).toBeOnTheScreen();
        expect(JSON.parse(mockApi.history.post[0].data)).toMatchObject({ reason: "poor_result", amount: 60_050 });
    });

    it("refuses more than remains of the payment", async () => {
        await openForm();

        await submitCompensation("1000.01");

        expect(await screen.findByText("Enter at most ¥1,000.")).toBeOnTheScreen();
    });

    it("asks for a reason", async () => {
        await openForm();

        await userEvent.press(await screen.findByRole("button", { name: "Submit claim" }));

        expect(await screen.findByText("Please choose a reason.")).toBeOnTheScreen();
    });

    it("keeps the description when the request fails", async () => {
        mockApi.onPost("/claims").networkError();
        await openForm();

        await submitCompensation("600");

        await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
        expect(screen.getByLabelText("Description")).toHaveDisplayValue("The creases are uneven.");
    });

    it("links to the claim that a request created although its response was lost", async () => {
        mockApi.onPost("/claims").networkError();
        await openForm();
        await screen.findByRole("button", { name: "Submit claim" });
        mockApi
            .onGet("/orders/order-1")
            .reply(200, buildRedeemedOrder({ canClaimCompensation: false, claims: [buildClaim()] }));

        await submitCompensation("600");

        expect(await screen.findByRole("button", { name: "View the request" })).toBeOnTheScreen();
    });

    it("requests a refund after the returnable amount fell while the form was open", async () => {
        await openForm("refund");
        await userEvent.press(await screen.findByRole("radio", { name: "Another reason" }));
        mockApi.onGet("/orders/order-1").reply(200, buildRedeemedOrder({ returnableAmount: 40_000 }));
        act(() => fakeSocket.receive("notification:new", { id: "notification-1" }));
        await screen.findByText("¥400");

        await userEvent.press(screen.getByRole("button", { name: "Request refund" }));

        await waitFor(() => expect(mockApi.history.post.map(({ url }) => url)).toEqual(["/orders/order-1/refund"]));
    });

    it("applies a prefill and caps its amount", async () => {
        await openForm("compensation?prefill=overcharge&amount=250000");

        expect(await screen.findByRole("radio", { name: "I was charged more than listed" })).toBeChecked();
        expect(screen.getByLabelText("Amount you’re claiming")).toHaveDisplayValue("1000");
    });

    it("advises medical care for a complication", async () => {
        await openForm();

        await userEvent.press(await screen.findByRole("radio", { name: "A complication or injury" }));

        expect(screen.getByText(/call 120/)).toBeOnTheScreen();
    });

    it("disables submission offline", async () => {
        await openForm();
        await screen.findByRole("button", { name: "Submit claim" });

        await setOnline(false);

        expect(screen.getByRole("button", { name: "Submit claim" })).toBeDisabled();
    });

    it("links to the open claim in place of a second form", async () => {
        await openForm("compensation", buildRedeemedOrder({ canClaimCompensation: false, claims: [buildClaim()] }));

        expect(await screen.findByRole("button", { name: "View the request" })).toBeOnTheScreen();
    });

    it("requests a reviewed refund with only a reason", async () => {
        const claim = buildClaim({ type: "refund", state: "reviewing" });
        mockApi.onPost("/orders/order-1/refund").reply(200, buildOrder({ claims: [claim] }));
        mockApi.onGet("/claims/claim-1").reply(200, claim);
        await openForm("refund", buildOrder({ state: "booked", refundMode: "reviewed" }));

        await userEvent.press(await screen.findByRole("radio", { name: "I’m unwell" }));
        await userEvent.press(screen.getByRole("button", { name: "Request refund" }));

        expect(await screen.findByRole("heading", { name: "Under review" })).toBeOnTheScreen();
    });
});

describe("the claim detail", () => {
    it("lists the steps still to come", async () => {
        await openClaim();

        expect(await screen.findAllByText("Still to come")).toHaveLength(3);
    });

    it("shows the reviewer's reason for a rejection", async () => {
        await openClaim(buildClaim({ state: "rejected", amount: null, decisionReason: "This is normal swelling." }));

        expect(await screen.findByText("This is normal swelling.")).toBeOnTheScreen();
    });

    it("shows the claimed amount beside a lower approved one", async () => {
        await openClaim(buildClaim({ state: "paid", amount: 20_000 }));

        expect(await screen.findByText("You claimed ¥600")).toBeOnTheScreen();
    });

    it("says that a failed transfer will be sent again", async () => {
        await openClaim(buildClaim({ state: "approved", transferState: "failed" }));

        expect(await screen.findByText(/our team will send it again/)).toBeOnTheScreen();
    });
});

describe("the claim list", () => {
    it("shows a reason that is not one of the app's codes as written", async () => {
        mockApi.onGet("/claims").reply(200, buildPage([buildClaim({ reason: "术后感染" })]));

        await renderApp({ path: "claims", user: buildUser() });

        expect(await screen.findByText("术后感染")).toBeOnTheScreen();
    });

    it("points to the orders when empty", async () => {
        mockApi.onGet("/claims").reply(200, buildPage([]));

        await renderApp({ path: "claims", user: buildUser() });

        expect(await screen.findByRole("button", { name: "View my orders" })).toBeOnTheScreen();
    });
});
