import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from "drizzle-orm";
import { MAX as MAX_UUID } from "uuid";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { decodeIdCursor, mapPage, toPage, type Page } from "@/http/pagination";
import { selectText, type Locale } from "@/locales/locale";
import { listings, treatments } from "../tables";
import type { OwnListing, OwnListingQuery } from "./listing-schemas";

const { searchVector, archivedAt, cityCode, ...listingColumns } = getTableColumns(listings);

const ownListingColumns = {
    ...listingColumns,
    treatmentName: treatments.name,
    treatmentNameEn: treatments.nameEn,
    photoKey: treatments.photoKey,
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives the row type from the inferred builder type.
function selectOwnListings(database: Database, condition: SQL | undefined) {
    return database
        .select(ownListingColumns)
        .from(listings)
        .innerJoin(treatments, eq(treatments.id, listings.treatmentId))
        .where(and(eq(listings.clinicId, sql.placeholder("clinicId")), isNull(listings.archivedAt), condition));
}

// Ids are UUIDv7, so descending id order is newest first.
const getOwnListingsQuery = preparePageQuery("list_own_listings", (database) => {
    const condition = and(
        sql`${listings.active} = coalesce(${sql.placeholder("active")}, ${listings.active})`,
        sql`${listings.id} < ${sql.placeholder("beforeId")}`,
    );
    return selectOwnListings(database, condition).orderBy(desc(listings.id));
});

type OwnListingRow = Awaited<ReturnType<typeof selectOwnListings>>[number];

function toOwnListing({ treatmentNameEn, ...row }: OwnListingRow, locale: Locale): OwnListing {
    return {
        ...row,
        treatmentName: selectText(locale, row.treatmentName, treatmentNameEn),
        createdAt: row.createdAt.toISOString(),
    };
}

export async function listOwnListings(
    database: Database,
    clinicId: string,
    { cursor, limit, active }: OwnListingQuery,
    locale: Locale,
): Promise<Page<OwnListing>> {
    const beforeId = decodeIdCursor(cursor) ?? MAX_UUID;
    const rows = await getOwnListingsQuery(database, undefined, limit).execute({
        clinicId,
        active: active ?? null,
        beforeId,
    });
    return mapPage(
        toPage(rows, limit, ({ id }) => [id]),
        (row) => toOwnListing(row, locale),
    );
}

const getOwnListingQuery = prepareQuery((database) =>
    selectOwnListings(database, eq(listings.id, sql.placeholder("id"))).prepare("get_own_listing"),
);

export async function getOwnListing(
    database: Database,
    { clinicId, id }: { clinicId: string; id: string },
    locale: Locale,
): Promise<OwnListing> {
    const rows = await getOwnListingQuery(database).execute({ id, clinicId });
    return toOwnListing(requireRow(rows), locale);
}
