import { randomInt } from "node:crypto";
import type { Account } from "../support/api";
import type { ScreenCase } from "../support/screens";

async function applyAsDoctor(account: Account) {
    return account.put("/applications/doctor", {
        name: "许清和",
        nameEn: "Xu Qinghe",
        licenceNo: `110310104${randomInt(100_000, 1_000_000)}`,
        licencePhotoKeys: [await account.uploadArtwork("article-safety-checklist.webp")],
        specialties: ["eye"],
    });
}

export const providerScreens: ScreenCase[] = [
    { name: "provider-introduction", login: "consumer", path: "/apply" },
    { name: "provider-clinic-application", isMain: true, login: "consumer", path: "/apply/clinic" },
    { name: "provider-doctor-application", login: "consumer", path: "/apply/doctor" },
    {
        name: "provider-application-pending",
        login: "new",
        async path({ account }) {
            await applyAsDoctor(account);
            return "/apply";
        },
    },
    {
        name: "provider-application-rejected",
        login: "new",
        async path({ api, account }) {
            const { id } = await applyAsDoctor(account);
            const reviewer = await api.signIn("reviewer");
            await reviewer.post(`/review/doctors/${id}/decision`, {
                decision: "reject",
                reason: "The licence number can’t be read in the photo.",
            });
            return "/apply";
        },
    },
    {
        name: "provider-application-revoked",
        login: "new",
        async path({ api, account }) {
            const { id } = await applyAsDoctor(account);
            const reviewer = await api.signIn("reviewer");
            await reviewer.post(`/review/doctors/${id}/decision`, { decision: "approve" });
            await reviewer.post(`/review/doctors/${id}/decision`, {
                decision: "reject",
                reason: "The health commission suspended the licence.",
            });
            return "/apply";
        },
    },
    { name: "provider-doctor-profile", login: "doctor", path: "/doctor/profile" },
    { name: "provider-doctor-identity", login: "doctor", path: "/doctor/identity" },
    { name: "provider-doctor-clinics", login: "doctor", path: "/doctor/clinics" },
];
