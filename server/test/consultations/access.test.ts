import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { doctors } from "@/modules/catalog/tables";
import { endDoctorConversationAccess, restoreDoctorConversationAccess } from "@/modules/consultations/doctor-access";
import { deleteConsultationData, exportConsultationData } from "@/modules/consultations/personal-data";
import { removeMessage } from "@/modules/consultations/reported-messages";
import { messages } from "@/modules/consultations/tables";
import { photos } from "@/modules/media/tables";
import { createReviewer, createUser } from "../factories/accounts";
import { createConversation } from "../factories/consultations";
import { createPhoto } from "../factories/photos";
import { guestClient } from "../support/api-client";
import { raceRequests } from "../support/race-requests";
import { database, dependencies } from "../support/test-server";

async function createConversationWithPhoto() {
    const fixture = await createConversation();
    const photoKey = await createPhoto(fixture.patient.id);
    const message = await fixture.sendAsPatient("My eyelids", { photoKey });
    return { ...fixture, message, photoPath: `/media/${photoKey}` };
}

async function revokeDoctor(doctorId: string) {
    await database.update(doctors).set({ verification: "rejected" }).where(eq(doctors.id, doctorId));
    await endDoctorConversationAccess(database, doctorId, dependencies.clock.now());
}

describe("message photos", () => {
    it("serves a photo to the two participants only", async () => {
        const { photoPath, patientClient, doctorClient } = await createConversationWithPhoto();
        const clients = [
            patientClient,
            doctorClient,
            (await createUser()).client,
            (await createReviewer()).client,
            guestClient,
        ];

        const responses = await Promise.all(clients.map((client) => client.get(photoPath)));

        expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404, 404]);
    });

    it("ends reviewers' access when a report is dismissed during the doctor's revocation", async () => {
        const { message, photoPath, doctor, doctorClient } = await createConversationWithPhoto();
        await doctorClient.post("/reports", { targetType: "message", targetId: message.id, reason: "explicit" });
        const { client } = await createReviewer();
        const [report] = (await client.get("/review/reports")).body.items;

        await raceRequests(
            "select from photos for update",
            () => client.post(`/review/reports/${report.id}/decision`, { decision: "dismiss" }),
            () => client.post(`/review/doctors/${doctor.id}/decision`, { decision: "reject", reason: "Expired." }),
        );

        expect((await client.get(photoPath)).status).toBe(404);
    });

    it("refuses another user's upload", async () => {
        const { sendAsPatient, doctorUser } = await createConversation();
        const photoKey = await createPhoto(doctorUser.id);

        await expect(sendAsPatient("", { photoKey })).rejects.toMatchObject({ code: "photo_unavailable" });
    });
});

describe("a revoked doctor", () => {
    it("cannot read the conversation or its photos", async () => {
        const { conversationId, photoPath, doctor, doctorClient } = await createConversationWithPhoto();

        await revokeDoctor(doctor.id);

        expect((await doctorClient.get(`/conversations/${conversationId}/messages`)).status).toBe(404);
        expect((await doctorClient.get(photoPath)).status).toBe(404);
    });

    it("cannot be messaged, while the patient keeps the history", async () => {
        const { conversationId, doctor, patientClient, sendAsPatient } = await createConversationWithPhoto();

        await revokeDoctor(doctor.id);

        await expect(sendAsPatient("Hello")).rejects.toMatchObject({ code: "consultation_doctor_unavailable" });
        expect((await patientClient.get(`/conversations/${conversationId}/messages`)).body.items).toHaveLength(1);
    });

    it("reads the photos again after reinstatement", async () => {
        const { photoPath, doctor, doctorClient } = await createConversationWithPhoto();
        await revokeDoctor(doctor.id);

        await restoreDoctorConversationAccess(database, doctor.id);

        expect((await doctorClient.get(photoPath)).status).toBe(200);
    });
});

describe("removing a message", () => {
    it("erases its text and photo", async () => {
        const { conversationId, message, photoPath, doctorClient } = await createConversationWithPhoto();

        await removeMessage(database, message.id, dependencies.clock.now());

        const response = await doctorClient.get(`/conversations/${conversationId}/messages`);
        expect(response.body.items).toMatchObject([{ removed: true, text: "", photoKey: null }]);
        expect((await doctorClient.get(photoPath)).status).toBe(404);
    });
});

describe("personal data", () => {
    it("exports only the user's own messages", async () => {
        const { patient, sendAsPatient, sendAsDoctor } = await createConversation();
        await sendAsPatient("Question");
        await sendAsDoctor("Answer");

        expect((await exportConsultationData(database, patient.id)).messages).toMatchObject([{ text: "Question" }]);
    });

    it("lists the patient's last message after the doctor's account is deleted", async () => {
        const { patientClient, doctorClient, sendAsPatient, sendAsDoctor } = await createConversation();
        await sendAsPatient("Question");
        await sendAsDoctor("Answer");

        await doctorClient.delete("/me");

        const { body } = await patientClient.get("/conversations");
        expect(body.items).toMatchObject([{ lastMessage: { text: "Question" } }]);
    });

    it("deletes a patient's conversation with the doctor's replies and photos", async () => {
        const { patient, doctorUser, sendAsDoctor } = await createConversationWithPhoto();
        await sendAsDoctor("Your photo, annotated", { photoKey: await createPhoto(doctorUser.id) });

        await deleteConsultationData(database, patient.id);

        expect([await database.$count(messages), await database.$count(photos)]).toEqual([0, 0]);
    });
});
