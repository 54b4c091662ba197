import { readFile } from "node:fs/promises";
import { and, desc, eq, ne } from "drizzle-orm";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { users } from "@/modules/accounts/tables";
import { upsertUser } from "@/modules/accounts/users";
import { submitClinicApplication, submitDoctorApplication } from "@/modules/catalog/management/applications";
import { inviteDoctor } from "@/modules/catalog/management/invitations";
import { requestIdentityChange } from "@/modules/catalog/management/profiles";
import { doctors } from "@/modules/catalog/tables";
import { storeUpload } from "@/modules/media/uploads";
import { addMilliseconds, HOUR_MS } from "@/utils/time";
import { TEST_ACCOUNTS } from "../../test-accounts";
import { getArtworkPath } from "../artwork-files";
import { freezeClock } from "../freeze-clock";
import { CLINIC_APPLICANTS, DOCTOR_APPLICANTS } from "./applicants";
import { drawCertificate, type Certificate } from "./certificates";

/** Returns `dependencies` with a clock set `hourCount` hours back, so that the queue shows different waiting times. */
function backdateClock(dependencies: Dependencies, hourCount: number): Dependencies {
    return freezeClock(dependencies, addMilliseconds(dependencies.clock.now(), -hourCount * HOUR_MS));
}

async function uploadCertificate(
    dependencies: Dependencies,
    userId: string,
    certificate: Certificate,
): Promise<string> {
    return storeUpload(dependencies, userId, new File([await drawCertificate(certificate)], "licence.jpg"));
}

async function uploadArtwork(dependencies: Dependencies, userId: string, artworkName: string): Promise<string> {
    const bytes = await readFile(getArtworkPath(artworkName));
    return storeUpload(dependencies, userId, new File([bytes], `${artworkName}.webp`));
}

async function seedClinicApplications(dependencies: Dependencies): Promise<void> {
    await Promise.all(
        CLINIC_APPLICANTS.map(async ({ phone, artworkName, application }, index) => {
            const { id } = await upsertUser(dependencies, phone, "zh");
            await submitClinicApplication(backdateClock(dependencies, 26 - index * 19), id, {
                ...application,
                licencePhotoKeys: [await uploadCertificate(dependencies, id, { ...application, kind: "clinic" })],
                photoKeys: [await uploadArtwork(dependencies, id, artworkName)],
            });
        }),
    );
}

async function seedDoctorApplications(dependencies: Dependencies): Promise<void> {
    await Promise.all(
        DOCTOR_APPLICANTS.map(async ({ phone, artworkName, application }, index) => {
            const { id } = await upsertUser(dependencies, phone, "zh");
            await submitDoctorApplication(backdateClock(dependencies, 20 - index * 9), id, {
                ...application,
                licencePhotoKeys: [await uploadCertificate(dependencies, id, { ...application, kind: "doctor" })],
                photoKey: await uploadArtwork(dependencies, id, artworkName),
            });
        }),
    );
}

/** A doctor other than the test login submits a reissued licence. */
async function seedIdentityChange(dependencies: Dependencies): Promise<void> {
    const { userId, name, nameEn } = getSingleRow(
        await dependencies.database
            .select({ userId: users.id, name: doctors.name, nameEn: doctors.nameEn })
            .from(doctors)
            .innerJoin(users, eq(users.id, doctors.userId))
            .where(and(eq(users.role, "doctor"), ne(users.phone, TEST_ACCOUNTS.doctor.phone)))
            .orderBy(desc(doctors.id))
            .limit(1),
    );
    const licenceNo = "110310101900642";
    const licencePhotoKeys = [await uploadCertificate(dependencies, userId, { kind: "doctor", name, licenceNo })];
    await requestIdentityChange(backdateClock(dependencies, 4), userId, { name, nameEn, licenceNo, licencePhotoKeys });
}

/** The second test clinic invites the test doctor. */
async function seedInvitation(dependencies: Dependencies): Promise<void> {
    const { database } = dependencies;
    const operator = getSingleRow(
        await database.select().from(users).where(eq(users.phone, TEST_ACCOUNTS.secondClinic.phone)),
    );
    const { licenceNo } = getSingleRow(
        await database
            .select({ licenceNo: doctors.licenceNo })
            .from(doctors)
            .innerJoin(users, eq(users.id, doctors.userId))
            .where(eq(users.phone, TEST_ACCOUNTS.doctor.phone)),
    );
    await inviteDoctor(backdateClock(dependencies, 3), operator.id, licenceNo);
}

export async function seedProviderApplications(dependencies: Dependencies): Promise<void> {
    await Promise.all([seedClinicApplications(dependencies), seedDoctorApplications(dependencies)]);
    await seedIdentityChange(dependencies);
    await seedInvitation(dependencies);
}
