/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { i18n } from "@/locales/i18n";
import { useCityStore } from "@/stores/city";
import { useSessionStore } from "@/stores/session";
import { useSettingsStore } from "@/stores/settings";
import { installConsoleGuard } from "./consoleGuard";
import { mockApi } from "./mockApi";
import { loadSqlite, resetSqlite } from "./sqlite";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => ({
    ...require("react-native-reanimated/mock"),
    useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("expo-sqlite", () => require("./sqlite"));
jest.mock("socket.io-client", () => ({ io: () => require("./fakeSocket").fakeSocket }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-font", () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-linking", () => ({
    ...jest.requireActual("expo-linking"),
    createURL: (path: string) => `mingyan://${path.replace(/^\//, "")}`,
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const listLayout = { x: 0, y: 0, width: 390, height: 5000 };
    return {
        ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
        measureParentSize: () => listLayout,
        measureFirstChildLayout: () => listLayout,
        measureItemLayout: () => ({ ...listLayout, height: 100 }),
    };
});

configure({ asyncUtilTimeout: 10_000 });
installConsoleGuard();

// Query results arrive outside of user events.
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeAll(loadSqlite);

beforeEach(async () => {
    // Library timers then fire only inside act, and a press or a retry takes no real time.
    jest.useFakeTimers();
    jest.clearAllMocks();
    mockApi.reset();
    resetSqlite();
    useCityStore.setState(useCityStore.getInitialState());
    useSessionStore.setState(useSessionStore.getInitialState());
    useSettingsStore.setState(useSettingsStore.getInitialState());
    await i18n.changeLanguage("en");
    await AsyncStorage.clear();
});
