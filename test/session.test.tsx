import NetInfo from "@react-native-community/netinfo";
import { screen, waitFor } from "@testing-library/react-native";
import { openLocalDatabase } from "@/storage/database";
import { buildPage, buildUser } from "./fixtures/accounts";
import { pressButton } from "./support/controls";
import { mockApi, renderApp } from "./support/renderApp";
import { openDatabaseAsync } from "./support/sqlite";

const user = buildUser();

async function storeDraft() {
    const database = await openLocalDatabase();
    await database.runAsync("INSERT INTO diary_drafts VALUES ('draft-1', ?, ?, 0)", [
        user.id,
        JSON.stringify({ id: "draft-1", entries: [] }),
    ]);
}

async function countRows(tableName: string) {
    return (await (await openDatabaseAsync()).getAllAsync(`SELECT * FROM ${tableName}`)).length;
}

async function visitBlockedUsers() {
    mockApi.onGet("/me/blocks").reply(200, buildPage([{ id: "user-2", nickname: "Momo", avatarKey: null }]));
    const app = await renderApp({ path: "blocked-users", user });
    await screen.findByText("Momo");
    app.unmount();
    return app.adapters;
}

describe("requests", () => {
    it.each([
        ["the session token", { headers: { Authorization: "Bearer token-user-1" } }],
        ["the language", { headers: { "Accept-Language": "en" } }],
        ["a 15-second timeout", { timeout: 15_000 }],
    ])("carry %s", async (_name, expectedConfig) => {
        await visitBlockedUsers();

        expect(mockApi.history.get[0]).toMatchObject(expectedConfig);
    });

    it("show the server's message after a refusal", async () => {
        mockApi.onGet("/me/blocks").reply(403, { code: "forbidden", message: "Your account can’t do this." });

        await renderApp({ path: "blocked-users", user });

        expect(await screen.findByText("Your account can’t do this.")).toBeOnTheScreen();
    });
});

describe("a 401 response", () => {
    it.each([
        ["unauthorized", 1],
        ["account_deleted", 0],
    ])("with the code %s signs out and leaves %i drafts", async (code, expectedDraftCount) => {
        await storeDraft();
        mockApi.onGet("/me").reply(401, { code, message: "Please sign in." });

        const { adapters } = await renderApp({ path: "about", user });

        await waitFor(() => expect(adapters.clearImageCache).toHaveBeenCalled());
        expect({ sessionCount: adapters.secureItems.size, draftCount: await countRows("diary_drafts") }).toEqual({
            sessionCount: 0,
            draftCount: expectedDraftCount,
        });
    });
});

describe("signing out", () => {
    async function signOut() {
        const { adapters } = await renderApp({ path: "profile", user });
        await pressButton("Sign out");
        await waitFor(() => expect(adapters.clearImageCache).toHaveBeenCalled());
        return adapters;
    }

    it("ends the session on the server", async () => {
        await signOut();

        await waitFor(() => expect(mockApi.history.delete[0]?.headers?.Authorization).toBe("Bearer token-user-1"));
    });

    it("deletes the account's cached queries", async () => {
        await visitBlockedUsers();

        await signOut();

        expect(await countRows("cached_queries WHERE content LIKE '%Momo%'")).toBe(0);
    });
});

describe("the stored cache", () => {
    it("is readable offline after a restart", async () => {
        const adapters = await visitBlockedUsers();

        await renderApp({ path: "blocked-users", adapters, isOnline: false });

        expect(await screen.findByText("Momo")).toBeOnTheScreen();
    });

    it("is not shown to another account", async () => {
        await visitBlockedUsers();

        await renderApp({ path: "blocked-users", user: buildUser({ id: "user-3" }), isOnline: false });

        expect(await screen.findByText("Not saved on this phone yet")).toBeOnTheScreen();
    });
});

it("probes our own server for reachability, and ignores the system's validation", async () => {
    await renderApp({ path: "about" });

    expect(NetInfo.configure).toHaveBeenCalledWith(
        expect.objectContaining({ reachabilityUrl: "http://api.test/health", useNativeReachability: false }),
    );
});
