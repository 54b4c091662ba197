import { eq } from "drizzle-orm";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { createSession } from "@/modules/accounts/sessions";
import { users } from "@/modules/accounts/tables";
import { clinicOperators, clinics, doctors, listings } from "@/modules/catalog/tables";
import { isDoctorVisible, isListingVisible } from "@/modules/catalog/visibility";
import { seedMarketplace } from "../dev/demo-data/marketplace/seed";

const BUYER_COUNT = 16;

export interface Account {
    userId: string;
    token: string;
}

export interface Fixtures {
    buyers: Account[];
    reviewer: Account;
    doctor: Account & { doctorId: string };
    offers: { listingId: string; price: number; operatorToken: string }[];
}

async function createAccount(
    dependencies: Dependencies,
    index: number,
    role: "consumer" | "reviewer",
): Promise<Account> {
    const { database, clock } = dependencies;
    const phone = `+86177${String(index).padStart(8, "0")}`;
    const { userId } = getSingleRow(
        await database
            .insert(users)
            .values({ phone, role, nickname: role, birthDate: "1995-06-15", locale: "en", createdAt: clock.now() })
            .returning({ userId: users.id }),
    );
    return { userId, token: await createSession(dependencies, userId) };
}

async function createOffers(dependencies: Dependencies): Promise<Fixtures["offers"]> {
    const rows = await dependencies.database
        .select({ listingId: listings.id, price: listings.priceCny, operatorId: clinicOperators.userId })
        .from(listings)
        .innerJoin(clinics, eq(clinics.id, listings.clinicId))
        .innerJoin(clinicOperators, eq(clinicOperators.clinicId, clinics.id))
        .where(isListingVisible);
    return Promise.all(
        rows.map(async ({ operatorId, ...offer }) => ({
            ...offer,
            operatorToken: await createSession(dependencies, operatorId),
        })),
    );
}

async function signInDoctor(dependencies: Dependencies): Promise<Fixtures["doctor"]> {
    const doctor = getSingleRow(
        await dependencies.database
            .select({ doctorId: doctors.id, userId: users.id })
            .from(doctors)
            .innerJoin(users, eq(users.id, doctors.userId))
            .where(isDoctorVisible)
            .limit(1),
    );
    return { ...doctor, token: await createSession(dependencies, doctor.userId) };
}

/** Seeds the demo marketplace, which has no orders, and signs in the accounts of the load. */
export async function createFixtures(dependencies: Dependencies): Promise<Fixtures> {
    await seedMarketplace(dependencies);
    return {
        buyers: await Promise.all(
            Array.from({ length: BUYER_COUNT }, (_, index) => createAccount(dependencies, index, "consumer")),
        ),
        reviewer: await createAccount(dependencies, BUYER_COUNT, "reviewer"),
        doctor: await signInDoctor(dependencies),
        offers: await createOffers(dependencies),
    };
}
