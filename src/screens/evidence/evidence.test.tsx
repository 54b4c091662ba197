import { screen, userEvent, waitFor } from "@testing-library/react-native";
import type { Order } from "@/types/orders";
import { DAY_MS } from "@/utils/time";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildTreatment } from "../../../test/fixtures/catalog";
import { buildOrder, buildRedeemedOrder } from "../../../test/fixtures/orders";
import { pressButton, pressControl } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

jest.mock("expo-haptics");

async function openOrderScreen(screenPath: "feedback" | "aftercare", order: Order) {
    mockApi.onGet("/orders/order-1").reply(200, order);
    await renderApp({ path: `orders/order-1/${screenPath}`, user: buildUser() });
}

describe("after-visit feedback", () => {
    function mockFeedbackSuccess(overrides: Partial<Order> = {}) {
        mockApi.onPost("/orders/order-1/feedback").reply(({ data }) => {
            const feedback = { finalPrice: null, doctorMatched: null, ...JSON.parse(data) };
            return [200, buildRedeemedOrder({ feedback, ...overrides })];
        });
    }

    async function submitTotal(yuan: string) {
        await openOrderScreen("feedback", buildRedeemedOrder());
        await pressControl("radio", "2 stars");
        await pressControl("radio", "A different amount");
        await userEvent.paste(screen.getByLabelText("Total paid"), yuan);
        await pressButton("Submit");
    }

    it("requires a rating", async () => {
        await openOrderScreen("feedback", buildRedeemedOrder());

        await pressButton("Submit");

        expect(await screen.findByText("Please choose a rating.")).toBeOnTheScreen();
    });

    it("announces an invalid field, which may be scrolled out of view", async () => {
        await openOrderScreen("feedback", buildRedeemedOrder());

        await pressButton("Submit");

        expect(await screen.findByText("Please check the marked fields.")).toBeOnTheScreen();
    });

    it("sends the listed price and the doctor answer", async () => {
        mockFeedbackSuccess();
        await openOrderScreen("feedback", buildRedeemedOrder());

        await pressControl("radio", "5 stars");
        await pressControl("radio", "The listed price, ¥6,800");
        await pressControl("radio", "Yes");
        await pressButton("Submit");

        await screen.findByText("Thank you");
        expect(JSON.parse(mockApi.history.post[0].data)).toEqual({
            rating: 5,
            finalPrice: 680_000,
            doctorMatched: true,
        });
    });

    it("opens a compensation claim prefilled with the overcharge", async () => {
        mockFeedbackSuccess();
        await submitTotal("7,500");

        await pressButton("Claim compensation");

        expect(await screen.findByDisplayValue("700")).toBeOnTheScreen();
    });

    it("offers no claim after the claim window", async () => {
        mockFeedbackSuccess({ canClaimCompensation: false });

        await submitTotal("7,500");

        await screen.findByText("Thank you");
        expect(screen.queryByRole("button", { name: "Claim compensation" })).toBeNull();
    });

    it("shows the server's refusal beside the total and keeps it", async () => {
        const error = { code: "implausible_final_price", message: "Please check the total." };
        mockApi.onPost("/orders/order-1/feedback").reply(400, error);

        await submitTotal("750000");

        expect(await screen.findByRole("alert")).toHaveTextContent("Please check the total.");
        expect(screen.getByLabelText("Total paid")).toHaveDisplayValue("750000");
    });

    it("starts from the earlier answer", async () => {
        const feedback = { rating: 3, finalPrice: 720_000, doctorMatched: false };

        await openOrderScreen("feedback", buildRedeemedOrder({ feedback }));

        expect(await screen.findByRole("radio", { name: "3 stars" })).toBeChecked();
        expect(screen.getByLabelText("Total paid")).toHaveDisplayValue("7200");
        expect(screen.getByRole("radio", { name: "No, someone else did" })).toBeChecked();
    });

    it("has no form before redemption", async () => {
        await openOrderScreen("feedback", buildOrder());

        expect(await screen.findByText(/once the clinic has redeemed your code/)).toBeOnTheScreen();
    });
});

describe("aftercare", () => {
    it("counts the days since redemption", async () => {
        const redeemedAt = new Date(Date.now() - 7 * DAY_MS).toISOString();

        await openOrderScreen("aftercare", buildRedeemedOrder({ redeemedAt }));

        expect(await screen.findByRole("button", { name: /Others on day 7/ })).toBeOnTheScreen();
    });

    it("offers the clinic in place of a doctor who is no longer listed", async () => {
        const doctor = { id: "doctor-1", name: "Shen Yiran", photoKey: null, isListed: false };

        await openOrderScreen("aftercare", buildRedeemedOrder({ doctor }));

        expect(await screen.findByRole("button", { name: "Ask a doctor at the clinic" })).toBeOnTheScreen();
        expect(screen.queryByText(/Shen Yiran/)).toBeNull();
    });
});

describe("recovery by day", () => {
    const ENTRIES_PATH = "/treatments/treatment-1/recovery-entries";

    beforeEach(() => {
        const author = { id: "author-1", nickname: "Ruoxi", avatarKey: null };
        const entry = { id: "entry-1", diaryId: "diary-1", dayNumber: 6, text: "Stitches out.", photoKeys: [], author };
        const summary = { fromDayNumber: 5, toDayNumber: 9, diaryCount: 12, isDiaryCountCapped: false };
        mockApi.onGet(ENTRIES_PATH).reply(200, { ...buildPage([entry]), ...summary });
        mockApi.onGet("/treatments").reply(200, buildPage([buildTreatment()]));
        mockApi.onGet("/treatments/treatment-1").reply(200, buildTreatment());
    });

    it("shows the entries of the chosen treatment", async () => {
        await renderApp({ path: "recovery" });

        await pressButton(/Typical recovery: 14 days/);

        expect(await screen.findByText("Stitches out.")).toBeOnTheScreen();
    });

    it("counts the diaries that reach the day", async () => {
        await renderApp({ path: "recovery?treatmentId=treatment-1" });

        expect(await screen.findByText("12 verified diaries reach day 7")).toBeOnTheScreen();
    });

    it("requests the selected day", async () => {
        await renderApp({ path: "recovery?treatmentId=treatment-1&dayNumber=5" });

        await pressControl("checkbox", "Day 30");

        const listRequestedDays = () =>
            mockApi.history.get.filter(({ url }) => url === ENTRIES_PATH).map(({ params }) => params.dayNumber);
        await waitFor(() => expect([...new Set(listRequestedDays())]).toEqual([5, 30]));
    });
});
