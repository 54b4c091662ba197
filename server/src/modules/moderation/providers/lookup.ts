import { and, desc, eq, lt, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { createSearchQuery, matchSearchVector } from "@/database/search-vector";
import { decodeIdCursor, toPage, type Page } from "@/http/pagination";
import type { Locale } from "@/locales/locale";
import { licenceNoSchema } from "@/modules/catalog/management/licences";
import { clinics, doctors } from "@/modules/catalog/tables";
import {
    selectReviewClinics,
    selectReviewDoctors,
    toReviewClinic,
    toReviewDoctor,
    type ProviderTable,
} from "./provider-records";
import type { ProviderLookupQuery, ReviewProvider } from "./schemas";

function matchNameOrLicence(table: ProviderTable, text: string): SQL {
    const searchQuery = createSearchQuery(text);
    const licenceNo = licenceNoSchema.safeParse(text).data;
    const condition = or(
        searchQuery && matchSearchVector(table.searchVector, searchQuery.nameOnly),
        licenceNo ? eq(table.licenceNo, licenceNo) : undefined,
    );
    return condition ?? sql`false`;
}

function buildLookupCondition(
    table: ProviderTable,
    { query, verification, cursor }: ProviderLookupQuery,
): SQL | undefined {
    const cursorId = decodeIdCursor(cursor);
    return and(
        query ? matchNameOrLicence(table, query) : undefined,
        verification && eq(table.verification, verification),
        cursorId ? lt(table.id, cursorId) : undefined,
    );
}

/** Finds providers in any state by name or licence number, newest first. */
export async function searchProviders(
    database: Database,
    locale: Locale,
    query: ProviderLookupQuery,
): Promise<Page<ReviewProvider>> {
    const clinicQuery = selectReviewClinics(database, locale)
        .where(buildLookupCondition(clinics, query))
        .orderBy(desc(clinics.id))
        .limit(query.limit + 1);
    const doctorQuery = selectReviewDoctors(database, locale)
        .where(buildLookupCondition(doctors, query))
        .orderBy(desc(doctors.id))
        .limit(query.limit + 1);
    const [clinicRows, doctorRows] = await Promise.all([
        query.type === "doctor" ? [] : clinicQuery.execute(),
        query.type === "clinic" ? [] : doctorQuery.execute(),
    ]);
    const providers = [...clinicRows.map(toReviewClinic), ...doctorRows.map(toReviewDoctor)].sort((left, right) =>
        right.id.localeCompare(left.id),
    );
    return toPage(providers, query.limit, ({ id }) => [id]);
}
