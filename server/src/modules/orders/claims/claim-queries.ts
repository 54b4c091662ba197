import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { localizeColumn } from "@/database/localized-column";
import { requireRow } from "@/database/rows";
import { toPage, type Page, type PageQuery } from "@/http/pagination";
import { createTimeKeyset, type SortDirection } from "@/http/time-keyset";
import type { Locale } from "@/locales/locale";
import { clinics, treatments } from "@/modules/catalog/tables";
import { getReturnableAmount } from "../rules";
import { toClaim, type Claim } from "../schemas";
import { claims, orders, transfers } from "../tables";
import type { ClaimDetail } from "./schemas";

function buildTimeline({ state, createdAt, reviewingAt, decidedAt, paidAt }: Claim): ClaimDetail["timeline"] {
    const steps: [Claim["state"], string | null][] = [
        ["submitted", createdAt],
        ["reviewing", reviewingAt],
        [state === "rejected" ? "rejected" : "approved", decidedAt],
        ["paid", paidAt],
    ];
    return steps.flatMap(([stepState, at]) => (at ? [{ state: stepState, at }] : []));
}

async function selectClaimDetails(
    database: Database,
    locale: Locale,
    { condition, orderBy = [], limit }: { condition: SQL | undefined; orderBy?: SQL[]; limit: number },
): Promise<ClaimDetail[]> {
    const rows = await database
        .select({
            claim: claims,
            order: {
                id: orders.id,
                title: localizeColumn(locale, orders.title, orders.titleEn),
                clinicName: localizeColumn(locale, clinics.name, clinics.nameEn),
                photoKey: treatments.photoKey,
                state: orders.state,
                amount: orders.amount,
                paid: orders.paid,
                refunded: orders.refunded,
                compensated: orders.compensated,
                insured: orders.insured,
                bookingAt: orders.bookingAt,
                redeemedAt: orders.redeemedAt,
            },
            transferState: transfers.state,
        })
        .from(claims)
        .innerJoin(orders, eq(orders.id, claims.orderId))
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .innerJoin(treatments, eq(treatments.id, orders.treatmentId))
        .leftJoin(transfers, eq(transfers.claimId, claims.id))
        .where(condition)
        .orderBy(...orderBy)
        .limit(limit);
    return rows.map((row) => {
        const claim = toClaim(row.claim);
        const { refunded, compensated, bookingAt, redeemedAt, ...order } = row.order;
        return {
            ...claim,
            order: {
                ...order,
                returnableAmount: getReturnableAmount(row.order),
                bookingAt: bookingAt?.toISOString() ?? null,
                redeemedAt: redeemedAt?.toISOString() ?? null,
            },
            transferState: row.transferState,
            timeline: buildTimeline(claim),
        };
    });
}

/** With `userId`, another buyer's claim throws `not_found`. */
export async function getClaim(
    database: Database,
    locale: Locale,
    { claimId, userId }: { claimId: string; userId?: string },
): Promise<ClaimDetail> {
    const condition = and(eq(claims.id, claimId), userId ? eq(orders.userId, userId) : undefined);
    return requireRow(await selectClaimDetails(database, locale, { condition, limit: 1 }));
}

/** `condition` may refer to `claims` and `orders`. */
export async function listClaims(
    database: Database,
    locale: Locale,
    { condition, direction, cursor, limit }: PageQuery & { condition: SQL; direction: SortDirection },
): Promise<Page<ClaimDetail>> {
    const keyset = createTimeKeyset([claims.createdAt, claims.id], direction, cursor);
    const selection = { condition: and(condition, keyset.condition), orderBy: keyset.orderBy, limit: limit + 1 };
    return toPage(await selectClaimDetails(database, locale, selection), limit, ({ createdAt, id }) => [createdAt, id]);
}

export function listOwnClaims(
    database: Database,
    locale: Locale,
    { userId, ...query }: PageQuery & { userId: string },
): Promise<Page<ClaimDetail>> {
    return listClaims(database, locale, { ...query, condition: eq(orders.userId, userId), direction: "newest_first" });
}
