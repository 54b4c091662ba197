import { z } from "@hono/zod-openapi";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { localizeColumn } from "@/database/localized-column";
import { getSingleRow } from "@/database/rows";
import { fenSchema } from "@/http/schemas";
import type { Locale } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { doctors } from "@/modules/catalog/tables";
import { defineClaimList, getClaim } from "@/modules/orders/claims/claim-queries";
import { claimDetailSchema } from "@/modules/orders/claims/schemas";
import { orderFeedback } from "@/modules/orders/feedback/tables";
import { claimSchema, toClaim } from "@/modules/orders/schemas";
import { BOOKING_STATUSES, claims, orders } from "@/modules/orders/tables";

/** The states are literals, so that the planner can match the partial index `claims_queue`. */
export const isClaimQueued = sql`${claims.state} in ('submitted', 'reviewing')`;

export const claimEvidenceSchema = z
    .object({
        ...claimDetailSchema.shape,
        buyerNickname: z.string().nullable().describe("Null after the account was deleted"),
        doctorName: z.string().nullable(),
        inclusions: z.string(),
        bookingStatus: z.enum(BOOKING_STATUSES).nullable(),
        reportedFinalPrice: fenSchema.nullable().describe("From the buyer's feedback"),
        reportedDoctorMatched: z.boolean().nullable().describe("From the buyer's feedback"),
        otherClaims: z.array(claimSchema).describe("The other claims of the same order, oldest first"),
    })
    .openapi("ClaimEvidence");

type ClaimEvidence = z.infer<typeof claimEvidenceSchema>;

export const listClaimQueue = defineClaimList("list_claim_queue", isClaimQueued, "oldest_first");

export async function getClaimEvidence(database: Database, locale: Locale, claimId: string): Promise<ClaimEvidence> {
    const claim = await getClaim(database, locale, { claimId });
    const [orderRows, otherClaims] = await Promise.all([
        database
            .select({
                buyerNickname: users.nickname,
                doctorName: localizeColumn(locale, doctors.name, doctors.nameEn),
                inclusions: localizeColumn(locale, orders.inclusions, orders.inclusionsEn),
                bookingStatus: orders.bookingStatus,
                reportedFinalPrice: orderFeedback.finalPrice,
                reportedDoctorMatched: orderFeedback.doctorMatched,
            })
            .from(orders)
            .leftJoin(users, eq(users.id, orders.userId))
            .leftJoin(doctors, eq(doctors.id, orders.doctorId))
            .leftJoin(orderFeedback, eq(orderFeedback.orderId, orders.id))
            .where(eq(orders.id, claim.orderId)),
        database
            .select()
            .from(claims)
            .where(and(eq(claims.orderId, claim.orderId), ne(claims.id, claimId)))
            .orderBy(claims.createdAt, claims.id),
    ]);
    return { ...claim, ...getSingleRow(orderRows), otherClaims: otherClaims.map(toClaim) };
}
