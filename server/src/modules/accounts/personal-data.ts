import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import type { User } from "./schemas";
import { deletedAccountTokens, sessions, signInCodes, userBlocks, users, type UserRow } from "./tables";
import { getUser, toUser } from "./users";

export async function exportAccountData(
    database: Database,
    userId: string,
): Promise<{ account: User; blockedUserIds: string[] }> {
    const blocks = await database.select().from(userBlocks).where(eq(userBlocks.blockerId, userId));
    return {
        account: toUser(await getUser(database, userId)),
        blockedUserIds: blocks.map(({ blockedId }) => blockedId),
    };
}

/** Deletes the user row, and with it every row that cascades from it. */
export async function deleteAccountData(transaction: Database, user: UserRow): Promise<void> {
    await transaction
        .insert(deletedAccountTokens)
        .select(
            transaction
                .select({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt })
                .from(sessions)
                .where(eq(sessions.userId, user.id)),
        );
    await transaction.delete(signInCodes).where(eq(signInCodes.phone, user.phone));
    await transaction.delete(users).where(eq(users.id, user.id));
}
