import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { localizeColumn } from "@/database/localized-column";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareVariants } from "@/database/prepare-variants";
import { requireRow } from "@/database/rows";
import { toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters, type SortDirection } from "@/http/time-keyset";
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

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives the row type from the inferred builder type.
function selectClaimDetails(database: Database, locale: Locale) {
    return database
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
        .leftJoin(transfers, eq(transfers.claimId, claims.id));
}

function toClaimDetail(row: Awaited<ReturnType<typeof selectClaimDetails>>[number]): ClaimDetail {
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
}

const isOfBuyer = eq(orders.userId, sql.placeholder("userId"));

const getDetailQuery = prepareVariants(
    "get_claim",
    (database, { locale, hasBuyer }: { locale: Locale; hasBuyer: boolean }, statementName) =>
        selectClaimDetails(database, locale)
            .where(and(eq(claims.id, sql.placeholder("claimId")), hasBuyer ? isOfBuyer : undefined))
            .prepare(statementName),
);

/** With `userId`, another buyer's claim throws `not_found`. */
export async function getClaim(
    database: Database,
    locale: Locale,
    { claimId, userId }: { claimId: string; userId?: string },
): Promise<ClaimDetail> {
    const query = getDetailQuery(database, { locale, hasBuyer: userId !== undefined });
    return toClaimDetail(requireRow(await query.execute({ claimId, userId })));
}

/** Returns a function that reads one page of the claims that match `condition`, which may refer to `claims` and `orders`. */
export function defineClaimList(
    name: string,
    condition: SQL,
    direction: SortDirection,
): (database: Database, locale: Locale, query: PageQuery & { userId?: string }) => Promise<Page<ClaimDetail>> {
    const keyset = createPreparedKeyset([claims.createdAt, claims.id], direction);
    const getQuery = preparePageQuery(name, (database, locale: Locale) =>
        selectClaimDetails(database, locale)
            .where(and(condition, keyset.condition))
            .orderBy(...keyset.orderBy),
    );
    return async (database, locale, query) => {
        const parameters = { userId: query.userId, ...getKeysetParameters(direction, query) };
        const rows = await getQuery(database, locale, query.limit).execute(parameters);
        return toPage(rows.map(toClaimDetail), query.limit, ({ createdAt, id }) => [createdAt, id]);
    };
}

export const listOwnClaims = defineClaimList("list_own_claims", isOfBuyer, "newest_first");
