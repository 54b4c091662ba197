import { clickButton, clickTab, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { createPendingClinic } from "./support/providers";
import { waitForSheet } from "./support/sheets";

test("a reviewer whose case was decided meanwhile is told and sees the outcome", async ({ api, openApp }) => {
    const { clinicId } = await createPendingClinic(api, "Alder Clinic");
    const reviewer = await api.signIn("reviewer");
    const page = await openApp(`/review/providers/clinic/${clinicId}`, { account: reviewer });
    await clickButton(page, "Reject");
    await waitForSheet(page);
    await page.getByRole("checkbox", { name: "The licence has expired." }).click();
    await reviewer.post(`/review/clinics/${clinicId}/decision`, { decision: "approve" });

    await getButton(page, "Reject application").click();

    await expect(page.getByText("Another reviewer has already decided this.")).toBeVisible();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(page.getByText("Verified", { exact: true })).toBeVisible();
});

test("an operator who is revoked with the console open gets the patient tabs and the reason", async ({
    api,
    openApp,
}) => {
    const reason = "The health commission suspended the licence.";
    const { operator, clinicId } = await createPendingClinic(api, "Birch Clinic");
    const reviewer = await api.signIn("reviewer");
    await reviewer.post(`/review/clinics/${clinicId}/decision`, { decision: "approve" });
    operator.session.user = await operator.get("/me");
    const page = await openApp("/clinic/today", { account: operator });
    await expect(page.getByText("No bookings today")).toBeVisible();

    await reviewer.post(`/review/clinics/${clinicId}/decision`, { decision: "reject", reason });

    await clickTab(page, "Messages");
    await getButton(page, "Notifications").click();
    await getButton(page, "Verification revoked").click();
    await expect(page.getByRole("heading", { name: "Verification revoked" })).toBeVisible();
    await expect(page.getByText(`Reviewer’s reason: ${reason}`)).toBeVisible();
});

test("an author follows a rejection from its notification and resubmits the diary", async ({ api, openApp }) => {
    const author = await api.createConsumer();
    const [treatment] = (await api.get("/treatments")).items;
    const entry = { id: crypto.randomUUID(), dayNumber: 1, text: "Message me for a discount code.", photoKeys: [] };
    const diary = await author.post("/diaries", { treatmentId: treatment.id, entries: [entry] });
    const reviewer = await api.signIn("reviewer");
    const { revision } = await reviewer.get(`/review/diaries/${diary.id}`);
    const page = await openApp("/notifications", { account: author });

    await reviewer.post(`/review/diaries/${diary.id}/decision`, {
        decision: "reject",
        reason: "Advertising.",
        revision,
    });

    await getButton(page, "Your diary needs a change").click();
    await getButton(page, "Edit and resubmit").click();
    await page.getByLabel("How is it going?").fill("Swollen, but it hardly hurts.");
    await getButton(page, "Submit for review").click();
    await expect(page.getByText("Only you and our reviewers can see this diary")).toBeVisible();
});
