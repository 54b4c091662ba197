import { and, desc, eq, notInArray, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import type { Dependencies } from "@/dependencies";
import { searchHistory, type SearchHistoryRow } from "./tables";

const MAX_HISTORY_LENGTH = 20;

const getHistoryQuery = prepareQuery((database) =>
    database
        .select()
        .from(searchHistory)
        .where(eq(searchHistory.userId, sql.placeholder("userId")))
        .orderBy(desc(searchHistory.at), desc(searchHistory.id))
        .prepare("list_search_history"),
);

/** Returns the whole history of `userId`, newest first. */
export function listSearchHistory(database: Database, userId: string): Promise<SearchHistoryRow[]> {
    return getHistoryQuery(database).execute({ userId });
}

/** Moves `query` to the top of the history and drops the entries beyond `MAX_HISTORY_LENGTH`. */
export async function recordSearch({ database, clock }: Dependencies, userId: string, query: string): Promise<void> {
    const at = clock.now();
    await database
        .insert(searchHistory)
        .values({ userId, query, at })
        .onConflictDoUpdate({ target: [searchHistory.userId, searchHistory.query], set: { at } });
    const retainedIds = database
        .select({ id: searchHistory.id })
        .from(searchHistory)
        .where(eq(searchHistory.userId, userId))
        .orderBy(desc(searchHistory.at), desc(searchHistory.id))
        .limit(MAX_HISTORY_LENGTH);
    await database
        .delete(searchHistory)
        .where(and(eq(searchHistory.userId, userId), notInArray(searchHistory.id, retainedIds)));
}

export async function clearSearchHistory(database: Database, userId: string): Promise<void> {
    await database.delete(searchHistory).where(eq(searchHistory.userId, userId));
}
