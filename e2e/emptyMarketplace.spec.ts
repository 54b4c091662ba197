import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type { Page } from "@playwright/test";
import { createPhoneNumber, getArtworkPath } from "./support/api";
import { clickButton, clickTab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { REDEEM_CODE_PATTERN } from "./support/orders";
import { pickFromLibrary } from "./support/photoLibrary";
import { waitForSheet } from "./support/sheets";

test.use({ hasDemoData: false });

const CLINIC_NAME = "Spruce Clinic";
const DOCTOR_NAME = "Lin Zhixia";
const LISTING_TITLE = "Three-point suture eyelid";

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        await page.getByRole("textbox", { name: label, exact: true }).fill(value);
    }
}

async function runCreateReviewerCommand(databaseUrl: string, phone: string) {
    await promisify(execFile)(process.execPath, ["--import", "tsx", "src/commands/create-reviewer.ts", phone], {
        cwd: "server",
        env: { ...process.env, DATABASE_URL: databaseUrl },
    });
}

async function submitWithLicencePhoto(page: Page) {
    await clickButton(page, "Add photo: Licence photos");
    await waitForSheet(page);
    const libraryButton = page.getByRole("button", { name: "Choose from library" });
    await Promise.all([
        page.waitForResponse((response) => response.url().endsWith("/media") && response.status() === 200),
        pickFromLibrary(libraryButton, getArtworkPath("article-safety-checklist.webp")),
    ]);
    await expect(page.getByRole("dialog")).toBeHidden();
    await clickButton(page, "Submit for review");
    await expect(page.getByRole("heading", { name: "In review" })).toBeVisible();
}

async function applyForClinic(page: Page) {
    await clickButton(page, /Join as a doctor or clinic/);
    await clickButton(page, /Apply for a clinic/);
    await clickButton(page, "City: Choose");
    await waitForSheet(page);
    await page.getByRole("radio", { name: /Shanghai/ }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await fillFields(page, {
        "Name on the licence": CLINIC_NAME,
        "Licence number": "pdy90017-x31010417d1542",
        District: "Xuhui",
        "Street address": "86 Yunshan Road",
        "Map coordinates": "121.4436, 31.1963",
    });
    await submitWithLicencePhoto(page);
}

async function applyAsDoctor(page: Page) {
    await clickButton(page, /Join as a doctor or clinic/);
    await clickButton(page, /Apply as a doctor/);
    await fillFields(page, {
        "Name on the certificate": DOCTOR_NAME,
        "Licence number": "110 310 104 900 311",
        "Year you started practising": "2016",
    });
    await page.getByRole("checkbox", { name: "Eyes" }).click();
    await submitWithLicencePhoto(page);
}

/** The queue shows its oldest case with the decision buttons. */
async function verifyOldestApplication(page: Page, name: string) {
    await clickTab(page, /^Licences/);
    await expect(page.getByText(name).first()).toBeVisible();
    await clickButton(page, "Verify");
    await expect(page.getByText(name)).toHaveCount(0);
}

async function openProfileRow(page: Page, label: RegExp) {
    await clickTab(page, "Profile");
    await clickButton(page, label);
}

async function createListing(page: Page) {
    await clickTab(page, "Listings");
    await clickButton(page, "Create your first listing");
    await clickButton(page, "Treatment: Choose");
    await waitForSheet(page);
    await page.getByRole("radio", { name: /Double eyelid surgery/ }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await fillFields(page, {
        "Listing title": LISTING_TITLE,
        "What the price includes": "Local anaesthetic and two follow-up visits",
        "Full price": "3,980",
        "Duration in minutes": "45",
    });
    await page.getByRole("checkbox", { name: DOCTOR_NAME }).click();
    await clickButton(page, "Save");
    await expect(page.getByRole("button", { name: LISTING_TITLE })).toContainText("¥3,980");
}

/** Returns the redemption code that the order shows. */
async function buyListing(page: Page) {
    await clickButton(page, /Double eyelid surgery/);
    await clickButton(page, "Buy");
    await page.getByRole("checkbox").click();
    await clickButton(page, "Pay in full");
    return page.getByText(REDEEM_CODE_PATTERN).innerText();
}

async function redeemCode(page: Page, code: string) {
    await clickTab(page, "Redeem");
    await fillFields(page, { "Redemption code": code });
    await clickButton(page, "Check code");
    await clickButton(page, "Redeem order");
    await expect(page.getByRole("heading", { name: "Order redeemed" })).toBeVisible();
}

async function claimCompensation(page: Page) {
    await clickButton(page, /Claim compensation/);
    await page.getByRole("radio", { name: /A complication or injury/ }).click();
    await fillFields(page, {
        Description: "A suture came loose on day three and had to be redone elsewhere.",
        "Amount you’re claiming": "1,200",
    });
    await clickButton(page, "Submit claim");
    await expect(page.getByText("A reviewer will pick it up.")).toBeVisible();
}

test("one reviewer and no other data suffice to go from applications to a paid claim", async ({
    api,
    apiServer,
    openApp,
}) => {
    test.slow();
    const reviewerPhone = createPhoneNumber();
    await runCreateReviewerCommand(apiServer.databaseUrl, reviewerPhone);
    const operator = await openApp("/profile", { account: await api.createConsumer("Front desk") });
    const doctor = await openApp("/profile", { account: await api.createConsumer("Zhixia") });

    await test.step("a clinic and a doctor apply", async () => {
        await applyForClinic(operator);
        await applyAsDoctor(doctor);
    });

    const reviewer = await openApp("/review/queues", { account: await api.signInByPhone(reviewerPhone) });
    await test.step("the reviewer verifies both", async () => {
        await verifyOldestApplication(reviewer, CLINIC_NAME);
        await verifyOldestApplication(reviewer, DOCTOR_NAME);
        await clickButton(operator, "Open the console");
        await clickButton(doctor, "Open the console");
    });

    await test.step("the doctor joins the clinic", async () => {
        await openProfileRow(operator, /Doctors/);
        await clickButton(operator, "Invite a doctor");
        await waitForSheet(operator);
        await fillFields(operator, { "Doctor’s licence number": "110310104900311" });
        await clickButton(operator, "Send invitation");
        await openProfileRow(doctor, /Clinics and invitations/);
        await clickButton(doctor, `Accept: ${CLINIC_NAME}`);
        await expect(operator.getByRole("button", { name: `Remove: ${DOCTOR_NAME}` })).toBeVisible();
        await clickButton(operator, "Back");
    });

    await test.step("the clinic lists a treatment", () => createListing(operator));

    const patientAccount = await api.createConsumer();
    const patient = await openApp("/treatments", { account: patientAccount });
    const code = await test.step("a patient buys it", () => buyListing(patient));
    await test.step("the clinic redeems it", () => redeemCode(operator, code));
    await test.step("the patient claims compensation", () => claimCompensation(patient));

    await test.step("the reviewer approves, and the patient is paid", async () => {
        await reviewer.reload();
        await clickTab(reviewer, /^Claims/);
        await clickButton(reviewer, "Review claim");
        await clickButton(reviewer, "Approve");
        await waitForSheet(reviewer);
        await clickButton(reviewer, "Approve and pay");
        await expect(patient.getByText("The money has been sent to you.")).toBeVisible();
    });

    await test.step("the clinic's statement shows the compensation", async () => {
        // The statement opens on the current month, which may have changed since the payment.
        const [{ id }] = (await patientAccount.get("/orders")).items;
        await operator.clock.setFixedTime((await patientAccount.get(`/orders/${id}`)).paidAt);
        await openProfileRow(operator, /Statement/);
        await expect(operator.getByText("Compensated −¥1,200")).toBeVisible();
    });
});
