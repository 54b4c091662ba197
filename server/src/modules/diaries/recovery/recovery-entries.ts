import { and, desc, eq, gte, sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "@/database/client";
import { createOpaquePlaceholder } from "@/database/opaque-placeholder";
import { prepareQuery } from "@/database/prepare-query";
import { prepareVariants } from "@/database/prepare-variants";
import { requireRow } from "@/database/rows";
import { decodeCursor, mapPage, toPage } from "@/http/pagination";
import { idSchema } from "@/http/schemas";
import { users } from "@/modules/accounts/tables";
import { publicUserColumns } from "@/modules/accounts/users";
import { treatments } from "@/modules/catalog/tables";
import { diaries, publishedDiaryEntries as entries } from "../tables";
import { isDiaryPublished, isNotBlockedBy } from "../visibility";
import type { RecoveryPage, RecoveryQuery } from "./schemas";

const MAX_DAY_TOLERANCE = 15;
/** Counting stops here, which keeps the cost of a request constant. */
const MAX_DIARY_COUNT = 500;

const sortKeySchema = z.tuple([z.int32(), idSchema]);

const treatmentId = createOpaquePlaceholder("treatmentId", "uuid");
const dayNumbers = createOpaquePlaceholder("dayNumbers", "integer[]");

/** Returns the days within a quarter of `dayNumber`, nearest first. Day 0, before the treatment, stands alone. */
function listNearbyDays(dayNumber: number): number[] {
    if (dayNumber === 0) return [0];
    const tolerance = Math.min(MAX_DAY_TOLERANCE, Math.max(1, Math.round(dayNumber / 4)));
    const distances = Array.from({ length: tolerance }, (_distance, index) => index + 1);
    const neighbours = distances.flatMap((distance) => [dayNumber - distance, dayNumber + distance]);
    return [dayNumber, ...neighbours.filter((day) => day > 0)];
}

const getEntriesQuery = prepareVariants(
    "list_recovery_entries",
    (database, { hasViewer, hasCursor }: { hasViewer: boolean; hasCursor: boolean }, statementName) => {
        const authorId = sql`(select ${diaries.authorId} from ${diaries} where ${diaries.id} = ${entries.diaryId})`;
        const isAfterCursor = sql`(days.day_number <> ${sql.placeholder("cursorDayNumber")} or ${entries.id} < ${sql.placeholder("cursorId")})`;
        const condition = and(
            eq(entries.treatmentId, treatmentId),
            sql`${entries.verified} and ${entries.dayNumber} = days.day_number`,
            hasCursor ? isAfterCursor : undefined,
            hasViewer ? isNotBlockedBy(sql.placeholder("viewerId"), authorId) : undefined,
        );
        const rowLimit = createOpaquePlaceholder("rowLimit", "integer");
        // Reads at most one page of index entries per day, however many entries the day has.
        const pageIds = sql`array(
            select candidates.id
            from unnest(${dayNumbers}) with ordinality as days (day_number, day_index),
                lateral (select ${entries.id} from ${entries} where ${condition} order by ${entries.id} desc limit ${rowLimit}) as candidates
            order by days.day_index, candidates.id desc limit ${rowLimit})`;
        const { id, diaryId, dayNumber, title, text, photoKeys, createdAt } = entries;

        return database
            .select({ id, diaryId, dayNumber, title, text, photoKeys, createdAt, author: publicUserColumns })
            .from(entries)
            .innerJoin(diaries, eq(diaries.id, diaryId))
            .innerJoin(users, eq(users.id, diaries.authorId))
            .where(sql`${id} = any(${pageIds})`)
            .orderBy(sql`array_position(${dayNumbers}, ${dayNumber})`, desc(id))
            .prepare(statementName);
    },
);

const getDiaryCountQuery = prepareQuery((database) => {
    const reachesDay = and(
        eq(diaries.treatmentId, treatmentId),
        sql`${isDiaryPublished} and ${diaries.verified}`,
        gte(diaries.lastDayNumber, sql.placeholder("dayNumber")),
    );
    const countedDiaries = sql`select from ${diaries} where ${reachesDay}
        order by ${diaries.lastDayNumber} limit ${sql.raw(String(MAX_DIARY_COUNT + 1))}`;
    return database
        .select({ diaryCount: sql<number>`(select count(*)::integer from (${countedDiaries}) as counted)` })
        .from(treatments)
        .where(eq(treatments.id, treatmentId))
        .prepare("count_recovery_diaries");
});

/** Lists verified entries from around `query.dayNumber`: the nearest day first, then the newest entry first. */
export async function listRecoveryEntries(
    database: Database,
    query: RecoveryQuery & { treatmentId: string; viewerId: string | undefined },
): Promise<RecoveryPage> {
    const [cursorDayNumber, cursorId] = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : [];
    const nearbyDays = listNearbyDays(query.dayNumber);
    const remainingDays = nearbyDays.slice(cursorDayNumber === undefined ? 0 : nearbyDays.indexOf(cursorDayNumber));
    const variant = { hasViewer: query.viewerId !== undefined, hasCursor: cursorId !== undefined };
    const values = { ...query, dayNumbers: remainingDays, cursorDayNumber, cursorId, rowLimit: query.limit + 1 };

    const { diaryCount } = requireRow(await getDiaryCountQuery(database).execute(values));
    const rows = await getEntriesQuery(database, variant).execute(values);
    const page = toPage(rows, query.limit, (row) => [row.dayNumber, row.id]);
    return {
        ...mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
        fromDayNumber: Math.min(...nearbyDays),
        toDayNumber: Math.max(...nearbyDays),
        diaryCount: Math.min(diaryCount, MAX_DIARY_COUNT),
        isDiaryCountCapped: diaryCount > MAX_DIARY_COUNT,
    };
}
