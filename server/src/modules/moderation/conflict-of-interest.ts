import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { ApiError } from "@/http/api-error";
import { clinicOperators, doctors } from "@/modules/catalog/tables";

/** The parties of a case. An order row satisfies this shape. */
interface CaseParties {
    userId?: string | null;
    clinicId?: string;
    doctorId?: string | null;
}

/** Throws `own_case` when `reviewerId` is the buyer, an operator of the clinic, or the doctor. */
export async function assertNotOwnCase(
    database: Database,
    reviewerId: string,
    { userId, clinicId, doctorId }: CaseParties,
): Promise<void> {
    const operatorCount = clinicId
        ? await database.$count(
              clinicOperators,
              and(eq(clinicOperators.clinicId, clinicId), eq(clinicOperators.userId, reviewerId)),
          )
        : 0;
    const doctorCount = doctorId
        ? await database.$count(doctors, and(eq(doctors.id, doctorId), eq(doctors.userId, reviewerId)))
        : 0;
    if (userId === reviewerId || operatorCount > 0 || doctorCount > 0) throw new ApiError("own_case");
}
