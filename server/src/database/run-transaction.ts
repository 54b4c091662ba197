import type { Database, Transaction } from "./client";
import { getDatabaseError } from "./rows";

const DEADLOCK_DETECTED = "40P01";
const MAX_ATTEMPT_COUNT = 3;

/**
 * Runs `applyChanges` in a transaction, and again if PostgreSQL aborts it to resolve a deadlock. Operations that span
 * modules, such as account deletion, cannot share one lock order. `applyChanges` has no effect outside the database.
 */
export async function runTransaction<Result>(
    database: Database,
    applyChanges: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount++) {
        try {
            // eslint-disable-next-line no-restricted-properties -- This function is the replacement.
            return await database.transaction(applyChanges);
        } catch (error) {
            if (getDatabaseError(error)?.code !== DEADLOCK_DETECTED || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        }
    }
}
