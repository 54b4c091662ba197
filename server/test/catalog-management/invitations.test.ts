import { describe, expect, it } from "vitest";
import { notifications } from "@/modules/notifications/tables";
import { createClinic, createDoctor } from "../factories/catalog";
import { database } from "../support/test-server";

async function createInvitation() {
    const clinicFixture = await createClinic();
    const doctorFixture = await createDoctor();
    await clinicFixture.operatorClient.post("/clinic/invitations", { licenceNo: doctorFixture.doctor.licenceNo });
    const { body } = await doctorFixture.doctorClient.get("/doctor/clinics");
    return { ...clinicFixture, ...doctorFixture, invitationId: body.invitations[0].id };
}

describe("clinic invitations", () => {
    it("adds the doctor to the team on acceptance", async () => {
        const { doctor, doctorClient, operatorClient, invitationId } = await createInvitation();

        await doctorClient.post(`/doctor/invitations/${invitationId}/answer`, { answer: "accept" });

        const { body } = await operatorClient.get("/clinic/doctors");
        expect(body).toMatchObject({ members: [{ id: doctor.id }], invitations: [] });
    });

    it("adds nobody when the doctor declines", async () => {
        const { doctorClient, operatorClient, invitationId } = await createInvitation();

        await doctorClient.post(`/doctor/invitations/${invitationId}/answer`, { answer: "decline" });

        expect((await operatorClient.get("/clinic/doctors")).body).toEqual({ members: [], invitations: [] });
    });

    it("notifies the doctor once for a repeated invitation", async () => {
        const { doctor, doctorUser, operatorClient } = await createInvitation();

        await operatorClient.post("/clinic/invitations", { licenceNo: doctor.licenceNo });

        expect(await database.select().from(notifications)).toMatchObject([
            { userId: doctorUser.id, kind: "invitation_received" },
        ]);
    });

    it("cannot be accepted after the clinic cancelled it", async () => {
        const { doctorClient, operatorClient, invitationId } = await createInvitation();
        await operatorClient.delete(`/clinic/invitations/${invitationId}`);

        const response = await doctorClient.post(`/doctor/invitations/${invitationId}/answer`, { answer: "accept" });

        expect(response.status).toBe(404);
    });

    it("cannot be accepted by another doctor", async () => {
        const { invitationId } = await createInvitation();
        const { doctorClient } = await createDoctor();

        const response = await doctorClient.post(`/doctor/invitations/${invitationId}/answer`, { answer: "accept" });

        expect(response.status).toBe(404);
    });

    it("refuses the licence of an unverified doctor", async () => {
        const { operatorClient } = await createClinic();
        const { doctor } = await createDoctor({ verification: "pending" });

        const response = await operatorClient.post("/clinic/invitations", { licenceNo: doctor.licenceNo });

        expect(response.body.code).toBe("doctor_licence_unknown");
    });

    it("refuses a doctor who is already a member", async () => {
        const { clinic, operatorClient } = await createClinic();
        const { doctor } = await createDoctor({ clinicId: clinic.id });

        const response = await operatorClient.post("/clinic/invitations", { licenceNo: doctor.licenceNo });

        expect(response.body.code).toBe("doctor_already_member");
    });
});
