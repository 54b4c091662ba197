import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildPage } from "../../../test/fixtures/accounts";
import { buildDesignRequest, PATIENT } from "../../../test/fixtures/consultations";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const pressSubmit = async () => userEvent.press(await screen.findByRole("button", { name: "Send request" }));

async function openForm(query = "") {
    mockApi.onGet("/face-analyses").reply(200, buildPage([]));
    await renderApp({ path: `design/requests/new${query}`, user: PATIENT });
}

async function submitForm() {
    await userEvent.press(await screen.findByRole("checkbox", { name: "Eyes" }));
    await userEvent.paste(screen.getByLabelText("Your goals"), "A low, natural crease");
    await userEvent.paste(screen.getByLabelText("Budget"), "10,000");
    await pressSubmit();
}

it("shows an error beside each missing field", async () => {
    await openForm();

    await pressSubmit();

    expect(await screen.findByText("Choose at least one area.")).toBeOnTheScreen();
    expect(screen.getByText("Please fill this in.")).toBeOnTheScreen();
    expect(screen.getByText(/Enter an amount in yuan/)).toBeOnTheScreen();
});

it("sends the budget in fen", async () => {
    mockApi.onPost("/design-requests").reply(200, buildDesignRequest());
    await openForm();

    await submitForm();

    await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
    expect(JSON.parse(mockApi.history.post[0].data)).toEqual({
        goals: "A low, natural crease",
        budget: 1_000_000,
        areas: ["eye"],
        cityCode: "310000",
    });
});

it("says when no doctor matches, and keeps what was typed", async () => {
    mockApi
        .onPost("/design-requests")
        .reply(409, { code: "no_matching_doctor", message: "No verified doctor covers these areas." });
    await openForm();

    await submitForm();

    expect(await screen.findByText("No verified doctor covers these areas.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Your goals")).toHaveDisplayValue("A low, natural crease");
});

it("reuses the idempotency key after a lost response", async () => {
    mockApi.onPost("/design-requests").timeout();
    await openForm();
    await submitForm();
    await screen.findByText(/That took too long/);

    await pressSubmit();

    await waitFor(() => expect(mockApi.history.post).toHaveLength(2));
    const [firstKey, secondKey] = mockApi.history.post.map(({ headers }) => headers?.["Idempotency-Key"]);
    expect([secondKey, typeof firstKey]).toEqual([firstKey, "string"]);
});
