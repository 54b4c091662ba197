import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Alert, Platform } from "react-native";
import { Marker } from "react-native-maps";
import { nativeAdapters } from "./nativeAdapters";
import { NativePinMap } from "./NativePinMap";

jest.mock("expo-secure-store", () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this_device_only" }));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));
jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}));

const { files, secureStore, showConfirmation, DateTimeInput, PinMap } = nativeAdapters;

it("keeps secure items out of backups", async () => {
    await secureStore.setItem("session", "value");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "value", {
        keychainAccessible: "this_device_only",
    });
});

it.each([
    ["Cancel", false],
    ["Delete", true],
])("resolves a confirmation answered with %s to %s", async (buttonText, expected) => {
    jest.spyOn(Alert, "alert").mockImplementation((_title, _message, buttons) =>
        buttons?.find(({ text }) => text === buttonText)?.onPress?.(),
    );

    expect(await showConfirmation({ title: "Delete?", confirmLabel: "Delete", cancelLabel: "Cancel" })).toBe(expected);
});

it("has no map on Android without a maps key", () => {
    expect(PinMap === undefined).toBe(Platform.OS === "android");
});

it("converts the pin from WGS-84 to GCJ-02", () => {
    render(<NativePinMap lat={31.2304} lng={121.4737} />);

    expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({
        latitude: expect.closeTo(31.2285, 3),
        longitude: expect.closeTo(121.4782, 3),
    });
});

it("reports the picked date and time", () => {
    const pickedTime = new Date("2027-01-16T14:30:00+08:00");
    const onChange = jest.fn();
    jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onValueChange }) => onValueChange?.({}, pickedTime));
    render(
        <DateTimeInput
            mode="datetime"
            label="Time"
            value={new Date("2027-01-15T09:00:00+08:00")}
            onChange={onChange}
        />,
    );

    if (Platform.OS === "android") fireEvent.press(screen.getByRole("button"));
    else fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, pickedTime);

    expect(onChange.mock.calls).toEqual([[pickedTime]]);
});

it("appends an upload as a file reference", async () => {
    const formData = { append: jest.fn() };
    const file = { uri: "file:///photo.jpg", name: "IMG_1.jpg", type: "image/jpeg" };

    await files.appendUploadPart(formData, "file", file);

    expect(formData.append).toHaveBeenCalledWith("file", file);
});
