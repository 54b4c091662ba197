import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import { doctors } from "@/modules/catalog/tables";
import { isDoctorVisible } from "@/modules/catalog/visibility";
import { conversations, type ConversationRow } from "./tables";

const NEVER_READ = new Date(0);

/** Returns the id of the patient's one conversation with a verified doctor, creating it on first use. */
export async function openConversation(
    database: Database,
    values: Pick<ConversationRow, "userId" | "doctorId" | "channel">,
    now: Date,
): Promise<string> {
    requireRow(
        await database
            .select({ id: doctors.id })
            .from(doctors)
            .where(and(eq(doctors.id, values.doctorId), isDoctorVisible))
            // In a transaction, this makes a revocation wait for whatever the caller shares with the doctor.
            .for("share"),
    );
    const rows = await database
        .insert(conversations)
        .values({ ...values, patientReadAt: NEVER_READ, doctorReadAt: NEVER_READ, createdAt: now })
        // The assignment changes nothing; it makes RETURNING yield the existing row.
        .onConflictDoUpdate({ target: [conversations.userId, conversations.doctorId], set: { userId: values.userId } })
        .returning({ id: conversations.id });
    return getSingleRow(rows).id;
}
