import { readFile } from "node:fs/promises";
import { and, desc, eq, lt, notExists, notInArray } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { users } from "@/modules/accounts/tables";
import { clinics, treatments } from "@/modules/catalog/tables";
import { decideClaim, openClaim } from "@/modules/moderation/claims/review-claim";
import { recordDecision } from "@/modules/moderation/decisions";
import { submitCompensationClaim } from "@/modules/orders/claims/submit-claim";
import { claims, orders, transfers, type OrderRow } from "@/modules/orders/tables";
import { completeTransfer } from "@/modules/orders/transfers/transfers";
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";
import { TEST_ACCOUNTS, TEST_PHONES } from "../../test-accounts";
import { getArtworkPath, storeDemoUpload } from "../artwork-files";
import { freezeClock } from "../freeze-clock";
import { CLAIM_PLANS, type ClaimPlan } from "./claim-plans";

const MIN_ORDER_AGE_MS = 14 * DAY_MS;
const OPENING_DELAY_MS = 3 * HOUR_MS;
const DECISION_DELAY_MS = 5 * HOUR_MS;
const TRANSFER_DELAY_MS = DECISION_DELAY_MS + 2 * MINUTE_MS;

/** Returns `percent` of the amount paid, rounded to whole yuan. */
function getShareOfPayment(order: OrderRow, percent: number): number {
    return Math.floor((order.paid * percent) / 10_000) * 100;
}

async function getClaimableOrder(
    { database, clock }: Dependencies,
    plan: ClaimPlan,
): Promise<{ order: OrderRow; buyerId: string }> {
    const condition = and(
        eq(treatments.slug, plan.slug),
        plan.isTestConsumer ? eq(users.phone, TEST_ACCOUNTS.consumer.phone) : notInArray(users.phone, TEST_PHONES),
        eq(orders.state, "redeemed"),
        lt(orders.redeemedAt, addMilliseconds(clock.now(), -MIN_ORDER_AGE_MS)),
        notExists(database.select().from(claims).where(eq(claims.orderId, orders.id))),
    );
    return getSingleRow(
        await database
            .select({ order: orders, buyerId: users.id })
            .from(orders)
            .innerJoin(users, eq(users.id, orders.userId))
            .innerJoin(treatments, eq(treatments.id, orders.treatmentId))
            .where(condition)
            .orderBy(desc(orders.redeemedAt))
            .limit(1),
    );
}

/** Runs the real claim functions with a clock set in the past, which keeps each order's totals consistent. */
async function seedClaim(dependencies: Dependencies, reviewerId: string, plan: ClaimPlan): Promise<void> {
    const { database, clock } = dependencies;
    const { order, buyerId } = await getClaimableOrder(dependencies, plan);
    const submittedAt = addMilliseconds(clock.now(), -plan.hoursAgo * HOUR_MS);
    const delayClock = (delayMs: number): Dependencies =>
        freezeClock(dependencies, addMilliseconds(submittedAt, delayMs));

    const photos = await Promise.all(
        (plan.artworkNames ?? []).map(async (name) =>
            storeDemoUpload(dependencies, buyerId, await readFile(getArtworkPath(name))),
        ),
    );
    const claimId = await submitCompensationClaim(delayClock(0), buyerId, {
        orderId: order.id,
        reason: plan.reason,
        description: plan.description,
        amount: getShareOfPayment(order, plan.requestedPercent),
        photos,
    });
    if (plan.isOpened || plan.review) await openClaim(delayClock(OPENING_DELAY_MS), { reviewerId, claimId });
    if (!plan.review) return;

    const { approvedPercent = plan.requestedPercent, transferState, ...decision } = plan.review;
    const amount = getShareOfPayment(order, approvedPercent);
    await decideClaim(delayClock(DECISION_DELAY_MS), { reviewerId, claimId }, { ...decision, amount });

    const isOwnTransfer = eq(transfers.claimId, claimId);
    if (transferState === "failed") await database.update(transfers).set({ state: "failed" }).where(isOwnTransfer);
    if (transferState === "succeeded") {
        const { id } = getSingleRow(await database.select().from(transfers).where(isOwnTransfer));
        const paidAt = addMilliseconds(submittedAt, TRANSFER_DELAY_MS);
        await database.transaction((transaction) => completeTransfer(transaction, id, `demo_${id}`, paidAt));
    }
}

async function seedClinicDecisions(database: Database, reviewerId: string): Promise<void> {
    for (const clinic of await database.select().from(clinics).where(eq(clinics.verification, "verified"))) {
        const entry = { reviewerId, subjectType: "clinic", subjectId: clinic.id } as const;
        const createdAt = clinic.verifiedAt ?? clinic.createdAt;
        await recordDecision(database, { ...entry, action: "approve", createdAt });
        if (clinic.curated) await recordDecision(database, { ...entry, action: "curate", createdAt });
    }
}

export async function seedClaims(dependencies: Dependencies): Promise<void> {
    const { database } = dependencies;
    const reviewer = getSingleRow(
        await database.select().from(users).where(eq(users.phone, TEST_ACCOUNTS.reviewer.phone)),
    );
    await seedClinicDecisions(database, reviewer.id);
    for (const plan of CLAIM_PLANS) await seedClaim(dependencies, reviewer.id, plan);
}
