import { and, arrayContains, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { clinicDoctors, listings } from "../tables";

/** A clinic, a doctor, or one doctor at one clinic. */
export type ProviderScope = { clinicId: string; doctorId?: string } | { clinicId?: string; doctorId: string };

/** Deactivates the active listings within the scope and returns their ids. */
export async function deactivateListings(
    transaction: Database,
    { clinicId, doctorId }: ProviderScope,
): Promise<string[]> {
    const rows = await transaction
        .update(listings)
        .set({ active: false })
        .where(
            and(
                eq(listings.active, true),
                clinicId ? eq(listings.clinicId, clinicId) : undefined,
                doctorId ? arrayContains(listings.doctorIds, [doctorId]) : undefined,
            ),
        )
        .returning({ id: listings.id });
    return rows.map(({ id }) => id);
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
