import { and, desc, eq, lt, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { createSearchQuery, matchSearchVector } from "@/database/search-vector";
import { decodeIdCursor, toPage, type Page } from "@/http/pagination";
import type { Locale } from "@/locales/locale";
import { licenceNoSchema } from "@/modules/catalog/management/licences";
import { clinics, doctors } from "@/modules/catalog/tables";
import { listReviewClinics, listReviewDoctors, type ProviderSelection } from "./provider-records";
import type { ProviderLookupQuery, ReviewProvider } from "./schemas";

type ProviderTable = typeof clinics | typeof doctors;

function matchNameOrLicence(table: ProviderTable, text: string): SQL {
    const searchQuery = createSearchQuery(text);
    const licenceNo = licenceNoSchema.safeParse(text).data;
    const condition = or(
        searchQuery && matchSearchVector(table.searchVector, searchQuery.nameOnly),
        licenceNo ? eq(table.licenceNo, licenceNo) : undefined,
    );
    return condition ?? sql`false`;
}

function selectMatches(
    table: ProviderTable,
    { query, verification, cursor, limit }: ProviderLookupQuery,
): ProviderSelection {
    const cursorId = decodeIdCursor(cursor);
    const condition = and(
        query ? matchNameOrLicence(table, query) : undefined,
        verification && eq(table.verification, verification),
        cursorId ? lt(table.id, cursorId) : undefined,
    );
    return { condition, orderBy: [desc(table.id)], limit: limit + 1 };
}

/** Finds providers in any state by name or licence number, newest first. */
export async function searchProviders(
    database: Database,
    locale: Locale,
    query: ProviderLookupQuery,
): Promise<Page<ReviewProvider>> {
    const sources = await Promise.all([
        query.type === "doctor" ? [] : listReviewClinics(database, locale, selectMatches(clinics, query)),
        query.type === "clinic" ? [] : listReviewDoctors(database, locale, selectMatches(doctors, query)),
    ]);
    const providers = sources.flat().sort((left, right) => right.id.localeCompare(left.id));
    return toPage(providers, query.limit, ({ id }) => [id]);
}
