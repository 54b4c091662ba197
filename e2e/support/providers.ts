import { randomInt } from "node:crypto";
import type { Account, Api } from "./api";

async function createLicence(account: Account) {
    return {
        licenceNo: `E2E${randomInt(1e9, 1e10)}`,
        licencePhotoKeys: [await account.uploadArtwork("article-safety-checklist.webp")],
    };
}

/** Submits an application for a Shanghai clinic from a new account. */
export async function createPendingClinic(api: Api, name: string) {
    const operator = await api.createConsumer("Front desk");
    const location = { cityCode: "310000", district: "Xuhui", address: "9 Yunshan Road", lat: 31.2, lng: 121.44 };
    await operator.put("/applications/clinic", {
        name,
        photoKeys: [],
        ...location,
        ...(await createLicence(operator)),
    });
    return { operator, clinicId: (await operator.get("/applications")).clinic.id as string };
}

/** Creates a verified clinic with one doctor and one active listing, which no other test uses. */
export async function createListedClinic(api: Api, { name, listingTitle }: { name: string; listingTitle: string }) {
    const reviewer = await api.signIn("reviewer");
    const { operator, clinicId } = await createPendingClinic(api, name);
    await reviewer.post(`/review/clinics/${clinicId}/decision`, { decision: "approve" });

    const doctor = await api.createConsumer("Doctor");
    const licence = await createLicence(doctor);
    await doctor.put("/applications/doctor", { name: "Mo Wen", specialties: ["eye"], ...licence });
    const doctorId = (await doctor.get("/applications")).doctor.id;
    await reviewer.post(`/review/doctors/${doctorId}/decision`, { decision: "approve" });
    await operator.post("/clinic/invitations", { licenceNo: licence.licenceNo });
    const [invitation] = (await doctor.get("/doctor/clinics")).invitations;
    await doctor.post(`/doctor/invitations/${invitation.id}/answer`, { answer: "accept" });

    const [treatment] = (await api.get("/treatments?category=eye")).items;
    await operator.post("/clinic/listings", {
        treatmentId: treatment.id,
        doctorIds: [doctorId],
        title: listingTitle,
        inclusions: "Anaesthetic and follow-up",
        durationMinutes: 60,
        priceCny: 500_000,
        depositCny: 50_000,
        insured: true,
    });
}
