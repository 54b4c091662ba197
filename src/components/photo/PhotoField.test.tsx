import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { toast } from "@/utils/toast";
import { buildUser } from "../../../test/fixtures/accounts";
import { buildOrder } from "../../../test/fixtures/orders";
import { pressButton } from "../../../test/support/controls";
import { mockLibraryPick } from "../../../test/support/photoLibrary";
import { mockApi, renderApp } from "../../../test/support/renderApp";

/** Picks `fileNames` in the photo field of the refund form. */
async function pickPhotos(...fileNames: string[]) {
    mockApi.onGet("/orders/order-1").reply(200, buildOrder({ refundMode: "reviewed" }));
    await renderApp({ path: "orders/order-1/claim/refund", user: buildUser() });
    mockLibraryPick(...fileNames);
    await pressButton(/^Add photo/);
    await pressButton("Choose from library");
}

function mockUploads(...photoKeys: string[]) {
    for (const photoKey of photoKeys) mockApi.onPost("/media").replyOnce(200, { photoKey });
}

async function submitPhotoKeys() {
    await waitFor(() => expect(screen.getByRole("button", { name: "Request refund" })).toBeEnabled());
    await userEvent.press(screen.getAllByRole("radio")[0]);
    await pressButton("Request refund");
    return JSON.parse(mockApi.history.post.at(-1)?.data).photos;
}

it("holds the photo keys in the order in which the photos were picked", async () => {
    mockUploads("key-a", "key-b");
    await pickPhotos("a.jpg", "b.jpg");

    expect(await submitPhotoKeys()).toEqual(["key-a", "key-b"]);
});

it("drops the key of a removed photo", async () => {
    mockUploads("key-a", "key-b");
    await pickPhotos("a.jpg", "b.jpg");

    await pressButton("Remove photo 1");

    expect(await submitPhotoKeys()).toEqual(["key-b"]);
});

it("shows the progress of an upload", async () => {
    mockApi.onPost("/media").reply(({ onUploadProgress }) => {
        onUploadProgress?.({ progress: 0.4, loaded: 4, bytes: 4, lengthComputable: true });
        return new Promise(() => undefined);
    });

    await pickPhotos("a.jpg");

    expect(await screen.findByRole("progressbar", { name: "Uploading photo 1", value: { now: 40 } })).toBeOnTheScreen();
});

it("shows the cause of a failed upload and holds back the form", async () => {
    mockApi.onPost("/media").reply(507, { code: "photo_storage_full", message: "Our photo storage is full." });

    await pickPhotos("a.jpg");

    expect(await screen.findByRole("alert")).toHaveTextContent("Our photo storage is full.");
    expect(screen.getByRole("button", { name: "Request refund" })).toBeDisabled();
});

it("uploads a failed photo again on retry", async () => {
    mockApi.onPost("/media").networkErrorOnce();
    mockUploads("key-a");
    await pickPhotos("a.jpg");

    await pressButton("Retry photo 1");

    expect(await submitPhotoKeys()).toEqual(["key-a"]);
});

it("names a file that cannot be decoded and keeps the other photos", async () => {
    const showError = jest.spyOn(toast, "error");
    mockUploads("key-b");

    await pickPhotos("damaged.jpg", "b.jpg");

    expect(showError).toHaveBeenCalledWith(expect.stringContaining("“damaged.jpg” is damaged"));
    expect(await submitPhotoKeys()).toEqual(["key-b"]);
});

it("opens the viewer at the pressed photo", async () => {
    mockUploads("key-a", "key-b");
    await pickPhotos("a.jpg", "b.jpg");

    fireEvent.press(await screen.findByRole("button", { name: "View photo 2" }));

    expect(await screen.findByRole("heading", { name: "2 of 2" })).toBeOnTheScreen();
});
