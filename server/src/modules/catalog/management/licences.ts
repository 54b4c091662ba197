import { z } from "@hono/zod-openapi";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { ApiError } from "@/http/api-error";
import { normalizeCode } from "@/utils/typed-input";
import type { clinics, doctors } from "../tables";

/** Accepts full-width characters, either case, spaces and dashes, and yields upper-case letters and digits. */
export const licenceNoSchema = z
    .string()
    .max(100)
    .transform(normalizeCode)
    .refine((licenceNo) => /^[A-Z0-9]{8,30}$/.test(licenceNo), "invalid_licence_number");

/**
 * Throws `licence_in_use` if a verified provider other than `providerId` holds `licenceNo`. The advisory lock
 * serializes concurrent approvals of one licence, so the second gets this error and not a constraint violation.
 */
export async function assertLicenceAvailable(
    transaction: Database,
    table: typeof clinics | typeof doctors,
    { id: providerId, licenceNo }: { id: string; licenceNo: string },
): Promise<void> {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`licence:${licenceNo}`}, 0))`);
    const holderCount = await transaction.$count(
        table,
        and(eq(table.licenceNo, licenceNo), eq(table.verification, "verified"), ne(table.id, providerId)),
    );
    if (holderCount > 0) throw new ApiError("licence_in_use");
}
