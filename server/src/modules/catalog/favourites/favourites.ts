import { and, eq, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { toPage, type Page } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import type { Locale } from "@/locales/locale";
import { listClinics } from "../clinics";
import { listDoctors } from "../doctors";
import { clinics, doctors } from "../tables";
import { listTreatments } from "../treatments";
import { isClinicVisible, isDoctorVisible } from "../visibility";
import type { Favourite, FavouriteQuery, FavouriteTarget } from "./schemas";
import { favourites, type FavouriteType } from "./tables";

/** A favourite of a withdrawn provider is kept, and is listed again after reinstatement. */
const isFavouriteVisible = sql<boolean>`case ${favourites.type}
    when 'clinic' then (select ${isClinicVisible} from ${clinics} where ${clinics.id} = ${favourites.targetId})
    when 'doctor' then (select ${isDoctorVisible} from ${doctors} where ${doctors.id} = ${favourites.targetId})
    else true end`;

const isTargetFavourite = and(
    eq(favourites.userId, sql.placeholder("userId")),
    eq(favourites.type, sql.placeholder("type")),
    eq(favourites.targetId, sql.placeholder("id")),
);

const getFavouriteQuery = prepareQuery((database) =>
    database.select({ id: favourites.targetId }).from(favourites).where(isTargetFavourite).prepare("get_favourite"),
);

/** Loads the visible records among `ids`, in no particular order. */
async function loadTargets(
    database: Database,
    locale: Locale,
    { type, ids, cityCode }: { type: FavouriteType; ids: string[]; cityCode?: string },
): Promise<Favourite[]> {
    const query = { ids, limit: ids.length };
    switch (type) {
        case "treatment":
            return (await listTreatments(database, locale, { ...query, cityCode })).items.map((item) => ({
                type,
                ...item,
            }));
        case "clinic":
            return (await listClinics(database, locale, query)).items.map((item) => ({ type, ...item }));
        case "doctor":
            return (await listDoctors(database, locale, query)).items.map((item) => ({ type, ...item }));
    }
}

const getListQuery = preparePageQuery("list_favourites", (database) => {
    const keyset = createPreparedKeyset([favourites.createdAt, favourites.targetId], "newest_first");
    return database
        .select()
        .from(favourites)
        .where(
            and(
                eq(favourites.userId, sql.placeholder("userId")),
                eq(favourites.type, sql.placeholder("type")),
                isFavouriteVisible,
                keyset.condition,
            ),
        )
        .orderBy(...keyset.orderBy);
});

/** Lists the favourites of one type, most recently added first. */
export async function listFavourites(
    database: Database,
    locale: Locale,
    userId: string,
    { type, cityCode, cursor, limit }: FavouriteQuery,
): Promise<Page<Favourite>> {
    const parameters = { userId, type, ...getKeysetParameters("newest_first", { cursor }) };
    const rows = await getListQuery(database, undefined, limit).execute(parameters);
    const page = toPage(rows, limit, (row) => [row.createdAt, row.targetId]);
    const ids = page.items.map(({ targetId }) => targetId);
    const targets = ids.length > 0 ? await loadTargets(database, locale, { type, ids, cityCode }) : [];
    const items = targets.toSorted((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
    return { items, nextCursor: page.nextCursor };
}

export async function hasFavourite(database: Database, userId: string, target: FavouriteTarget): Promise<boolean> {
    return (await getFavouriteQuery(database).execute({ userId, ...target })).length > 0;
}

export async function addFavourite(
    { database, clock }: Dependencies,
    userId: string,
    { type, id }: FavouriteTarget,
): Promise<void> {
    const [target] = await loadTargets(database, "en", { type, ids: [id] });
    if (!target) throw new ApiError("not_found");
    await database
        .insert(favourites)
        .values({ userId, type, targetId: id, createdAt: clock.now() })
        .onConflictDoNothing();
}

export async function removeFavourite(database: Database, userId: string, target: FavouriteTarget): Promise<void> {
    await database
        .delete(favourites)
        .where(isTargetFavourite)
        .execute({ userId, ...target });
}
