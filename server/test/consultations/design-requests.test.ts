import { describe, expect, it } from "vitest";
import { MAX_OPEN_REQUEST_COUNT } from "@/modules/consultations/design-requests/commands";
import { endDoctorConversationAccess } from "@/modules/consultations/doctor-access";
import { designRequests } from "@/modules/consultations/tables";
import { createUser } from "../factories/accounts";
import { createClinic, createDoctor } from "../factories/catalog";
import { createConversation } from "../factories/consultations";
import { createPhoto } from "../factories/photos";
import type { ApiClient } from "../support/api-client";
import { BEIJING, database, dependencies, SHANGHAI } from "../support/test-server";

const REQUEST_INPUT = { goals: "A low, natural crease", budget: 1_000_000, areas: ["eye"] };

async function createPractisingDoctor({
    cityCode = SHANGHAI,
    ...overrides
}: Parameters<typeof createDoctor>[0] & { cityCode?: string } = {}) {
    const { clinic } = await createClinic({ cityCode });
    return createDoctor({ clinicId: clinic.id, ...overrides });
}

function postRequest(client: ApiClient, overrides: object = {}) {
    return client.post("/design-requests", { ...REQUEST_INPUT, ...overrides });
}

async function createRequestWithAnalysis() {
    const fixture = await createConversation();
    const photoKey = await createPhoto(fixture.patient.id);
    const { body: analysis } = await fixture.patientClient.post("/face-analyses", { photoKey, consentVersion: 1 });
    await fixture.patientClient.post(`/face-analyses/${analysis.id}/save`);
    const input = { doctorId: fixture.doctor.id, faceAnalysisId: analysis.id };
    const { body: request } = await postRequest(fixture.patientClient, input);
    return {
        ...fixture,
        input,
        request,
        analysisPath: `/face-analyses/${analysis.id}`,
        photoPath: `/media/${photoKey}`,
    };
}

describe("routing", () => {
    it("chooses the doctor with the fewest unanswered conversations", async () => {
        await (await createConversation(await createPractisingDoctor())).sendAsPatient("Hello");
        const { doctor: idleDoctor } = await createPractisingDoctor();

        const response = await postRequest((await createUser()).client);

        expect(response.body).toMatchObject({ doctorId: idleDoctor.id, state: "open" });
    });

    it("does not count a blocked conversation as unanswered", async () => {
        const { doctor, doctorClient, patient, sendAsPatient } = await createConversation(
            await createPractisingDoctor(),
        );
        await sendAsPatient("Hello");
        await doctorClient.put(`/me/blocks/${patient.id}`);
        await createPractisingDoctor();

        const response = await postRequest((await createUser()).client);

        expect(response.body.doctorId).toBe(doctor.id);
    });

    it("prefers a doctor who covers every area", async () => {
        await createPractisingDoctor({ specialties: ["eye"] });
        const { doctor } = await createPractisingDoctor({ specialties: ["eye", "nose"] });

        const response = await postRequest((await createUser()).client, { areas: ["eye", "nose"] });

        expect(response.body.doctorId).toBe(doctor.id);
    });

    it("uses the chosen doctor whatever their city and specialties", async () => {
        await createPractisingDoctor();
        const { doctor } = await createPractisingDoctor({ cityCode: BEIJING, specialties: ["body"] });

        const response = await postRequest((await createUser()).client, { doctorId: doctor.id });

        expect(response.body.doctorId).toBe(doctor.id);
    });

    it("stores nothing when no verified doctor matches the city and areas", async () => {
        await createPractisingDoctor({ cityCode: BEIJING });
        await createPractisingDoctor({ specialties: ["nose"] });
        await createPractisingDoctor({ verification: "rejected" });

        const response = await postRequest((await createUser()).client);

        expect(response.body.code).toBe("no_matching_doctor");
        expect(await database.$count(designRequests)).toBe(0);
    });

    it("skips a doctor whom the patient blocked", async () => {
        const { doctorUser } = await createPractisingDoctor();
        const { client } = await createUser();
        await client.put(`/me/blocks/${doctorUser.id}`);

        expect((await postRequest(client)).body.code).toBe("no_matching_doctor");
    });
});

describe("a design request", () => {
    it("appears in the doctor's inbox and request list", async () => {
        const { doctorClient } = await createPractisingDoctor();

        const { body: request } = await postRequest((await createUser()).client);

        expect((await doctorClient.get("/doctor/conversations")).body.items).toMatchObject([
            { channel: "design", lastMessage: { text: REQUEST_INPUT.goals, designRequestId: request.id } },
        ]);
        expect((await doctorClient.get("/doctor/design-requests")).body.items).toMatchObject([{ id: request.id }]);
    });

    it("is created once for a repeated Idempotency-Key", async () => {
        await createPractisingDoctor();
        const { client } = await createUser();

        await Promise.all(
            [1, 2].map(() =>
                client.post("/design-requests", REQUEST_INPUT, { headers: { "idempotency-key": "same" } }),
            ),
        );

        expect((await client.get("/design-requests")).body.items).toHaveLength(1);
    });

    it("is refused above the limit of open requests", async () => {
        await createPractisingDoctor();
        const { client } = await createUser();
        for (let index = 0; index < MAX_OPEN_REQUEST_COUNT; index++) await postRequest(client);

        expect((await postRequest(client)).body.code).toBe("too_many_design_requests");
    });

    it.each([
        ["sendAsPatient", "open"],
        ["sendAsDoctor", "answered"],
    ] as const)("after %s is %s", async (senderName, expectedState) => {
        const fixture = await createConversation();
        const { body: request } = await postRequest(fixture.patientClient, { doctorId: fixture.doctor.id });

        await fixture[senderName]("Hello");

        expect((await fixture.patientClient.get(`/design-requests/${request.id}`)).body.state).toBe(expectedState);
    });

    it("stays closed after a late reply", async () => {
        const { patientClient, doctor, sendAsDoctor } = await createConversation();
        const { body: request } = await postRequest(patientClient, { doctorId: doctor.id });
        await patientClient.post(`/design-requests/${request.id}/close`);

        await sendAsDoctor("Hello");

        expect((await patientClient.get(`/design-requests/${request.id}`)).body.state).toBe("closed");
    });

    it("answers 404 to another user", async () => {
        const { request } = await createRequestWithAnalysis();
        const { client } = await createUser();

        expect((await client.get(`/design-requests/${request.id}`)).status).toBe(404);
        expect((await client.post(`/design-requests/${request.id}/close`)).status).toBe(404);
    });
});

describe("a shared analysis", () => {
    it("is readable by the doctor", async () => {
        const { doctorClient, analysisPath } = await createRequestWithAnalysis();

        expect((await doctorClient.get(analysisPath)).status).toBe(200);
    });

    it("cannot be another user's", async () => {
        const { input } = await createRequestWithAnalysis();

        expect((await postRequest((await createUser()).client, input)).status).toBe(404);
    });

    it("becomes private when the request is closed", async () => {
        const { patientClient, doctorClient, request, analysisPath } = await createRequestWithAnalysis();

        await patientClient.post(`/design-requests/${request.id}/close`);

        expect((await doctorClient.get(analysisPath)).status).toBe(404);
    });

    it("stays shared while another request includes it", async () => {
        const { patientClient, doctorClient, request, input, analysisPath } = await createRequestWithAnalysis();
        await postRequest(patientClient, input);

        await patientClient.post(`/design-requests/${request.id}/close`);

        expect((await doctorClient.get(analysisPath)).status).toBe(200);
    });

    it("becomes private when the doctor's access ends", async () => {
        const { doctorClient, doctor, photoPath } = await createRequestWithAnalysis();

        await endDoctorConversationAccess(database, doctor.id, dependencies.clock.now());

        expect((await doctorClient.get(photoPath)).status).toBe(404);
    });

    it("has its request closed when the doctor's access ends", async () => {
        const { patientClient, doctor, request } = await createRequestWithAnalysis();

        await endDoctorConversationAccess(database, doctor.id, dependencies.clock.now());

        expect((await patientClient.get(`/design-requests/${request.id}`)).body.state).toBe("closed");
    });
});
