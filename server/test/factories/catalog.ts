import { getSingleRow } from "@/database/rows";
import { indexClinics, indexDoctors, indexListings, indexTreatments } from "@/modules/catalog/search-index";
import { clinicDoctors, clinicOperators, clinics, doctors, listings, treatments } from "@/modules/catalog/tables";
import { database, dependencies, SHANGHAI } from "../support/test-server";
import { createUser } from "./accounts";

let licenceSequence = 100_000;

export async function createTreatment(overrides: Partial<typeof treatments.$inferInsert> = {}) {
    const values: typeof treatments.$inferInsert = {
        category: "eye",
        name: "双眼皮手术",
        nameEn: "Double eyelid surgery",
        summary: "形成上睑皱襞。",
        summaryEn: "Creates an upper-lid crease.",
        description: "在局部麻醉下进行。",
        descriptionEn: "Performed under local anaesthetic.",
        risks: "肿胀、不对称。",
        risksEn: "Swelling and asymmetry.",
        anaesthesia: "local",
        recoveryDays: 14,
    };
    const treatment = getSingleRow(
        await database
            .insert(treatments)
            .values({ ...values, ...overrides })
            .returning(),
    );
    await indexTreatments(database, [treatment.id]);
    return treatment;
}

/** Creates a verified Shanghai clinic, open 09:00 to 18:00 daily, with a signed-in operator. */
export async function createClinic(overrides: Partial<typeof clinics.$inferInsert> = {}) {
    const now = dependencies.clock.now();
    const values: typeof clinics.$inferInsert = {
        name: "兰亭医疗美容",
        nameEn: "Lanting Aesthetic Clinic",
        licenceNo: `CLINIC${++licenceSequence}`,
        verification: "verified",
        cityCode: SHANGHAI,
        district: "静安区",
        address: "梧桐路 18 号",
        lat: 31.23,
        lng: 121.45,
        openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opensAt: "09:00", closesAt: "18:00" })),
        submittedAt: now,
        verifiedAt: now,
        createdAt: now,
    };
    const clinic = getSingleRow(
        await database
            .insert(clinics)
            .values({ ...values, ...overrides })
            .returning(),
    );
    await indexClinics(database, [clinic.id]);
    const operator = await createUser({
        role: clinic.verification === "verified" ? "clinic" : "consumer",
        nickname: "Front desk",
    });
    await database.insert(clinicOperators).values({ clinicId: clinic.id, userId: operator.user.id });
    return { clinic, operator: operator.user, operatorClient: operator.client };
}

/** Creates a verified eye specialist with a signed-in account, as a member of `clinicId` if given. */
export async function createDoctor({
    clinicId,
    ...overrides
}: Partial<typeof doctors.$inferInsert> & { clinicId?: string } = {}) {
    const now = dependencies.clock.now();
    const isVerified = (overrides.verification ?? "verified") === "verified";
    const account = await createUser({ role: isVerified ? "doctor" : "consumer", nickname: "Yiran" });
    const values: typeof doctors.$inferInsert = {
        userId: account.user.id,
        name: "沈怡然",
        nameEn: "Shen Yiran",
        specialties: ["eye"],
        licenceNo: `110310000${++licenceSequence}`,
        verification: "verified",
        submittedAt: now,
        verifiedAt: now,
        createdAt: now,
    };
    const doctor = getSingleRow(
        await database
            .insert(doctors)
            .values({ ...values, ...overrides })
            .returning(),
    );
    if (clinicId) await database.insert(clinicDoctors).values({ clinicId, doctorId: doctor.id });
    await indexDoctors(database, [doctor.id]);
    return { doctor, doctorUser: account.user, doctorClient: account.client, doctorToken: account.token };
}

type ListingOverrides = Partial<typeof listings.$inferInsert>;

/** Creates an insured listing of ¥6,800 with a ¥1,000 deposit, for an existing clinic and treatment. */
export async function insertListing(overrides: ListingOverrides & { clinicId: string; treatmentId: string }) {
    const values = {
        cityCode: SHANGHAI,
        doctorIds: [],
        title: "切开双眼皮",
        titleEn: "Double eyelid, incisional",
        inclusions: "麻醉、拆线、复诊",
        durationMinutes: 60,
        priceCny: 680_000,
        depositCny: 100_000,
        insured: true,
        createdAt: dependencies.clock.now(),
    };
    const listing = getSingleRow(
        await database
            .insert(listings)
            .values({ ...values, ...overrides })
            .returning(),
    );
    await indexListings(database, [listing.id]);
    return listing;
}

/** Creates a listing together with its own treatment, clinic and doctor. */
export async function createListing(overrides: ListingOverrides = {}) {
    const treatment = await createTreatment();
    const clinicFixture = await createClinic({ cityCode: overrides.cityCode ?? SHANGHAI });
    const clinicId = clinicFixture.clinic.id;
    const doctorFixture = await createDoctor({ clinicId });
    const listing = await insertListing({
        clinicId,
        treatmentId: treatment.id,
        doctorIds: [doctorFixture.doctor.id],
        ...overrides,
    });
    return { listing, treatment, ...clinicFixture, ...doctorFixture };
}
