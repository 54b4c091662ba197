import { sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { createOpaquePlaceholder } from "@/database/opaque-placeholder";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { matchSearchVector, type SearchQuery } from "@/database/search-vector";
import { clinics, doctors, treatments } from "@/modules/catalog/tables";
import type { SearchType } from "./schemas";
import type { TierName } from "./source";

/** The tiers of each type that are known to have no result. */
export type EmptyTiers = Partial<Record<SearchType, Partial<Record<TierName, boolean>>>>;

/** The index lookup for a common term is too slow on listings and diaries. */
const CHECKED_TYPES: SearchType[] = ["treatment", "clinic", "doctor"];

type CheckedTable = typeof treatments | typeof clinics | typeof doctors;

function lacksMatch(table: CheckedTable, queryField: keyof SearchQuery): SQL<boolean> {
    const isMatch = matchSearchVector(table.searchVector, createOpaquePlaceholder(queryField, "tsquery"));
    // Without MATERIALIZED, the planner expects an early match and scans the table instead of its index.
    return sql`(with matches as materialized (select from ${table} where ${isMatch}) select not exists (table matches))`;
}

function selectEmptyTextTiers(table: CheckedTable): Record<"name" | "other_field", SQL<boolean>> {
    return { name: lacksMatch(table, "nameOnly"), other_field: lacksMatch(table, "anyField") };
}

const getQuery = prepareQuery((database) =>
    database
        .select({
            treatment: selectEmptyTextTiers(treatments),
            clinic: selectEmptyTextTiers(clinics),
            doctor: selectEmptyTextTiers(doctors),
        })
        .from(sql`(select) as one_row`)
        .prepare("find_empty_search_tiers"),
);

/** Most tiers are empty for any one `query`. One statement finds them, in place of one statement for each. */
export async function findEmptyTiers(database: Database, query: SearchQuery, types: SearchType[]): Promise<EmptyTiers> {
    if (!types.some((type) => CHECKED_TYPES.includes(type))) return {};
    const { treatment, clinic, doctor } = requireRow(await getQuery(database).execute({ ...query }));
    const offer = treatment.other_field;
    return { treatment, clinic: { ...clinic, offer }, doctor: { ...doctor, offer } };
}
