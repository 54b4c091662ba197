import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { pressButton } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const user = buildUser();

it("shows the next visit in Beijing time", async () => {
    const nextVisit = {
        orderId: "order-1",
        bookingAt: "2027-01-16T06:30:00.000Z",
        title: "Double eyelid",
        clinicName: "Lanting",
    };
    mockApi.onGet("/me/summary").reply(200, { orderCount: 3, diaryCount: 2, activePolicyCount: 1, nextVisit });

    await renderApp({ path: "profile", user });

    expect(await screen.findByText("Next visit · Sat 14:30")).toBeOnTheScreen();
});

it("lets a clinic operator switch to the patient tabs", async () => {
    await renderApp({ path: "profile", user: buildUser({ role: "clinic" }) });

    await pressButton("Browse as a patient");

    expect(await screen.findByRole("tab", { name: "Orders" })).toBeOnTheScreen();
});

it("shows the new nickname after it is saved", async () => {
    mockApi.onPatch("/me").reply(200, { ...user, nickname: "Momo" });
    await renderApp({ path: "profile", user });
    await pressButton(/Anqi/);

    await userEvent.paste(await screen.findByLabelText("Nickname"), "Momo");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /Momo/ })).toBeOnTheScreen();
});

it("asks before an edited nickname is discarded", async () => {
    const { adapters } = await renderApp({ path: "account", user });

    await userEvent.paste(await screen.findByLabelText("Nickname"), "Momo");
    await pressButton("Close");

    expect(adapters.showConfirmation).toHaveBeenCalledWith(expect.objectContaining({ title: "Discard your changes?" }));
});

it("switches the language", async () => {
    await renderApp({ path: "language" });

    await userEvent.press(await screen.findByRole("radio", { name: "简体中文" }));

    expect(await screen.findByRole("radio", { name: "跟随系统" })).toBeOnTheScreen();
});

it("unblocks a user", async () => {
    mockApi.onGet("/me/blocks").reply(200, buildPage([{ id: "user-2", nickname: "Momo", avatarKey: null }]));
    await renderApp({ path: "blocked-users", user });

    await pressButton("Unblock: Momo");

    expect(mockApi.history.delete.map(({ url }) => url)).toEqual(["/me/blocks/user-2"]);
});

it("shares the exported data as a file", async () => {
    mockApi.onGet("/me/export").reply(200, { account: user });
    const { adapters } = await renderApp({ path: "privacy", user });

    await pressButton(/Export my data/);

    await waitFor(() =>
        expect(adapters.files.shareJsonFile).toHaveBeenCalledWith("mingyan-data.json", expect.stringContaining("Anqi")),
    );
});

it("disables account deletion until it is acknowledged", async () => {
    await renderApp({ path: "account/deletion", user });

    expect(await screen.findByRole("button", { name: "Delete my account" })).toBeDisabled();
});

it("confirms that the account was deleted", async () => {
    mockApi.onDelete("/me").reply(204);
    await renderApp({ path: "account/deletion", user });
    await userEvent.press(await screen.findByRole("checkbox"));

    await pressButton("Delete my account");

    expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
});

it("repeats the risk warning in About", async () => {
    await renderApp({ path: "about" });

    expect(await screen.findByText("Cosmetic surgery carries risk.")).toBeOnTheScreen();
});
