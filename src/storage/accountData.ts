import type { FileAdapter } from "@/adapters/types";
import type { LocalDatabase } from "./database";

export function getDraftDirectory(userId: string): string {
    return `accounts/${userId}/drafts`;
}

export function getAnalysisDirectory(userId: string): string {
    return `accounts/${userId}/analyses`;
}

export async function deleteAccountData(
    { database, files }: { database: LocalDatabase; files: FileAdapter },
    userId: string,
    { keepsDrafts }: { keepsDrafts: boolean },
): Promise<void> {
    await database.runAsync("DELETE FROM cached_queries WHERE user_id = ?", [userId]);
    await database.runAsync("DELETE FROM saved_analyses WHERE user_id = ?", [userId]);
    await files.deleteDirectory(getAnalysisDirectory(userId));
    if (keepsDrafts) return;
    await database.runAsync("DELETE FROM diary_drafts WHERE user_id = ?", [userId]);
    await files.deleteDirectory(getDraftDirectory(userId));
}
