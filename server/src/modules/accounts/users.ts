import { randomInt } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { getSingleRow, requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import type { Role } from "@/http/router";
import { defaultNickname } from "@/locales/accounts";
import { renderText, type Locale } from "@/locales/locale";
import { cities } from "@/modules/catalog/tables";
import { replacePhotos } from "@/modules/media/attachments";
import { formatBeijingDate } from "@/utils/time";
import type { User, UserChanges } from "./schemas";
import { users, type UserRow } from "./tables";

/** These columns form a `PublicUser`. */
export const publicUserColumns = { id: users.id, nickname: users.nickname, avatarKey: users.avatarKey };

export function toUser(row: UserRow): User {
    return {
        ...row,
        avatarUrl: row.avatarKey && `/media/${row.avatarKey}`,
        phoneVerified: true,
        createdAt: row.createdAt.toISOString(),
    };
}

const getUserQuery = prepareQuery((database) =>
    database
        .select()
        .from(users)
        .where(eq(users.id, sql.placeholder("userId")))
        .prepare("get_user"),
);

export async function getUser(database: Database, userId: string): Promise<UserRow> {
    return requireRow(await getUserQuery(database).execute({ userId }));
}

/** Serializes the commands of one account until `transaction` ends. */
export async function lockUser(transaction: Database, userId: string): Promise<UserRow> {
    return requireRow(await transaction.select().from(users).where(eq(users.id, userId)).for("no key update"));
}

export async function assertCityExists(database: Database, cityCode: string): Promise<void> {
    if ((await database.$count(cities, eq(cities.code, cityCode))) === 0) throw new ApiError("unknown_city");
}

/** Returns the account of `phone`, creating a consumer on first use. The default nickname reveals nothing of the number. */
export async function upsertUser(
    { database, clock }: Pick<Dependencies, "database" | "clock">,
    phone: string,
    locale: Locale,
): Promise<UserRow> {
    const nickname = renderText(locale, defaultNickname, { suffix: randomInt(10_000, 100_000) });
    return getSingleRow(
        await database
            .insert(users)
            .values({ phone, nickname, locale, createdAt: clock.now() })
            .onConflictDoUpdate({ target: users.phone, set: { locale } })
            .returning(),
    );
}

export async function setUserRole(database: Database, userId: string, role: Role): Promise<void> {
    await database.update(users).set({ role }).where(eq(users.id, userId));
}

export function updateUser({ database, clock }: Dependencies, userId: string, changes: UserChanges): Promise<UserRow> {
    const { birthDate, cityCode, avatarKey } = changes;
    return runTransaction(database, async (transaction) => {
        const user = await lockUser(transaction, userId);
        if (birthDate && user.birthDate && birthDate !== user.birthDate) throw new ApiError("birth_date_locked");
        if (birthDate && birthDate > formatBeijingDate(clock.now())) throw new ApiError("invalid_birth_date");
        if (cityCode) await assertCityExists(transaction, cityCode);
        if (avatarKey !== undefined) {
            await replacePhotos(transaction, {
                photoKeys: avatarKey ? [avatarKey] : [],
                uploaderId: userId,
                owner: { type: "avatar", id: userId },
                access: { isPublic: true },
            });
        }
        if (Object.keys(changes).length === 0) return user;
        return getSingleRow(await transaction.update(users).set(changes).where(eq(users.id, userId)).returning());
    });
}
