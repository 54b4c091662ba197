import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { lockClinic, setClinicCurated } from "@/modules/catalog/management/verification";
import { assertNotOwnCase } from "../conflict-of-interest";
import { recordDecision } from "../decisions";

export function curateClinic(
    { database, clock }: Dependencies,
    { reviewerId, clinicId, curated }: { reviewerId: string; clinicId: string; curated: boolean },
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const clinic = await lockClinic(transaction, clinicId);
        await assertNotOwnCase(transaction, reviewerId, { clinicId });
        if (clinic.curated === curated) return;
        if (curated && clinic.verification !== "verified") throw new ApiError("curation_requires_verification");
        await setClinicCurated(transaction, clinicId, curated);
        await recordDecision(transaction, {
            reviewerId,
            subjectType: "clinic",
            subjectId: clinicId,
            action: curated ? "curate" : "uncurate",
            createdAt: clock.now(),
        });
    });
}
