import { approveClinic, approveDoctor, lockClinic, lockDoctor } from "@/modules/catalog/management/verification";
import { database, dependencies, SHANGHAI } from "../support/test-server";
import { createUser } from "./accounts";
import { createPhoto } from "./photos";

async function buildClinicApplication(userId: string, overrides: object = {}) {
    return {
        name: "云杉医疗美容",
        licenceNo: "PDY10023X31010617D1542",
        licencePhotoKeys: [await createPhoto(userId)],
        cityCode: SHANGHAI,
        district: "徐汇区",
        address: "衡山路 12 号",
        lat: 31.2,
        lng: 121.44,
        photoKeys: [await createPhoto(userId)],
        ...overrides,
    };
}

export async function buildDoctorApplication(userId: string, overrides: object = {}) {
    return {
        name: "林知夏",
        licenceNo: "110310104009876",
        licencePhotoKeys: [await createPhoto(userId)],
        specialties: ["eye"],
        ...overrides,
    };
}

export async function submitClinicApplication(overrides: object = {}) {
    const { user, client } = await createUser();
    const application = await buildClinicApplication(user.id, overrides);
    return { user, client, application, response: await client.put("/applications/clinic", application) };
}

export async function submitDoctorApplication(overrides: object = {}) {
    const { user, client } = await createUser();
    const application = await buildDoctorApplication(user.id, overrides);
    return { user, client, application, response: await client.put("/applications/doctor", application) };
}

export function verifyClinic(clinicId: string) {
    return database.transaction(async (transaction) =>
        approveClinic(transaction, await lockClinic(transaction, clinicId), dependencies.clock.now()),
    );
}

export function verifyDoctor(doctorId: string) {
    return database.transaction(async (transaction) =>
        approveDoctor(transaction, await lockDoctor(transaction, doctorId), dependencies.clock.now()),
    );
}
