import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildClaim } from "../../../test/fixtures/claims";
import { buildDiaryEntry } from "../../../test/fixtures/diaries";
import {
    buildDiaryReview,
    buildEditableTreatment,
    buildFailedTransfer,
    buildQueueSummary,
    buildReport,
    buildReviewClinic,
    buildReviewDoctor,
    SUBMITTED_AT,
} from "../../../test/fixtures/review";
import { pressButton, pressControl } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const VERIFIED = { verification: "verified", verifiedAt: SUBMITTED_AT } as const;

/** `responses` maps each GET path to its body. Every other method succeeds unless a test mocked it first. */
function openConsole(path: string, responses: Record<string, unknown> = {}) {
    for (const [url, body] of Object.entries({ "/review/queues": buildQueueSummary(), ...responses })) {
        mockApi.onGet(url).reply(200, body);
    }
    mockApi.onPost().reply(200, {});
    mockApi.onPut().reply(200, {});
    mockApi.onPatch().reply(200, {});
    return renderApp({ path: `review/${path}`, user: buildUser({ role: "reviewer" }) });
}

/** Resolves to the body of the request to `url`, once it is sent. */
function waitForRequest(url: string, method: "post" | "put" | "patch" = "post") {
    return waitFor(() => {
        const request = mockApi.history[method].find((config) => config.url === url);
        if (!request) throw new Error(`Expected a ${method} request to ${url}`);
        return request.data && JSON.parse(request.data);
    });
}

describe("the verification queue", () => {
    const clinicQueue = { "/review/verifications": buildPage([buildReviewClinic()]) };

    it("counts each queue on its tile", async () => {
        await openConsole("queues", {
            "/review/queues": buildQueueSummary({ claims: { count: 4, oldestAt: SUBMITTED_AT } }),
        });

        expect(await screen.findByRole("tab", { name: "Claims, 4 waiting" })).toBeOnTheScreen();
    });

    it("loads cases that the summary counts and the list lacks", async () => {
        mockApi.onGet("/review/verifications").replyOnce(200, buildPage([]));

        await openConsole("queues", {
            ...clinicQueue,
            "/review/queues": buildQueueSummary({ verifications: { count: 1, oldestAt: SUBMITTED_AT } }),
        });

        expect(await screen.findByText("Qinghe Skin Clinic")).toBeOnTheScreen();
    });

    it("drops a listed case that the summary no longer counts", async () => {
        mockApi.onGet("/review/verifications").replyOnce(200, buildPage([buildReviewClinic()]));

        await openConsole("queues", { "/review/verifications": buildPage([]) });

        expect(await screen.findByText("All clear")).toBeOnTheScreen();
    });

    it("says when it is empty", async () => {
        await openConsole("queues", { "/review/verifications": buildPage([]) });

        expect(await screen.findByText("All clear")).toBeOnTheScreen();
    });

    it("verifies the submission that is on screen", async () => {
        await openConsole("queues", clinicQueue);

        await pressButton("Verify");

        expect(await waitForRequest("/review/clinics/clinic-1/decision")).toEqual({
            decision: "approve",
            expectedVerification: "pending",
            expectedSubmittedAt: SUBMITTED_AT,
        });
    });

    it("requires a reason for a rejection", async () => {
        await openConsole("queues", clinicQueue);
        await pressButton("Reject");

        await pressButton("Reject application");

        expect(await screen.findByText("Please give a reason.")).toBeOnTheScreen();
    });

    it("joins the chosen reasons, without one that was deselected", async () => {
        await openConsole("queues", clinicQueue);
        await pressButton("Reject");

        for (const name of [/unreadable/, /don’t match/, /expired/, /don’t match/])
            await pressControl("checkbox", name);

        expect(screen.getByLabelText("Reason")).toHaveDisplayValue(
            "The documents are unreadable. The licence has expired.",
        );
    });

    it("drops a case that another reviewer decided first", async () => {
        mockApi.onGet("/review/verifications").replyOnce(200, buildPage([buildReviewClinic()]));
        mockApi
            .onPost("/review/clinics/clinic-1/decision")
            .reply(409, { code: "already_decided", message: "Decided." });
        await openConsole("queues", {
            "/review/verifications": buildPage([]),
            "/review/queues": buildQueueSummary({ verifications: { count: 1, oldestAt: SUBMITTED_AT } }),
        });

        await pressButton("Verify");

        expect(await screen.findByText("All clear")).toBeOnTheScreen();
    });

    it("rejects an identity change without revoking the doctor", async () => {
        const identityChange = { name: "方素", nameEn: null, licenceNo: "NEW0000001", licencePhotoKeys: [] };
        const doctor = buildReviewDoctor({ ...VERIFIED, identityChange });
        await openConsole("queues", { "/review/verifications": buildPage([doctor]) });
        await pressButton("Reject");
        await userEvent.press(await screen.findByRole("checkbox", { name: "The licence has expired." }));

        await pressButton("Reject application");

        expect(await waitForRequest("/review/doctors/doctor-1/identity-change/decision")).toMatchObject({
            decision: "reject",
            reason: "The licence has expired.",
        });
    });
});

describe("diaries and reports", () => {
    it("approves the revision that is on screen", async () => {
        await openConsole("queues", { "/review/diaries": buildPage([buildDiaryReview()]) });
        await userEvent.press(await screen.findByRole("tab", { name: "Diaries, 0 waiting" }));

        await pressButton("Approve");

        expect(await waitForRequest("/review/diaries/diary-1/decision")).toEqual({ decision: "approve", revision: 3 });
    });

    it("shows the public version beside an edited entry", async () => {
        const diary = buildDiaryReview({ publishedEntries: [buildDiaryEntry({ text: "Still swollen." })] });

        await openConsole("diaries/diary-1", { "/review/diaries/diary-1": diary });

        expect(await screen.findByText("Still swollen.")).toBeOnTheScreen();
    });

    it("removes reported content with a reason", async () => {
        await openConsole("reports/report-1", { "/review/reports/report-1": buildReport() });
        await pressButton("Remove");
        await userEvent.paste(await screen.findByLabelText("Reason"), "Spam.");

        await pressButton("Remove content");

        expect(await waitForRequest("/review/reports/report-1/decision")).toEqual({
            decision: "remove",
            reason: "Spam.",
        });
    });
});

describe("a claim", () => {
    async function approveCompensation(amount: string) {
        mockApi.onPost("/review/claims/claim-1/open").reply(200, buildClaim({ state: "reviewing" }));
        await openConsole("claims/claim-1");
        await pressButton("Approve");
        await userEvent.paste(await screen.findByLabelText("Amount to pay"), amount);
        await pressButton("Approve and pay");
    }

    it("can be approved for a lower amount", async () => {
        await approveCompensation("250");

        expect(await waitForRequest("/review/claims/claim-1/decision")).toMatchObject({ amount: 25_000 });
    });

    it("cannot be approved for more than was requested", async () => {
        await approveCompensation("601");

        expect(await screen.findByText("Enter at most ¥600.")).toBeOnTheScreen();
    });
});

describe("providers", () => {
    const verifiedClinic = { "/review/clinics/clinic-1": buildReviewClinic(VERIFIED) };

    it("looks up the typed text", async () => {
        mockApi
            .onGet("/review/providers")
            .reply(({ params }) => [200, buildPage(params.query === "fang" ? [buildReviewDoctor()] : [])]);
        await openConsole("providers");

        await userEvent.paste(await screen.findByLabelText("Name or licence number"), "fang");

        expect(await screen.findByText("Fang Suyun")).toBeOnTheScreen();
    });

    it("shows the sum to be refunded before a revocation", async () => {
        const preview = { activeListingCount: 12, unpaidOrderCount: 1, paidOrderCount: 7, refundAmount: 2_340_000 };
        await openConsole("providers/clinic/clinic-1", {
            ...verifiedClinic,
            "/review/clinics/clinic-1/revocation-preview": preview,
        });

        await pressButton("Revoke verification");

        expect(await screen.findByText("¥23,400")).toBeOnTheScreen();
    });

    it("curates a clinic", async () => {
        await openConsole("providers/clinic/clinic-1", verifiedClinic);

        fireEvent(await screen.findByLabelText("Curated clinic"), "valueChange", true);

        expect(await waitForRequest("/review/clinics/clinic-1/curation", "put")).toEqual({ curated: true });
    });

    it("reinstates a revoked clinic", async () => {
        const clinic = buildReviewClinic({ ...VERIFIED, verification: "rejected" });
        await openConsole("providers/clinic/clinic-1", { "/review/clinics/clinic-1": clinic });

        await pressButton("Reinstate");

        expect(await waitForRequest("/review/clinics/clinic-1/decision")).toMatchObject({ decision: "approve" });
    });
});

describe("the Manage and Decided tabs", () => {
    it("records the reference of a manual payment", async () => {
        await openConsole("manage", { "/review/transfers": buildPage([buildFailedTransfer()]) });
        await pressButton(/Failed transfers/);
        await pressButton("Paid manually");
        await userEvent.paste(await screen.findByLabelText("Bank or gateway reference"), "BANK-0042");

        await pressButton("Record as paid");

        expect(await waitForRequest("/review/transfers/transfer-1/manual-payment")).toEqual({ reference: "BANK-0042" });
    });

    it("splits a treatment's aliases at Chinese and English separators", async () => {
        await openConsole("treatments", {
            "/review/treatments": buildPage([buildEditableTreatment()]),
            "/review/treatments/treatment-1": buildEditableTreatment(),
        });
        await pressButton(/Double eyelid surgery/);
        await userEvent.paste(await screen.findByLabelText("Search aliases"), "重睑术，双眼皮、 eyelid,,重睑术");

        await pressButton("Save");

        const body = await waitForRequest("/review/treatments/treatment-1", "patch");
        expect(body.aliases).toEqual(["重睑术", "双眼皮", "eyelid"]);
    });

    it("lists a decision with its subject and amount", async () => {
        const entry = {
            id: "decision-1",
            reviewerId: "user-1",
            reviewerNickname: "Lin",
            subjectType: "clinic",
            subjectId: "clinic-1",
            subjectName: "Qinghe Skin Clinic",
            action: "revoke",
            amount: 100_000,
            createdAt: SUBMITTED_AT,
        };

        await openConsole("decided", { "/review/decisions": buildPage([entry]) });

        expect(await screen.findByText("Qinghe Skin Clinic · ¥1,000")).toBeOnTheScreen();
    });
});
