import { randomInt } from "node:crypto";
import type { Account, Api } from "./api";

interface Provider {
    type: "clinic" | "doctor";
    id: string;
    licenceNo: string;
}

async function submitApplication(account: Account, type: Provider["type"], fields: object): Promise<Provider> {
    const { id, licenceNo } = await account.put(`/applications/${type}`, {
        ...fields,
        licenceNo: `1103101${randomInt(1e7, 1e8)}`,
        licencePhotoKeys: [await account.uploadArtwork("article-safety-checklist.webp")],
    });
    return { type, id, licenceNo };
}

export function applyForClinic(account: Account, name: string) {
    const location = { cityCode: "310000", district: "Xuhui", address: "9 Yunshan Road", lat: 31.2, lng: 121.44 };
    return submitApplication(account, "clinic", { name, photoKeys: [], ...location });
}

export function applyAsDoctor(account: Account) {
    return submitApplication(account, "doctor", { name: "许清和", nameEn: "Xu Qinghe", specialties: ["eye"] });
}

/** Also updates the session of `applicant`, so that the app opens with the new role. */
export async function approveProvider(api: Api, applicant: Account, { type, id }: Provider) {
    await (await api.signIn("reviewer")).post(`/review/${type}s/${id}/decision`, { decision: "approve" });
    applicant.session.user = await applicant.get("/me");
}

/** Rejects a pending provider, or revokes a verified one. */
export async function rejectProvider(api: Api, { type, id }: Provider, reason: string) {
    await (await api.signIn("reviewer")).post(`/review/${type}s/${id}/decision`, { decision: "reject", reason });
}

/** Submits an application for a Shanghai clinic from a new account. */
export async function createPendingClinic(api: Api, name: string) {
    const operator = await api.createConsumer("Front desk");
    return { operator, clinicId: (await applyForClinic(operator, name)).id };
}

/** Creates a verified clinic with one doctor and one active listing, which no other test uses. Returns its operator. */
export async function createListedClinic(api: Api, { name, listingTitle }: { name: string; listingTitle: string }) {
    const operator = await api.createConsumer("Front desk");
    await approveProvider(api, operator, await applyForClinic(operator, name));

    const doctorAccount = await api.createConsumer("Doctor");
    const doctor = await applyAsDoctor(doctorAccount);
    await approveProvider(api, doctorAccount, doctor);
    await operator.post("/clinic/invitations", { licenceNo: doctor.licenceNo });
    const [invitation] = (await doctorAccount.get("/doctor/clinics")).invitations;
    await doctorAccount.post(`/doctor/invitations/${invitation.id}/answer`, { answer: "accept" });

    const [treatment] = (await api.get("/treatments?category=eye")).items;
    await operator.post("/clinic/listings", {
        treatmentId: treatment.id,
        doctorIds: [doctor.id],
        title: listingTitle,
        inclusions: "Anaesthetic and follow-up",
        durationMinutes: 60,
        priceCny: 500_000,
        depositCny: 50_000,
        insured: true,
    });
    return operator;
}
