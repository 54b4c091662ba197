import { and, arrayContains, eq, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { clinicDoctors, listings } from "../tables";

/** A clinic, a doctor, or one doctor at one clinic. */
export type ProviderScope = { clinicId: string; doctorId?: string } | { clinicId?: string; doctorId: string };

export function isActiveListingOf({ clinicId, doctorId }: ProviderScope): SQL | undefined {
    return and(
        eq(listings.active, true),
        clinicId ? eq(listings.clinicId, clinicId) : undefined,
        doctorId ? arrayContains(listings.doctorIds, [doctorId]) : undefined,
    );
}

export async function deactivateListings(transaction: Database, scope: ProviderScope): Promise<void> {
    await transaction.update(listings).set({ active: false }).where(isActiveListingOf(scope));
}

/** Call it before `deactivateListings`: the deletion waits for listing edits that rely on the membership. */
export async function removeMembership(
    transaction: Database,
    { clinicId, doctorId }: { clinicId: string; doctorId: string },
): Promise<void> {
    requireRow(
        await transaction
            .delete(clinicDoctors)
            .where(and(eq(clinicDoctors.clinicId, clinicId), eq(clinicDoctors.doctorId, doctorId)))
            .returning(),
    );
}
