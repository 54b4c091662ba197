import { AccessibilityInfo, Platform } from "react-native";
import { toast } from "./toast";

afterEach(() => toast.dismiss());

it("announces a toast on iOS only, where no live region exists", () => {
    toast.error("Payment declined");

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
        Platform.OS === "ios" ? [["Payment declined"]] : [],
    );
});
