import { screen } from "@testing-library/react-native";
import { openLocalDatabase } from "@/storage/database";
import { buildUser } from "./fixtures/accounts";
import { buildHome } from "./fixtures/catalog";
import { expectConsoleOutput } from "./support/consoleGuard";
import { pressButton } from "./support/controls";
import { mockApi, renderApp } from "./support/renderApp";
import { openDatabaseAsync } from "./support/sqlite";
import { createTestAdapters } from "./support/testAdapters";

const CLINIC_NAME = "Lanting Aesthetic Clinic";

beforeEach(() => {
    mockApi.onGet("/home").reply(200, buildHome());
});

async function runStatement(statement: string) {
    await (await openLocalDatabase()).runAsync(statement);
}

it("starts as a guest when the secure store cannot be read", async () => {
    expectConsoleOutput(/Reading the session/);
    const adapters = createTestAdapters();
    adapters.secureStore.getItem = () => Promise.reject(new Error("Could not decrypt the value"));

    await renderApp({ path: "profile", adapters });

    expect(await screen.findByRole("button", { name: /Sign in/ })).toBeOnTheScreen();
});

describe("with a keychain that survives an uninstall", () => {
    function createKeychainAdapters() {
        const adapters = createTestAdapters();
        adapters.secureStore.survivesUninstall = true;
        return adapters;
    }

    it("starts as a guest on the first launch after a reinstall", async () => {
        await renderApp({ path: "profile", user: buildUser(), adapters: createKeychainAdapters() });

        expect(await screen.findByRole("button", { name: /Sign in/ })).toBeOnTheScreen();
    });

    it("keeps the session on a later launch", async () => {
        await openLocalDatabase();

        await renderApp({
            path: "profile",
            user: buildUser({ nickname: "Ruoxi" }),
            adapters: createKeychainAdapters(),
        });

        expect(await screen.findByText("Ruoxi")).toBeOnTheScreen();
    });
});

it("loads Home when the stored cache can be neither read nor written", async () => {
    expectConsoleOutput(/cached_queries/);
    await runStatement("DROP TABLE cached_queries");

    await renderApp();

    expect(await screen.findByText(CLINIC_NAME)).toBeOnTheScreen();
});

it("recovers on retry when the database cannot be opened", async () => {
    expectConsoleOutput(/database is locked/);
    openDatabaseAsync.mockRejectedValueOnce(new Error("database is locked"));
    await renderApp();

    await pressButton("Retry");

    expect(await screen.findByText(CLINIC_NAME)).toBeOnTheScreen();
});

it("discards the queries that another release stored", async () => {
    const { unmount } = await renderApp();
    await screen.findByText(CLINIC_NAME);
    unmount();
    await runStatement("UPDATE cached_queries SET app_version = '0.9.0'");

    await renderApp({ isOnline: false });

    expect(await screen.findByText("Not saved on this phone yet")).toBeOnTheScreen();
});
