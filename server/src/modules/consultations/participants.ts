import { sql, type Placeholder, type SQL } from "drizzle-orm";
import { hasBlocked } from "@/modules/accounts/blocks";
import { doctors } from "@/modules/catalog/tables";
import { isDoctorVisible } from "@/modules/catalog/visibility";
import { conversations } from "./tables";

// These conditions require `doctors` to be joined on `conversations.doctorId`.

/** The only definition of who may read a conversation: its patient, and its doctor while verified. */
export function isParticipant(userId: string | Placeholder): SQL<boolean> {
    return sql`(${conversations.userId} = ${userId} or (${doctors.userId} = ${userId} and ${isDoctorVisible}))`;
}

export const isBlockedByPatient = hasBlocked(conversations.userId, doctors.userId);

export const isBlockedByDoctor = hasBlocked(doctors.userId, conversations.userId);

export const isUnblocked = sql<boolean>`(not ${isBlockedByPatient} and not ${isBlockedByDoctor})`;
