import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render, screen, waitFor } from "@testing-library/react-native";
import { ScreenErrorBoundary } from "@/components/feedback/ScreenErrorBoundary";
import { buildPage, buildUser } from "./fixtures/accounts";
import { buildHome } from "./fixtures/catalog";
import { buildOrder } from "./fixtures/orders";
import { expectConsoleOutput } from "./support/consoleGuard";
import { pressButton } from "./support/controls";
import { mockApi, renderApp } from "./support/renderApp";

describe("a tab that crashes on a malformed response", () => {
    beforeEach(async () => {
        expectConsoleOutput(/TypeError/);
        mockApi.onGet("/home").replyOnce(200, {});
        mockApi.onGet("/home").reply(200, buildHome());
        await renderApp();
        await screen.findByText("Something went wrong");
    });

    it("leaves the tab bar on the screen", () => {
        expect(screen.getByRole("tab", { name: "Orders" })).toBeOnTheScreen();
    });

    it("loads a new response on retry", async () => {
        await pressButton("Retry");

        expect(await screen.findByText("Lanting Aesthetic Clinic")).toBeOnTheScreen();
    });
});

it("keeps an upcoming order's code available offline after a retry", async () => {
    expectConsoleOutput(/TypeError/);
    mockApi.onGet("/home").replyOnce(200, {});
    mockApi.onGet("/home").reply(200, buildHome());
    mockApi.onGet("/orders").reply(200, buildPage([buildOrder()]));
    mockApi.onGet("/orders/order-1").reply(200, buildOrder());
    const user = buildUser();
    const { adapters, unmount } = await renderApp({ user });
    await waitFor(() => expect(mockApi.history.get.map(({ url }) => url)).toContain("/orders/order-1"));
    await pressButton("Retry");
    unmount();

    await renderApp({ path: "orders/order-1", user, adapters, isOnline: false });

    expect(await screen.findByText("K7M4 Q9XD")).toBeOnTheScreen();
});

it("keeps data that cannot be fetched again on retry", async () => {
    expectConsoleOutput(/Rendering failed/);
    const queryClient = new QueryClient();
    queryClient.setQueryData(["draft"], "Unsent text");
    function CrashingScreen(): never {
        throw new Error("Rendering failed");
    }
    render(
        <QueryClientProvider client={queryClient}>
            <ScreenErrorBoundary>
                <CrashingScreen />
            </ScreenErrorBoundary>
        </QueryClientProvider>,
    );

    await pressButton("Retry");

    expect(queryClient.getQueryData(["draft"])).toBe("Unsent text");
});
