import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Camera, type PermissionResponse } from "expo-camera";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { Linking } from "react-native";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildFaceAnalysis } from "../../../test/fixtures/face";
import { pressButton } from "../../../test/support/controls";
import { buildPickerResult, mockLibraryPick } from "../../../test/support/photoLibrary";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const user = buildUser();
const savedAnalysis = buildFaceAnalysis();
const unsavedAnalysis = buildFaceAnalysis({ saved: false });

async function openAndAgree(options: { isOnline?: boolean } = {}) {
    mockApi.onPost("/media").reply(200, { photoKey: "face-photo-1" });
    const app = await renderApp({ path: "face-analysis", user, ...options });
    await userEvent.press(await screen.findByRole("checkbox"));
    return app;
}

function mockAnalysisSuccess() {
    mockApi.onPost("/face-analyses").reply(200, unsavedAnalysis);
    mockApi.onGet("/face-analyses/analysis-1").reply(200, unsavedAnalysis);
}

function denyCameraPermission({ canAskAgain }: { canAskAgain: boolean }) {
    const response = { granted: false, canAskAgain } as PermissionResponse;
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce(response);
}

async function openResult(analysis = savedAnalysis, viewer = user) {
    mockApi.onGet("/face-analyses/analysis-1").reply(200, analysis);
    const app = await renderApp({ path: "face-analyses/analysis-1", user: viewer });
    await screen.findByText("Soft Classic");
    return app;
}

async function openSavedList() {
    mockApi.onGet("/face-analyses").replyOnce(200, buildPage([savedAnalysis]));
    const app = await renderApp({ path: "face-analyses", user });
    await screen.findByText("Soft Classic");
    return app;
}

describe("FaceAnalysisScreen", () => {
    it("starts with consent unticked and analysis disabled", async () => {
        await renderApp({ path: "face-analysis", user });

        expect(await screen.findByRole("checkbox")).not.toBeChecked();
        expect(screen.getByRole("button", { name: "Take a photo" })).toBeDisabled();
    });

    it("disables analysis offline", async () => {
        await openAndAgree({ isOnline: false });

        expect(screen.getByRole("button", { name: "Library" })).toBeDisabled();
    });

    it("shows the result of a camera photo", async () => {
        mockAnalysisSuccess();
        await openAndAgree();

        await pressButton("Take a photo");
        await pressButton("Take photo");

        expect(await screen.findByText("Soft Classic")).toBeOnTheScreen();
    });

    it("uploads a HEIC photo as a JPEG under its own file name", async () => {
        mockAnalysisSuccess();
        mockLibraryPick("IMG_0042.HEIC");
        const { adapters } = await openAndAgree();

        await pressButton("Library");
        await screen.findByText("Soft Classic");

        expect(adapters.files.appendUploadPart.mock.calls[0]?.[2]).toMatchObject({
            name: "IMG_0042.HEIC",
            type: "image/jpeg",
        });
    });

    it("deletes the picked and the prepared file from the cache after the analysis", async () => {
        mockAnalysisSuccess();
        mockLibraryPick("portrait.jpg");
        const { adapters } = await openAndAgree();

        await pressButton("Library");
        await screen.findByText("Soft Classic");

        expect(adapters.files.deleteCacheFile).toHaveBeenCalledTimes(2);
    });

    it("shows the server's advice for a rejected photo", async () => {
        mockApi.onPost("/face-analyses").reply(422, { code: "face_too_dark", message: "This photo is too dark." });
        mockLibraryPick("dark.jpg");
        await openAndAgree();

        await pressButton("Library");

        expect(await screen.findByRole("alert")).toHaveTextContent("This photo is too dark.");
    });

    it("retries the same photo after a busy response", async () => {
        mockApi.onPost("/face-analyses").replyOnce(429, { code: "face_analysis_busy", message: "Busy." });
        mockAnalysisSuccess();
        mockLibraryPick("portrait.jpg");
        await openAndAgree();

        await pressButton("Library");
        await pressButton("Retry");

        expect(await screen.findByText("Soft Classic")).toBeOnTheScreen();
    });

    it("opens the library when the camera is refused", async () => {
        denyCameraPermission({ canAskAgain: true });
        await openAndAgree();

        await pressButton("Take a photo");

        expect(launchImageLibraryAsync).toHaveBeenCalled();
    });

    it("links to Settings when the camera is refused permanently", async () => {
        denyCameraPermission({ canAskAgain: false });
        await openAndAgree();

        await pressButton("Take a photo");
        await pressButton("Open Settings");

        expect(Linking.openSettings).toHaveBeenCalled();
    });

    it("offers a photo whose pick was interrupted by a restart", async () => {
        mockAnalysisSuccess();
        jest.mocked(getPendingResultAsync).mockResolvedValueOnce(buildPickerResult("portrait.jpg"));
        await openAndAgree();

        await pressButton(/photo you picked earlier/);

        expect(await screen.findByText("Soft Classic")).toBeOnTheScreen();
    });

    it("asks for consent again after its withdrawal", async () => {
        mockApi.onGet("/me/face-consent").replyOnce(200, { version: 1, grantedAt: savedAnalysis.createdAt });
        mockApi.onGet("/me/face-consent").reply(200, { version: null, grantedAt: null });
        mockApi.onDelete("/me/face-consent").reply(204);
        await renderApp({ path: "face-analysis", user });

        await pressButton("Withdraw");

        expect(await screen.findByRole("checkbox")).not.toBeChecked();
    });
});

describe("FaceAnalysisResultScreen", () => {
    it("describes a score as a position between two descriptions", async () => {
        await openResult();

        expect(
            screen.getByRole("img", { name: "Face shape: 52 on a scale from 0, Rounder, to 100, Longer" }),
        ).toBeOnTheScreen();
    });

    it("labels a fixed result as a sample", async () => {
        await openResult(buildFaceAnalysis({ isSample: true }));

        expect(screen.getByText(/Sample result/)).toBeOnTheScreen();
    });

    it("copies the photo to the phone only once the result is saved", async () => {
        mockApi.onPost("/face-analyses/analysis-1/save").reply(200, savedAnalysis);
        const { adapters } = await openResult(unsavedAnalysis);
        expect(adapters.storedFiles.size).toBe(0);

        await pressButton("Save");
        await screen.findByText("Saved · 5 Jan 2027");

        expect(adapters.storedFiles.size).toBe(1);
    });

    it("is read-only for a doctor", async () => {
        await openResult(savedAnalysis, buildUser({ id: "doctor-user-1", role: "doctor" }));

        expect(screen.queryByRole("button", { name: /Delete analysis|Consult a doctor/ })).toBeNull();
    });
});

describe("SavedAnalysesScreen", () => {
    it("shows a saved result offline after a restart", async () => {
        const { adapters, unmount } = await openSavedList();
        unmount();

        await renderApp({ path: "face-analyses/analysis-1", user, isOnline: false, adapters });

        expect(await screen.findByText("Soft Classic")).toBeOnTheScreen();
    });

    it("shows nothing of one account to another that is offline", async () => {
        const { adapters, unmount } = await openSavedList();
        unmount();

        await renderApp({ path: "face-analyses", user: buildUser({ id: "user-2" }), isOnline: false, adapters });

        expect(await screen.findByText("None on this phone")).toBeOnTheScreen();
    });

    it("removes a deleted analysis and the phone's copy of its photo", async () => {
        const { adapters } = await openSavedList();
        mockApi.onGet("/face-analyses/analysis-1").reply(200, savedAnalysis);
        mockApi.onDelete("/face-analyses/analysis-1").reply(204);

        await pressButton(/Soft Classic/);
        await pressButton("Delete analysis");

        await waitFor(() => expect(adapters.storedFiles.size).toBe(0));
        expect(screen.queryByText("Soft Classic")).toBeNull();
    });

    it("removes the phone's copy of an analysis that was deleted on another phone", async () => {
        const { adapters, unmount } = await openSavedList();
        unmount();
        mockApi.onGet("/face-analyses").reply(200, buildPage([]));

        await renderApp({ path: "face-analyses", user, adapters });
        await screen.findByText("No saved analyses");

        expect(adapters.storedFiles.size).toBe(0);
    });
});
