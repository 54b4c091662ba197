import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { ScreenErrorBoundary } from "@/components/feedback/ScreenErrorBoundary";
import { buildHome } from "./fixtures/catalog";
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
