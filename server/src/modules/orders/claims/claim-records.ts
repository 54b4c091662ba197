import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { attachPhotos } from "@/modules/media/attachments";
import { OPEN_CLAIM_STATES } from "../rules";
import { claims, type ClaimRow, type OrderRow } from "../tables";

export async function findOpenClaim(database: Database, orderId: string): Promise<ClaimRow | undefined> {
    const [claim] = await database
        .select()
        .from(claims)
        .where(and(eq(claims.orderId, orderId), inArray(claims.state, OPEN_CLAIM_STATES)));
    return claim;
}

/** Stores a claim on the locked `order`, and attaches its photos, which only the buyer and reviewers can read. */
export async function insertClaim(
    transaction: Database,
    order: OrderRow,
    values: Omit<typeof claims.$inferInsert, "orderId">,
): Promise<ClaimRow> {
    const claim = getSingleRow(
        await transaction
            .insert(claims)
            .values({ ...values, orderId: order.id })
            .returning(),
    );
    if (order.userId) {
        await attachPhotos(transaction, {
            photoKeys: claim.photos,
            uploaderId: order.userId,
            owner: { type: "claim", id: claim.id },
            access: { isReviewerReadable: true },
        });
    }
    return claim;
}
