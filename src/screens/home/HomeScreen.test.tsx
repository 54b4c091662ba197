import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../test/fixtures/accounts";
import { buildHome, buildTreatment } from "../../../test/fixtures/catalog";
import { pressButton } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

it("shows a popular treatment with its starting price", async () => {
    mockApi.onGet("/home").reply(200, buildHome());
    await renderApp();

    expect(await screen.findByRole("button", { name: /Double eyelid surgery/ })).toHaveTextContent(/from ¥4,600/);
});

it("loads in one request", async () => {
    mockApi.onGet("/home").reply(200, buildHome());
    await renderApp();

    await screen.findByText("Lanting Aesthetic Clinic");

    expect(mockApi.history.get.map(({ url }) => url)).toEqual(["/home"]);
});

it("keeps the risk banner and the channels when nothing can load", async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByText(/Cosmetic surgery carries risk/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Eye Specialists" })).toBeOnTheScreen();
});

it("explains a city without curated clinics", async () => {
    mockApi.onGet("/home").reply(200, buildHome({ curatedClinics: [] }));
    await renderApp();

    expect(await screen.findByText("No curated clinics in Shanghai yet")).toBeOnTheScreen();
});

it("opens the treatments of a category", async () => {
    mockApi.onGet("/home").reply(200, buildHome());
    mockApi
        .onGet("/treatments", { params: { cityCode: "310000", category: "nose", cursor: undefined } })
        .reply(200, buildPage([buildTreatment({ name: "Rhinoplasty" })]));
    await renderApp();

    await pressButton("Nose");

    expect(await screen.findByText("Rhinoplasty")).toBeOnTheScreen();
});
