import type { Page } from "@playwright/test";
import { getArtworkPath, type Api } from "./support/api";
import { expect, setApiReachable, test } from "./support/fixtures";
import { pickFromLibrary } from "./support/photoLibrary";

const DELIVERY_TIMEOUT_MS = 2000;

async function getTestDoctorId(api: Api): Promise<string> {
    const accounts = await api.get("/dev/accounts");
    return accounts.items.find(({ role }: { role: string }) => role === "doctor").doctorId;
}

async function sendText(page: Page, text: string) {
    await page.getByRole("textbox", { name: "Message" }).fill(text);
    await page.getByRole("button", { name: "Send", exact: true }).click();
}

const getBubble = (page: Page, text: string) => page.getByRole("button", { name: `: ${text}` });

test("acceptance check 11: the doctor console receives a consultation message within 2 seconds", async ({
    api,
    openApp,
}) => {
    const doctorPage = await openApp("/doctor/inbox", { account: await api.signIn("doctor") });
    await expect(doctorPage.getByText(/^Waiting \d/).first()).toBeVisible();
    const patientPage = await openApp(`/doctors/${await getTestDoctorId(api)}`, {
        account: await api.createConsumer("Ruolan"),
    });
    await patientPage.getByRole("button", { name: /^Consult/ }).click();
    await expect(patientPage.getByText("In an emergency, call 120.")).toBeVisible();

    await sendText(patientPage, "How long does the swelling last?");

    await expect(doctorPage.getByText("How long does the swelling last?")).toBeVisible({
        timeout: DELIVERY_TIMEOUT_MS,
    });
});

test("a design request goes from the form to the doctor's reply", async ({ api, openApp }) => {
    const goals = "I would like a lower, more even crease.";
    const patientPage = await openApp("/design", { account: await api.createConsumer("Qingqing") });
    await patientPage.getByRole("button", { name: "Request a plan" }).click();
    await patientPage.getByRole("checkbox", { name: "Eyes" }).click();
    await patientPage.getByRole("textbox", { name: "Your goals" }).fill(goals);
    await patientPage.getByRole("textbox", { name: "Budget" }).fill("9,000");
    await patientPage.getByRole("radio", { name: /Shen Yiran/ }).click();
    await patientPage.getByRole("button", { name: "Send request" }).click();
    await expect(patientPage.getByText("Awaiting reply")).toBeVisible();

    const doctorPage = await openApp("/doctor/inbox", { account: await api.signIn("doctor") });
    await doctorPage.getByRole("button", { name: /Qingqing/ }).click();
    await expect(doctorPage.getByText("Budget ¥9,000")).toBeVisible();
    await sendText(doctorPage, "Let us start with an examination.");

    await expect(getBubble(patientPage, "Let us start with an examination.")).toBeVisible();
    await expect(patientPage.getByText("Answered")).toBeVisible();
});

test("a patient's photo reaches the doctor", async ({ api, openApp }) => {
    const patient = await api.createConsumer();
    const conversation = await patient.post("/conversations", { doctorId: await getTestDoctorId(api) });
    const doctorPage = await openApp(`/chat?conversationId=${conversation.id}`, {
        account: await api.signIn("doctor"),
    });
    const patientPage = await openApp(`/chat?conversationId=${conversation.id}`, { account: patient });

    await patientPage.getByRole("button", { name: "Add a photo" }).click();
    await pickFromLibrary(
        patientPage.getByRole("button", { name: "Choose from library" }),
        getArtworkPath("diary-eye-a-before.webp"),
    );
    await patientPage.getByRole("button", { name: "Send", exact: true }).click();

    const photo = doctorPage.getByRole("button", { name: "Open photo" }).locator("img");
    await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
});

test("messages sent while the patient is offline arrive after reconnecting", async ({ api, openApp }) => {
    const patient = await api.createConsumer();
    const conversation = await patient.post("/conversations", { doctorId: await getTestDoctorId(api) });
    const doctorPage = await openApp(`/chat?conversationId=${conversation.id}`, {
        account: await api.signIn("doctor"),
    });
    const patientPage = await openApp(`/chat?conversationId=${conversation.id}`, { account: patient });
    await sendText(patientPage, "Hello");
    await expect(getBubble(doctorPage, "Hello")).toBeVisible();
    await setApiReachable(patientPage, api, false);
    await expect(patientPage.getByPlaceholder("Sending is paused while offline")).toBeVisible();

    await sendText(doctorPage, "Missed reply");
    await expect(doctorPage.getByText(/^Sent \d/)).toBeVisible();
    await expect(getBubble(patientPage, "Missed reply")).toHaveCount(0);
    await setApiReachable(patientPage, api, true);

    await expect(getBubble(patientPage, "Missed reply")).toHaveCount(1);
});
