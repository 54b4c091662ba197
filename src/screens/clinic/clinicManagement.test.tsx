import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { useSettingsStore } from "@/stores/settings";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildHome } from "../../../test/fixtures/catalog";
import { buildOwnClinic, buildOwnListing } from "../../../test/fixtures/providers";
import { mockApi, renderApp, setOnline } from "../../../test/support/renderApp";

const operator = buildUser({ role: "clinic" });
const doctor = { id: "doctor-1", name: "Shen Yiran", detail: "Chief physician", photoKey: null };

function mockTeam(members = [doctor]) {
    mockApi.onGet("/clinic/doctors").reply(200, { members, invitations: [] });
}

async function renderListingEditor(listing = buildOwnListing()) {
    mockTeam();
    mockApi.onGet("/clinic/listings/listing-1").reply(200, listing);
    mockApi.onPatch("/clinic/listings/listing-1").reply(200, listing);
    const app = await renderApp({ path: "clinic/listings/listing-1", user: operator });
    await screen.findByLabelText("Full price");
    return app;
}

async function renderProfileEditor() {
    mockApi.onGet("/clinic/profile").reply(200, buildOwnClinic());
    mockApi.onPatch("/clinic/profile").reply(200, buildOwnClinic());
    await renderApp({ path: "clinic/profile", user: operator });
    await screen.findByLabelText("Street address");
}

function pressSave() {
    return userEvent.press(screen.getByRole("button", { name: "Save" }));
}

async function getSavedChanges() {
    await waitFor(() => expect(mockApi.history.patch).toHaveLength(1));
    return JSON.parse(mockApi.history.patch[0].data);
}

describe("Listings", () => {
    it("marks a listing that is not on sale", async () => {
        mockApi.onGet("/clinic/listings").reply(200, buildPage([buildOwnListing({ active: false })]));

        await renderApp({ path: "clinic/listings", user: operator });

        expect(await screen.findByRole("button", { name: /Double eyelid, incisional/ })).toHaveTextContent(/Paused/);
    });
});

describe("listing editor", () => {
    it.each([
        ["7,200", 720_000],
        ["¥7200.5", 720_050],
        ["７２００元", 720_000],
    ])("saves the price %j as %i fen", async (text, priceCny) => {
        await renderListingEditor();

        await userEvent.paste(screen.getByLabelText("Full price"), text);
        await pressSave();

        expect(await getSavedChanges()).toMatchObject({ priceCny });
    });

    it("saves an empty deposit as zero", async () => {
        await renderListingEditor();

        await userEvent.clear(screen.getByLabelText("Deposit"));
        await pressSave();

        expect(await getSavedChanges()).toMatchObject({ depositCny: 0 });
    });

    it("refuses a deposit above the price", async () => {
        await renderListingEditor();

        await userEvent.paste(screen.getByLabelText("Deposit"), "6801");
        await pressSave();

        expect(await screen.findByText("Can’t be more than the price.")).toBeOnTheScreen();
        expect(mockApi.history.patch).toEqual([]);
    });

    it("keeps a typed price when a refresh is rate limited", async () => {
        await renderListingEditor();
        await userEvent.paste(screen.getByLabelText("Full price"), "7200");
        mockApi.onGet("/clinic/listings/listing-1").reply(429, { code: "rate_limited", message: "Too many requests." });

        await setOnline(false);
        await setOnline(true);
        await waitFor(() =>
            expect(mockApi.history.get.filter(({ url }) => url === "/clinic/listings/listing-1")).toHaveLength(2),
        );
        await pressSave();

        expect(await getSavedChanges()).toMatchObject({ priceCny: 720_000 });
    });

    it("drops a doctor who has left the team", async () => {
        await renderListingEditor(buildOwnListing({ doctorIds: ["doctor-1", "former-doctor"] }));

        await pressSave();

        expect(await getSavedChanges()).toMatchObject({ doctorIds: ["doctor-1"] });
    });

    it("archives nothing when the confirmation is cancelled", async () => {
        const { adapters } = await renderListingEditor();
        adapters.showConfirmation.mockResolvedValue(false);

        await userEvent.press(screen.getByRole("button", { name: "Archive listing" }));

        expect(adapters.showConfirmation).toHaveBeenCalled();
        expect(mockApi.history.delete).toEqual([]);
    });

    it("reloads the public screens after a listing is archived", async () => {
        useSettingsStore.setState({ isMarketplaceMode: true });
        mockApi.onGet("/home").reply(200, buildHome());
        mockApi.onDelete("/clinic/listings/listing-1").reply(204);
        await renderListingEditor();

        await userEvent.press(screen.getByRole("button", { name: "Archive listing" }));

        await waitFor(() => expect(mockApi.history.get.filter(({ url }) => url === "/home")).toHaveLength(2));
    });

    it("asks for a doctor before the first listing", async () => {
        mockTeam([]);

        await renderApp({ path: "clinic/new-listing", user: operator });

        expect(await screen.findByRole("button", { name: "Go to Doctors" })).toBeOnTheScreen();
    });
});

describe("clinic profile editor", () => {
    it("opens a further day with the hours of the first", async () => {
        await renderProfileEditor();

        fireEvent(screen.getByLabelText("Sunday"), "valueChange", true);
        await pressSave();

        expect((await getSavedChanges()).openingHours).toContainEqual({
            weekday: 0,
            opensAt: "09:00",
            closesAt: "18:00",
        });
    });

    it("refuses a day that closes before it opens", async () => {
        await renderProfileEditor();

        fireEvent.changeText(screen.getByLabelText("Monday closes"), "2024-01-01T08:00:00+08:00");
        await pressSave();

        expect(await screen.findByText("Each day must close later than it opens.")).toBeOnTheScreen();
    });
});

describe("Doctors", () => {
    it("states the refunds before a doctor is removed", async () => {
        mockTeam();
        mockApi
            .onGet("/clinic/doctors/doctor-1/withdrawal-preview")
            .reply(200, { activeListingCount: 3, unpaidOrderCount: 0, paidOrderCount: 2, refundAmount: 780_000 });
        const { adapters } = await renderApp({ path: "clinic/doctors", user: operator });
        adapters.showConfirmation.mockResolvedValue(false);

        await userEvent.press(await screen.findByRole("button", { name: "Remove: Shen Yiran" }));

        await waitFor(() =>
            expect(adapters.showConfirmation).toHaveBeenCalledWith(
                expect.objectContaining({ message: expect.stringContaining("2 (¥7,800)") }),
            ),
        );
        expect(mockApi.history.delete).toEqual([]);
    });

    it("shows a refused invitation beside the licence number", async () => {
        mockTeam();
        mockApi
            .onPost("/clinic/invitations")
            .reply(404, { code: "doctor_licence_unknown", message: "No such doctor." });
        await renderApp({ path: "clinic/doctors", user: operator });
        await userEvent.press(await screen.findByRole("button", { name: "Invite a doctor" }));

        await userEvent.paste(await screen.findByLabelText("Doctor’s licence number"), "110310104000000");
        await userEvent.press(screen.getByRole("button", { name: "Send invitation" }));

        expect(await screen.findByRole("alert")).toHaveTextContent("No such doctor.");
    });
});
