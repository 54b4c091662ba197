import type { Database } from "@/database/client";
import { listSearchHistory } from "./history";
import type { SearchHistoryRow } from "./tables";

/** The history is deleted with the user row, by its foreign key. */
export async function exportSearchData(
    database: Database,
    userId: string,
): Promise<{ searchHistory: SearchHistoryRow[] }> {
    return { searchHistory: await listSearchHistory(database, userId) };
}
