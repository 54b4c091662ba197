import { screen } from "@testing-library/react-native";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildTreatment } from "../../../test/fixtures/catalog";
import { pressButton } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

it("removes a favourite from the list", async () => {
    mockApi.onGet("/favourites").replyOnce(200, buildPage([{ type: "treatment", ...buildTreatment() }]));
    mockApi.onGet("/favourites").reply(200, buildPage([]));
    mockApi.onDelete("/favourites/treatment/treatment-1").reply(204);
    await renderApp({ path: "favourites", user: buildUser() });

    await pressButton("Remove Double eyelid surgery from favourites");

    expect(await screen.findByText("No favourite treatments")).toBeOnTheScreen();
});

it("restores the heart when saving fails", async () => {
    mockApi.onGet("/treatments/treatment-1").reply(200, buildTreatment());
    mockApi.onGet("/favourites/treatment/treatment-1").reply(200, { isFavourite: false });
    mockApi.onPut("/favourites/treatment/treatment-1").networkError();
    await renderApp({ path: "treatments/treatment-1", user: buildUser() });

    await pressButton("Add to favourites");

    expect(await screen.findByText(/can’t reach Mingyan/)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Add to favourites" })).toBeOnTheScreen();
});
