import { screen, userEvent } from "@testing-library/react-native";
import type { Schemas } from "@/types/api";
import type { Diary } from "@/types/diary";
import { buildPage, buildUser } from "../fixtures/accounts";
import { buildDiary, buildDiaryEntry, buildEligibleOrder } from "../fixtures/diaries";
import { pressButton } from "./controls";
import { mockApi } from "./mockApi";
import { mockLibraryPick } from "./photoLibrary";
import { renderApp } from "./renderApp";

export const ENTRY_TEXT = "Swollen, but not painful.";

export function mockDiaryLists(ownDiaries: Diary[] = []) {
    mockApi.onGet("/me/diaries").reply(200, buildPage(ownDiaries));
    mockApi.onGet("/me/diary-orders").reply(200, buildPage([buildEligibleOrder()]));
}

export function buildSubmittedDiary(requestBody: string) {
    const { entries }: Schemas["DiaryInput"] = JSON.parse(requestBody);
    return buildDiary({ status: "pending", entries: entries.map(buildDiaryEntry) });
}

/** Accepts uploads as "key-1", "key-2" and so on, and accepts the diary. */
export function mockSubmission() {
    let uploadCount = 0;
    mockApi.onPost("/media").reply(() => [200, { photoKey: `key-${++uploadCount}` }]);
    mockApi.onPost("/diaries").reply(({ data }) => [200, buildSubmittedDiary(data)]);
}

export function listRequests(method: "post" | "patch" | "delete", path: string) {
    return mockApi.history[method].filter(({ url }) => url === path);
}

export function getLastBody(method: "post" | "patch", path: string) {
    return JSON.parse(listRequests(method, path).pop()?.data);
}

export async function writeText(text = ENTRY_TEXT) {
    await userEvent.paste(await screen.findByLabelText("How is it going?"), text);
}

export async function addPhotos(...fileNames: string[]) {
    mockLibraryPick(...fileNames);
    await pressButton("Add photo");
    await pressButton("Choose from library");
    await screen.findByRole("button", { name: `Remove photo ${fileNames.length}` });
}

export function waitForSubmission() {
    return screen.findByText("Your diary was sent for review.");
}

export async function openOrderEditor() {
    mockDiaryLists();
    const app = await renderApp({ path: "diary-editor?orderId=order-1", user: buildUser() });
    await screen.findByText("Double eyelid, incisional");
    return app;
}
