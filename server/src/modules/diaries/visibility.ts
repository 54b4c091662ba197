import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { hasBlocked } from "@/modules/accounts/blocks";
import { treatments } from "@/modules/catalog/tables";
import { diaries } from "./tables";

export const isDiaryPublished = sql<boolean>`(${diaries.status} = 'published')`;

/** Three or more public entries that reach the recovery day. Requires `treatments` to be joined. */
export const isDiaryCase = sql<boolean>`(${diaries.verified} and ${diaries.entryCount} >= 3 and ${diaries.lastDayNumber} >= ${treatments.recoveryDays})`;

/** True unless `viewerId` has blocked `authorId`. Always true for a null `viewerId`. */
export function isNotBlockedBy(viewerId: string | null | SQLWrapper, authorId: string | SQLWrapper): SQL<boolean> {
    return sql`not ${hasBlocked(viewerId, authorId)}`;
}
