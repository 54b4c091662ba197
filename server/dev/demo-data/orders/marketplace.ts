import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { users, type UserRow } from "@/modules/accounts/tables";
import { clinicOperators, listings, treatments, type ListingRow } from "@/modules/catalog/tables";
import { addMilliseconds, DAY_MS, formatBeijingDate, parseBeijingTime } from "@/utils/time";
import { TEST_ACCOUNTS, TEST_PHONES } from "../../test-accounts";

export type DemoListing = ListingRow & { slug: string | null };

/** The seeded rows that demo orders refer to. */
export interface Marketplace {
    listings: DemoListing[];
    /** Consumers other than the test logins. */
    buyers: UserRow[];
    consumerId: string;
    secondConsumerId: string;
    clinicId: string;
    secondClinicId: string;
}

/** Returns the item at `index`, wrapping around the end of `items`. */
export function selectItem<Item>(items: readonly Item[], index: number): Item {
    const item = items[index % items.length];
    if (item === undefined) throw new Error("Expected at least 1 item to select from, received 0");
    return item;
}

/** Returns `time` (HH:mm) in Beijing, `dayOffset` days from `now`. */
export function getAppointmentTime(now: Date, dayOffset: number, time: string): Date {
    return parseBeijingTime(formatBeijingDate(addMilliseconds(now, dayOffset * DAY_MS)), time);
}

export async function loadMarketplace(database: Database): Promise<Marketplace> {
    const listingRows = await database
        .select({ listing: listings, slug: treatments.slug })
        .from(listings)
        .innerJoin(treatments, eq(treatments.id, listings.treatmentId))
        .orderBy(listings.id);
    const userRows = await database.select().from(users).orderBy(users.phone);
    const operators = await database.select().from(clinicOperators);

    function getUserId(account: { phone: string }): string {
        return selectItem(
            userRows.filter(({ phone }) => phone === account.phone),
            0,
        ).id;
    }

    function getClinicId(account: { phone: string }): string {
        return selectItem(
            operators.filter(({ userId }) => userId === getUserId(account)),
            0,
        ).clinicId;
    }

    return {
        listings: listingRows.map(({ listing, slug }) => ({ ...listing, slug })),
        buyers: userRows.filter(({ role, phone }) => role === "consumer" && !TEST_PHONES.includes(phone)),
        consumerId: getUserId(TEST_ACCOUNTS.consumer),
        secondConsumerId: getUserId(TEST_ACCOUNTS.secondConsumer),
        clinicId: getClinicId(TEST_ACCOUNTS.clinic),
        secondClinicId: getClinicId(TEST_ACCOUNTS.secondClinic),
    };
}
