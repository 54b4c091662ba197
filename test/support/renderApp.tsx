import { onlineManager } from "@tanstack/react-query";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Linking } from "react-native";
import { App } from "@/App";
import type { User } from "@/types/api";
import { mockApi } from "./mockApi";
import { createTestAdapters } from "./testAdapters";

export { mockApi };

interface RenderOptions {
    /** Deep link of the screen to open, such as "orders/order-1". */
    path?: string;
    /** The signed-in user. Omit for a guest. */
    user?: User;
    isOnline?: boolean;
    /** Pass the adapters of an earlier render to simulate a restart. */
    adapters?: ReturnType<typeof createTestAdapters>;
}

/** Renders the whole app on `mockApi`, and resolves once its navigator is ready. */
export async function renderApp({
    path = "",
    user,
    isOnline = true,
    adapters = createTestAdapters(),
}: RenderOptions = {}) {
    if (user) {
        adapters.secureItems.set("session", JSON.stringify({ token: `token-${user.id}`, user }));
        if (!mockApi.handlers.get?.some(({ url }) => url === "/me")) mockApi.onGet("/me").reply(200, user);
    }
    onlineManager.setOnline(isOnline);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`mingyan://${path}`);
    jest.mocked(hideSplashScreen).mockClear();

    render(<App adapters={adapters} apiUrl="http://api.test" />);
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
    return { adapters, unmount: screen.unmount };
}

export function setOnline(isOnline: boolean) {
    return act(async () => onlineManager.setOnline(isOnline));
}
