import { act, screen, within } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { toast } from "@/utils/toast";
import { buildUser } from "../../../test/fixtures/accounts";
import { pressButton } from "../../../test/support/controls";
import { mockLibraryPick } from "../../../test/support/photoLibrary";
import { renderApp } from "../../../test/support/renderApp";

async function openCamera() {
    await renderApp({ path: "diary-editor", user: buildUser() });
    await pressButton("Add photo");
    await pressButton("Take a photo");
    await screen.findByTestId("camera");
}

it("draws a toast inside the camera's window on Android only, where no overlay reaches it", async () => {
    await openCamera();

    await act(async () => toast.error("Upload failed"));

    const toastsInModal = within(screen.UNSAFE_getByType(Modal)).queryAllByText("Upload failed");
    expect(toastsInModal).toHaveLength(Platform.OS === "android" ? 1 : 0);
});

describe("the camera's library button", () => {
    it("adds the picked photo", async () => {
        await openCamera();
        mockLibraryPick("a.jpg");

        await pressButton("Choose from library");
        if (Platform.OS === "ios") await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

        expect(await screen.findByRole("button", { name: "View photo 1" })).toBeOnTheScreen();
    });

    it("closes the camera before a photo is picked", async () => {
        await openCamera();

        await pressButton("Choose from library");

        expect(screen.queryByTestId("camera")).toBeNull();
    });
});
