import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildUser } from "../../../test/fixtures/accounts";
import { mockApi, renderApp } from "../../../test/support/renderApp";

async function requestCode() {
    mockApi.onPost("/auth/codes").reply(204);
    const { adapters } = await renderApp({ path: "sign-in" });
    await userEvent.type(await screen.findByLabelText("Mobile number"), "13800130426");
    await userEvent.press(screen.getByRole("button", { name: "Send code" }));
    return adapters;
}

it("shows the server's message beside a rejected number", async () => {
    mockApi.onPost("/auth/codes").reply(400, { code: "invalid_phone", message: "Please enter a mobile number." });
    await renderApp({ path: "sign-in" });

    await userEvent.type(await screen.findByLabelText("Mobile number"), "123");
    await userEvent.press(screen.getByRole("button", { name: "Send code" }));

    expect(await screen.findByRole("alert")).toHaveTextContent("Please enter a mobile number.");
});

it("masks the number on the code step", async () => {
    await requestCode();

    expect(await screen.findByText(/138 •••• 0426/)).toBeOnTheScreen();
});

it("submits a pasted code without a further tap", async () => {
    mockApi.onPost("/auth/sessions").reply(200, { token: "token", user: buildUser() });
    const adapters = await requestCode();

    fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "４８２ ７１３");

    await waitFor(() => expect(adapters.secureItems.has("session")).toBe(true));
    expect(JSON.parse(mockApi.history.post[1].data)).toEqual({ phone: "13800130426", code: "482713" });
});

it("clears a code that the server refused", async () => {
    mockApi.onPost("/auth/sessions").reply(400, { code: "invalid_code", message: "That code isn’t right." });
    await requestCode();

    fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "000000");

    await screen.findByText("That code isn’t right.");
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
});

it("keeps a code whose request was rate limited", async () => {
    mockApi.onPost("/auth/sessions").reply(429, { code: "rate_limited", message: "Too many requests." });
    await requestCode();

    fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "482713");

    await screen.findByText("Too many requests.");
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("482713");
});

it("keeps a code whose request did not reach the server", async () => {
    mockApi.onPost("/auth/sessions").networkError();
    await requestCode();

    fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "482713");

    await screen.findByText(/can’t reach Mingyan/);
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("482713");
});
