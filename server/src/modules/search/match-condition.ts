import { and, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { buildExists } from "@/database/exists";
import { matchSearchVector } from "@/database/search-vector";
import { placeholders, type SearchVariant } from "./source";

/** A search without a match among this many rows in sort order is rare. */
const SAMPLE_ROW_COUNT = sql.raw("100");
/** The scan in sort order gives up when fewer than one row in this many match. */
const PROBE_ROWS_PER_RESULT = 80;

interface MatchSpecification {
    table: PgTable & { id: AnyPgColumn; searchVector: AnyPgColumn };
    orderBy: SQL;
    /** Keyset condition for `orderBy`. */
    isAfterCursor: SQL;
    /** Conditions served by the same B-tree index as `orderBy`. */
    scope?: (SQL | undefined)[];
    /** A condition that `filters` imply, and that shortens a scan in sort order. */
    scanScope?: SQL;
    /** Other conditions. They are evaluated only for matching rows, and only until the page is full. */
    filters: (SQL | undefined)[];
    /** For a table whose search index has facets: its expression, and the tsqueries that repeat `scope` and `filters`. */
    facets?: { vector: SQL; queries: SQL[] };
    /** Required by the `offer` match mode. */
    offersMatchingTreatment?: SQL;
}

function combineConditions(conditions: (SQL | undefined)[]): SQL {
    return and(...conditions) ?? sql`true`;
}

/**
 * Condition that a row of `table` is among the first `rowLimit` matches.
 *
 * The GIN index must read and sort every match, which is slow for a common term; a scan in sort order is slow for
 * a rare one. So a bounded scan runs first, unless a short sample shows that the term is rare.
 * The index is used only if the scan did not fill the page.
 * Subqueries take the table's own name as their alias, so that its column references resolve at every level.
 */
export function buildMatchCondition(specification: MatchSpecification, variant: SearchVariant): SQL {
    const { table, orderBy, isAfterCursor, facets, offersMatchingTreatment } = specification;
    const scope = combineConditions([...(specification.scope ?? []), variant.hasCursor ? isAfterCursor : undefined]);
    const scanScope = combineConditions([scope, specification.scanScope]);
    const filters = combineConditions(specification.filters);
    const isNotExcluded = sql`${matchSearchVector(table.searchVector, placeholders.excludedTsquery)} is not true`;
    const isMatch = matchSearchVector(table.searchVector, placeholders.tsquery);
    // For an unknown limit the planner prefers an index scan in sort order, which can stop early.
    const { rowLimit } = placeholders;
    const probeLimit = sql`${rowLimit} * ${sql.raw(String(PROBE_ROWS_PER_RESULT))}`;

    if (variant.matchMode !== "vector") {
        const offerCondition = variant.matchMode === "offer" ? offersMatchingTreatment : undefined;
        return sql`${table.id} = any(array(
            select ${table.id} from ${table} where ${combineConditions([scanScope, isNotExcluded, filters, offerCondition])}
            order by ${orderBy} limit ${rowLimit}))`;
    }

    const indexQuery = sql`(select ${sql.join([placeholders.tsquery, ...(facets?.queries ?? [])], sql` && `)})`;
    const isIndexMatch = matchSearchVector(facets?.vector ?? table.searchVector, indexQuery);
    const scanInOrder = (scanLimit: SQL): SQL =>
        sql`from (select * from ${table} where ${scanScope} order by ${orderBy} limit ${scanLimit}) as ${table}
            where ${isMatch} and ${isNotExcluded} and ${filters}`;

    // OFFSET 0 stops the planner from merging a subquery into its parent, which fixes the order of the steps.
    return sql`${table.id} = any(array(
        with probed as materialized (
            select ${table.id} ${scanInOrder(probeLimit)} and ${buildExists(scanInOrder(SAMPLE_ROW_COUNT))}
            order by ${orderBy} limit ${rowLimit}
        )
        select id from probed
        union all (
            select ${table.id}
            from (
                select * from (select * from ${table} where ${isIndexMatch} offset 0) as ${table}
                where ${scope} and ${isNotExcluded} order by ${orderBy} offset 0
            ) as ${table}
            where (select count(*) from probed) < ${rowLimit} and ${filters}
            order by ${orderBy} limit ${rowLimit}
        )))`;
}
