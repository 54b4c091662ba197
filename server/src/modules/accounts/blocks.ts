import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { createTimeKeyset, mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import type { PublicUser } from "./schemas";
import { userBlocks, users } from "./tables";
import { getUser } from "./users";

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

export async function listBlockedUsers(
    database: Database,
    blockerId: string,
    query: PageQuery,
): Promise<Page<PublicUser>> {
    const keyset = createTimeKeyset([userBlocks.createdAt, userBlocks.blockedId], "newest_first", query.cursor);
    const rows = await database
        .select({
            user: { id: users.id, nickname: users.nickname, avatarKey: users.avatarKey },
            createdAt: userBlocks.createdAt,
        })
        .from(userBlocks)
        .innerJoin(users, eq(users.id, userBlocks.blockedId))
        .where(and(eq(userBlocks.blockerId, blockerId), keyset.condition))
        .orderBy(...keyset.orderBy)
        .limit(query.limit + 1);
    const page = toPage(rows, query.limit, (row) => [row.createdAt, row.user.id]);
    return mapPage(page, (row) => row.user);
}
