import { v7 as createUuidV7 } from "uuid";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import type { LocalizedText } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import {
    clinicDoctors,
    clinicOperators,
    clinics,
    doctors,
    type Category,
    type ClinicRow,
    type DoctorRow,
} from "@/modules/catalog/tables";
import { storeArtwork } from "@/modules/media/artwork";
import type { PhotoOwner } from "@/modules/media/attachments";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import { TEST_ACCOUNTS } from "../../test-accounts";
import { getArtworkPath } from "../artwork-files";
import type { ClinicProfile, DoctorProfile } from "./clinic-profiles";

const CLINIC_ARTWORK = ["clinic-lobby", "clinic-facade", "clinic-treatment-room", "clinic-consultation-room"];

const SPECIALTY_NAMES: Record<Category, LocalizedText> = {
    eye: { zh: "眼部整形", en: "eyelid surgery" },
    nose: { zh: "鼻部整形", en: "nose surgery" },
    skin: { zh: "激光与皮肤治疗", en: "laser and skin treatment" },
    injectable: { zh: "注射美容", en: "injectables" },
    body: { zh: "形体塑造", en: "body contouring" },
    other: { zh: "面部轮廓与毛发移植", en: "facial contouring and hair restoration" },
};

function storePublicArtwork(dependencies: Dependencies, name: string, owner: PhotoOwner): Promise<string> {
    return storeArtwork(dependencies, getArtworkPath(name), { owner, access: { isPublic: true } });
}

function getApprovalFields(now: Date): Pick<ClinicRow, "verification" | "createdAt" | "submittedAt" | "verifiedAt"> {
    const createdAt = addMilliseconds(now, -400 * DAY_MS);
    const verifiedAt = addMilliseconds(createdAt, 2 * DAY_MS);
    return { verification: "verified", createdAt, submittedAt: createdAt, verifiedAt };
}

function getProfessionalTitle(practiceYears: number): LocalizedText {
    if (practiceYears >= 20) return { zh: "主任医师", en: "Chief physician" };
    if (practiceYears >= 12) return { zh: "副主任医师", en: "Associate chief physician" };
    return { zh: "主治医师", en: "Attending physician" };
}

function describeSpecialties(specialties: Category[]): LocalizedText {
    const names = [...new Set(specialties)].map((specialty) => SPECIALTY_NAMES[specialty]);
    return { zh: names.map(({ zh }) => zh).join("、"), en: names.map(({ en }) => en).join(", ") };
}

/** Creates a verified clinic with its photos and one operator. */
export async function seedClinic(
    dependencies: Dependencies,
    profile: ClinicProfile,
    clinicIndex: number,
): Promise<ClinicRow> {
    const { database, clock } = dependencies;
    const { name, district, street, cityCode, lat, lng, curated } = profile;
    const id = createUuidV7();
    const approval = getApprovalFields(clock.now());
    const coverIndex = (clinicIndex + Math.floor(clinicIndex / 5)) % CLINIC_ARTWORK.length;
    const artwork = [...CLINIC_ARTWORK.slice(coverIndex), ...CLINIC_ARTWORK.slice(0, coverIndex)];
    const specialties = describeSpecialties(
        profile.doctors.flatMap(([, , , , doctorSpecialties]) => doctorSpecialties),
    );
    const closesAt = clinicIndex % 2 === 0 ? "20:00" : "18:30";
    const weekdays = clinicIndex % 3 === 2 ? [0, 2, 3, 4, 5, 6] : [0, 1, 2, 3, 4, 5, 6];

    const values: typeof clinics.$inferInsert = {
        id,
        cityCode,
        lat,
        lng,
        curated,
        ...approval,
        name: name.zh,
        nameEn: name.en,
        description: `${name.zh}位于${district.zh}，开展${specialties.zh}。每位顾客在治疗前都由操作医生本人面诊，并获得书面的费用明细。`,
        descriptionEn: `${name.en} in ${district.en} offers ${specialties.en}. Every patient meets the treating doctor first and receives an itemised price in writing.`,
        licenceNo: `DEMO${cityCode}${String(428 + clinicIndex * 37).padStart(4, "0")}`,
        district: district.zh,
        districtEn: district.en,
        address: `${district.zh}${street.zh}`,
        addressEn: `${street.en}, ${district.en}`,
        openingHours: weekdays.map((weekday) => ({ weekday, opensAt: "09:00", closesAt })),
        photoKeys: await Promise.all(
            artwork.map((file) => storePublicArtwork(dependencies, file, { type: "clinic", id })),
        ),
    };
    const clinic = getSingleRow(await database.insert(clinics).values(values).returning());

    const operatorId = createUuidV7();
    await database.insert(users).values({
        id: operatorId,
        phone: profile.operatorPhone ?? `+8613820${String(clinicIndex).padStart(6, "0")}`,
        role: "clinic",
        nickname: `${name.en.split(" ")[0]} front desk`,
        cityCode,
        createdAt: approval.createdAt,
    });
    await database.insert(clinicOperators).values({ userId: operatorId, clinicId: id });
    return clinic;
}

/** Creates a verified doctor of `clinic` with an account. `doctorIndex` 0 is the doctor test login. */
export async function seedDoctor(
    dependencies: Dependencies,
    clinic: ClinicRow,
    [name, nameEn, portrait, practiceYears, specialties]: DoctorProfile,
    doctorIndex: number,
): Promise<DoctorRow> {
    const { database, clock } = dependencies;
    const [id, userId] = [createUuidV7(), createUuidV7()];
    const approval = getApprovalFields(clock.now());
    const title = getProfessionalTitle(practiceYears);
    const focus = describeSpecialties(specialties);

    await database.insert(users).values({
        id: userId,
        phone: doctorIndex === 0 ? TEST_ACCOUNTS.doctor.phone : `+8613830${String(doctorIndex).padStart(6, "0")}`,
        role: "doctor",
        nickname: nameEn,
        cityCode: clinic.cityCode,
        createdAt: approval.createdAt,
    });
    const values: typeof doctors.$inferInsert = {
        id,
        userId,
        name,
        nameEn,
        specialties,
        ...approval,
        title: title.zh,
        titleEn: title.en,
        biography: `曾在公立医院接受专科培训，专注于${focus.zh}。面诊时会说明可选方案、恢复过程和风险，也会如实告知哪些情况不建议治疗。`,
        biographyEn: `Trained in a public hospital and now focuses on ${focus.en}. Consultations cover the options, the recovery and the risks, including when no treatment is the better choice.`,
        practiceStartYear: clock.now().getUTCFullYear() - practiceYears,
        licenceNo: `DEMO110${clinic.cityCode.slice(0, 3)}${2291 + doctorIndex * 53}`,
        photoKey: await storePublicArtwork(dependencies, `doctor-${portrait}`, { type: "doctor", id }),
    };
    const doctor = getSingleRow(await database.insert(doctors).values(values).returning());
    await database.insert(clinicDoctors).values({ clinicId: clinic.id, doctorId: id });
    return doctor;
}
