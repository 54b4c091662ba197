import NetInfo from "@react-native-community/netinfo";
import { act, screen } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import { AppState, BackHandler, Linking } from "react-native";
import { buildUser } from "./fixtures/accounts";
import { buildOrder } from "./fixtures/orders";
import { pressButton } from "./support/controls";
import { mockApi, renderApp } from "./support/renderApp";

function returnToForeground() {
    const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
    return act(async () => listeners.forEach((listener) => listener("active")));
}

describe("returning to the foreground", () => {
    it("checks the connection again", async () => {
        await renderApp({ path: "about" });

        await returnToForeground();

        expect(NetInfo.refresh).toHaveBeenCalled();
    });

    it("reads the scanner's camera permission again", async () => {
        const readPermission = jest.fn();
        const refusal = { granted: false, canAskAgain: false };
        jest.mocked(useCameraPermissions).mockReturnValue([refusal, jest.fn(), readPermission] as never);
        await renderApp({ path: "clinic/redeem", user: buildUser({ role: "clinic" }) });

        await returnToForeground();

        expect(readPermission).toHaveBeenCalled();
    });
});

describe("an open sheet", () => {
    async function openSheet() {
        mockApi.onGet("/orders/order-1").reply(200, buildOrder({ refundMode: "reviewed" }));
        await renderApp({ path: "orders/order-1/claim/refund", user: buildUser() });
        await pressButton(/^Add photo/);
        await screen.findByText("Choose from library");
    }

    it("hides its screen from screen readers", async () => {
        await openSheet();

        expect(screen.queryByRole("button", { name: "Request refund" })).toBeNull();
    });

    it("closes on Android back, and its screen stays", async () => {
        const addListener = jest.spyOn(BackHandler, "addEventListener");
        await openSheet();

        await act(async () => addListener.mock.lastCall?.[1]());

        expect(screen.queryByText("Choose from library")).toBeNull();
        expect(screen.getByRole("button", { name: "Request refund" })).toBeOnTheScreen();
    });

    it("closes when a link opens another screen", async () => {
        await openSheet();

        await act(async () => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: "mingyan://about" }));

        expect(screen.queryByText("Choose from library", { includeHiddenElements: true })).toBeNull();
    });
});
