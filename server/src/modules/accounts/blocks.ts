import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import type { PublicUser } from "./schemas";
import { userBlocks, users } from "./tables";
import { getUser, publicUserColumns } from "./users";

/** Condition that `blockerId` has blocked `blockedId`. It is false for a null `blockerId`, which is a guest. */
export function hasBlocked(blockerId: string | null | SQLWrapper, blockedId: string | SQLWrapper): SQL<boolean> {
    return sql`exists (select from ${userBlocks} where ${userBlocks.blockerId} = ${blockerId} and ${userBlocks.blockedId} = ${blockedId})`;
}

export async function blockUser(
    { database, clock }: Dependencies,
    blockerId: string,
    blockedId: string,
): Promise<void> {
    if (blockerId === blockedId) throw new ApiError("cannot_block_self");
    const blockedUser = await getUser(database, blockedId);
    await database
        .insert(userBlocks)
        .values({ blockerId, blockedId: blockedUser.id, createdAt: clock.now() })
        .onConflictDoNothing();
}

export async function unblockUser(database: Database, blockerId: string, blockedId: string): Promise<void> {
    await database
        .delete(userBlocks)
        .where(and(eq(userBlocks.blockerId, blockerId), eq(userBlocks.blockedId, blockedId)));
}

const getListQuery = preparePageQuery("list_blocked_users", (database) => {
    const keyset = createPreparedKeyset([userBlocks.createdAt, userBlocks.blockedId], "newest_first");
    return database
        .select({
            user: publicUserColumns,
            createdAt: userBlocks.createdAt,
        })
        .from(userBlocks)
        .innerJoin(users, eq(users.id, userBlocks.blockedId))
        .where(and(eq(userBlocks.blockerId, sql.placeholder("blockerId")), keyset.condition))
        .orderBy(...keyset.orderBy);
});

export async function listBlockedUsers(
    database: Database,
    blockerId: string,
    query: PageQuery,
): Promise<Page<PublicUser>> {
    const parameters = { blockerId, ...getKeysetParameters("newest_first", query) };
    const rows = await getListQuery(database, undefined, query.limit).execute(parameters);
    const page = toPage(rows, query.limit, (row) => [row.createdAt, row.user.id]);
    return mapPage(page, (row) => row.user);
}
