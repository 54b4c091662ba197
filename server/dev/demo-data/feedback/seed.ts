import { createHash } from "node:crypto";
import { eq, isNotNull } from "drizzle-orm";
import type { Dependencies } from "@/dependencies";
import { users } from "@/modules/accounts/tables";
import { clinics } from "@/modules/catalog/tables";
import { rebuildTreatmentPopularity } from "@/modules/orders/feedback/popularity";
import { orderFeedback } from "@/modules/orders/feedback/tables";
import { applyFeedbackToTotals } from "@/modules/orders/feedback/totals";
import { orders, type OrderRow } from "@/modules/orders/tables";
import { TEST_PHONES } from "../../test-accounts";
import { LOW_RATED_CLINIC_NAME } from "../marketplace/clinic-profiles";

/** How a clinic treats its patients. Shares and factors are fractions. */
interface ClinicConduct {
    overchargeShare: number;
    maxSurchargeFactor: number;
    substitutionShare: number;
    /** Among patients who had neither an overcharge nor a substitution. */
    fiveStarShare: number;
}

const POOR_CONDUCT = { overchargeShare: 0.62, maxSurchargeFactor: 1.2, substitutionShare: 0.35, fiveStarShare: 0.3 };
const CURATED_CONDUCT = { overchargeShare: 0.04, maxSurchargeFactor: 0.15, substitutionShare: 0, fiveStarShare: 0.9 };
const USUAL_CONDUCT = { overchargeShare: 0.14, maxSurchargeFactor: 0.3, substitutionShare: 0.04, fiveStarShare: 0.75 };

const RESPONSE_SHARE = 0.9;
const PRICE_STEP_FEN = 10_000;

/** Returns a number in [0, 1) that depends only on its arguments, so that every seeding gives the same figures. */
function sampleFraction(orderIndex: number, question: string): number {
    return createHash("sha256").update(`${orderIndex}:${question}`).digest().readUInt32BE() / 2 ** 32;
}

function buildAnswer(order: OrderRow, orderIndex: number, conduct: ClinicConduct): typeof orderFeedback.$inferInsert {
    const isOvercharged = sampleFraction(orderIndex, "price") < conduct.overchargeShare;
    const isSubstituted = sampleFraction(orderIndex, "doctor") < conduct.substitutionShare;
    const surcharge = order.amount * conduct.maxSurchargeFactor * sampleFraction(orderIndex, "surcharge");
    const baseRating = sampleFraction(orderIndex, "rating") < conduct.fiveStarShare ? 5 : 4;
    return {
        orderId: order.id,
        clinicId: order.clinicId,
        treatmentId: order.treatmentId,
        cityCode: order.cityCode,
        rating: baseRating - Number(isOvercharged) - 2 * Number(isSubstituted),
        finalPrice: order.amount + (isOvercharged ? Math.ceil(surcharge / PRICE_STEP_FEN) * PRICE_STEP_FEN : 0),
        doctorMatched: order.doctorId === null ? null : !isSubstituted,
        updatedAt: order.redeemedAt ?? order.createdAt,
    };
}

/** Answers most redeemed orders, leaving those of the test logins for the developer to rate. */
export async function seedFeedback(dependencies: Dependencies): Promise<void> {
    const { database } = dependencies;
    const rows = await database
        .select({ order: orders, phone: users.phone, clinicName: clinics.nameEn, isCurated: clinics.curated })
        .from(orders)
        .innerJoin(users, eq(users.id, orders.userId))
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .where(isNotNull(orders.redeemedAt))
        .orderBy(orders.id);

    const answers = rows.flatMap(({ order, phone, clinicName, isCurated }, orderIndex) => {
        if (TEST_PHONES.includes(phone) || sampleFraction(orderIndex, "response") >= RESPONSE_SHARE) return [];
        const honestConduct = isCurated ? CURATED_CONDUCT : USUAL_CONDUCT;
        return buildAnswer(order, orderIndex, clinicName === LOW_RATED_CLINIC_NAME ? POOR_CONDUCT : honestConduct);
    });
    const answeredOrderIds = answers.map(({ orderId }) => orderId);
    await database.insert(orderFeedback).values(answers);
    await applyFeedbackToTotals(database, answeredOrderIds, 1);
    await rebuildTreatmentPopularity(dependencies);
}
