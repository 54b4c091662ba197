import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { favourites, type FavouriteRow } from "./tables";

/** Favourites are deleted with the user row, by their foreign key. */
export async function exportFavouriteData(database: Database, userId: string): Promise<{ favourites: FavouriteRow[] }> {
    return { favourites: await database.select().from(favourites).where(eq(favourites.userId, userId)) };
}
