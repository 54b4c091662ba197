import { describe, expect, it } from "vitest";
import { getSingleRow } from "@/database/rows";
import { conversations, messages } from "@/modules/consultations/tables";
import { createReviewer, createUser } from "../factories/accounts";
import { createDoctor } from "../factories/catalog";
import { createPendingDiary, createPublishedDiary, listDiaryIds } from "../factories/diaries";
import { guestClient, type ApiClient } from "../support/api-client";
import { database, dependencies } from "../support/test-server";

const REMOVAL = { decision: "remove", reason: "It is an advertisement." };

async function submitReport(targetType: string, targetId: string, reporterClient?: ApiClient) {
    const client = reporterClient ?? (await createUser()).client;
    return client.post("/reports", { targetType, targetId, reason: "advertising" });
}

async function listOpenReports() {
    const { client } = await createReviewer();
    return (await client.get("/review/reports")).body.items;
}

async function decideReport(reportId: string, body: object) {
    const { client } = await createReviewer();
    return client.post(`/review/reports/${reportId}/decision`, body);
}

async function createReportedDiary() {
    const fixture = await createPublishedDiary();
    await submitReport("diary", fixture.diary.id);
    const [report] = await listOpenReports();
    return { ...fixture, report };
}

async function createDoctorMessage() {
    const patient = await createUser();
    const { doctor, doctorUser } = await createDoctor();
    const now = dependencies.clock.now();
    const timestamps = { patientReadAt: now, doctorReadAt: now, createdAt: now };
    const conversation = getSingleRow(
        await database
            .insert(conversations)
            .values({ userId: patient.user.id, doctorId: doctor.id, channel: "consultation", ...timestamps })
            .returning(),
    );
    const message = getSingleRow(
        await database
            .insert(messages)
            .values({ conversationId: conversation.id, senderId: doctorUser.id, text: "Pay me directly.", sentAt: now })
            .returning(),
    );
    return { message, patientClient: patient.client };
}

describe("POST /reports", () => {
    it("queues the report with the reported text", async () => {
        const { diary, report } = await createReportedDiary();

        expect(report).toMatchObject({ targetId: diary.id, content: { text: diary.entries[0].text } });
    });

    it("queues a repeated report once", async () => {
        const { diary } = await createPublishedDiary();
        const { client } = await createUser();

        await submitReport("diary", diary.id, client);
        await submitReport("diary", diary.id, client);

        expect(await listOpenReports()).toHaveLength(1);
    });

    it("answers 404 for a pending diary", async () => {
        const { diary } = await createPendingDiary();

        expect((await submitReport("diary", diary.id)).status).toBe(404);
    });

    it("refuses the reporter's own content", async () => {
        const { diary, authorClient } = await createPublishedDiary();

        expect((await submitReport("diary", diary.id, authorClient)).body.code).toBe("cannot_report_own_content");
    });

    it("answers 404 for a message of another user's conversation", async () => {
        const { message } = await createDoctorMessage();

        expect((await submitReport("message", message.id)).status).toBe(404);
    });
});

describe("POST /review/reports/:id/decision", () => {
    it("hides a removed diary and gives its author the reason", async () => {
        const { diary, authorClient, report } = await createReportedDiary();

        await decideReport(report.id, REMOVAL);

        const response = await authorClient.get(`/diaries/${diary.id}`);
        expect(response.body).toMatchObject({ status: "hidden", entries: [{ rejectionReason: REMOVAL.reason }] });
    });

    it("keeps the diary when the report is dismissed", async () => {
        const { diary, report } = await createReportedDiary();

        const response = await decideReport(report.id, { decision: "dismiss" });

        expect(response.body.state).toBe("dismissed");
        expect(await listDiaryIds(guestClient)).toEqual([diary.id]);
    });

    it("closes every open report of the target", async () => {
        const { diary, report } = await createReportedDiary();
        await submitReport("diary", diary.id);

        await decideReport(report.id, REMOVAL);

        expect(await listOpenReports()).toEqual([]);
    });

    it("refuses a second decision", async () => {
        const { report } = await createReportedDiary();
        await decideReport(report.id, { decision: "dismiss" });

        expect((await decideReport(report.id, REMOVAL)).body.code).toBe("already_decided");
    });

    it("closes a report whose diary the author has deleted", async () => {
        const { diary, authorClient, report } = await createReportedDiary();
        await authorClient.delete(`/diaries/${diary.id}`);

        expect((await decideReport(report.id, REMOVAL)).body).toMatchObject({ state: "removed", content: null });
    });

    it("deletes a removed comment", async () => {
        const { diary, authorClient } = await createPublishedDiary();
        const { body: comment } = await authorClient.post(`/diaries/${diary.id}/comments`, { text: "Buy from me" });
        await submitReport("comment", comment.id);
        const [report] = await listOpenReports();

        await decideReport(report.id, REMOVAL);

        expect((await guestClient.get(`/diaries/${diary.id}/comments`)).body.items).toEqual([]);
    });

    it("erases a removed message", async () => {
        const { message, patientClient } = await createDoctorMessage();
        await submitReport("message", message.id, patientClient);
        const [report] = await listOpenReports();

        await decideReport(report.id, REMOVAL);

        expect(await database.select().from(messages)).toMatchObject([{ text: "" }]);
    });

    it("stops showing a message to reviewers once its report is dismissed", async () => {
        const { message, patientClient } = await createDoctorMessage();
        await submitReport("message", message.id, patientClient);
        const [report] = await listOpenReports();
        expect(report.content.text).toBe(message.text);

        const response = await decideReport(report.id, { decision: "dismiss" });

        expect(response.body.content).toBeNull();
    });
});
