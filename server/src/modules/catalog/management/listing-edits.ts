import { and, eq, isNull } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { indexListings } from "../search-index";
import { getOperatedClinicId } from "../staff";
import { clinicDoctors, doctors, listingPriceHistory, listings, treatments, type ListingRow } from "../tables";
import { isDoctorVisible } from "../visibility";
import type { ListingChanges, ListingInput } from "./listing-schemas";
import { lockOperatedClinic } from "./own-providers";

/** Returns the ids of the clinic's verified doctors. The share lock makes a revocation or departure wait for this edit. */
async function lockTeamDoctorIds(transaction: Database, clinicId: string): Promise<string[]> {
    const rows = await transaction
        .select({ id: doctors.id })
        .from(clinicDoctors)
        .innerJoin(doctors, eq(doctors.id, clinicDoctors.doctorId))
        .where(and(eq(clinicDoctors.clinicId, clinicId), isDoctorVisible))
        .for("share");
    return rows.map(({ id }) => id);
}

function assertDepositWithinPrice({ priceCny, depositCny }: Pick<ListingRow, "priceCny" | "depositCny">): void {
    if (depositCny > priceCny) throw new ApiError("deposit_exceeds_price");
}

function assertDoctorsInTeam(doctorIds: string[], teamDoctorIds: string[]): void {
    if (!doctorIds.every((id) => teamDoctorIds.includes(id))) throw new ApiError("listing_doctor_not_in_team");
}

export function createListing(
    { database, clock }: Dependencies,
    userId: string,
    input: ListingInput,
): Promise<ListingRow> {
    return runTransaction(database, async (transaction) => {
        assertDepositWithinPrice(input);
        const clinic = await lockOperatedClinic(transaction, userId);
        assertDoctorsInTeam(input.doctorIds, await lockTeamDoctorIds(transaction, clinic.id));
        if ((await transaction.$count(treatments, eq(treatments.id, input.treatmentId))) === 0) {
            throw new ApiError("listing_treatment_unknown");
        }
        const listing = getSingleRow(
            await transaction
                .insert(listings)
                .values({ ...input, clinicId: clinic.id, cityCode: clinic.cityCode, createdAt: clock.now() })
                .returning(),
        );
        await indexListings(transaction, [listing.id]);
        return listing;
    });
}

export function updateListing(
    { database, clock }: Dependencies,
    userId: string,
    listingId: string,
    changes: ListingChanges,
): Promise<ListingRow> {
    return runTransaction(database, async (transaction) => {
        const clinic = await lockOperatedClinic(transaction, userId);
        const teamDoctorIds = await lockTeamDoctorIds(transaction, clinic.id);
        const previous = requireRow(
            await transaction
                .select()
                .from(listings)
                .where(and(eq(listings.id, listingId), eq(listings.clinicId, clinic.id), isNull(listings.archivedAt)))
                .for("no key update"),
        );
        if (Object.keys(changes).length === 0) return previous;
        const listing = { ...previous, ...changes };
        assertDepositWithinPrice(listing);
        if (listing.active || changes.doctorIds) assertDoctorsInTeam(listing.doctorIds, teamDoctorIds);

        if (listing.priceCny !== previous.priceCny) {
            await transaction
                .insert(listingPriceHistory)
                .values({ listingId, priceCny: previous.priceCny, replacedAt: clock.now() });
        }
        await transaction.update(listings).set(changes).where(eq(listings.id, listingId));
        await indexListings(transaction, [listingId]);
        return listing;
    });
}

/** Removes the listing from the console and from sale. Its paid orders stay redeemable. */
export async function archiveListing(
    { database, clock }: Dependencies,
    userId: string,
    listingId: string,
): Promise<void> {
    const clinicId = await getOperatedClinicId(database, userId);
    requireRow(
        await database
            .update(listings)
            .set({ active: false, archivedAt: clock.now() })
            .where(and(eq(listings.id, listingId), eq(listings.clinicId, clinicId), isNull(listings.archivedAt)))
            .returning({ id: listings.id }),
    );
}
