import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { Linking } from "react-native";
import "../index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: { apiUrl: "https://api.test" } } }));
jest.mock("expo-secure-store", () => ({ getItemAsync: async () => null, deleteItemAsync: async () => undefined }));
jest.mock("react-native-maps", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));

const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

it("boots to Home with the native adapters", async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);

    render(<RootComponent />);

    expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
});
