// A facet is a token for a filter value. With the facets in the search index, one index scan applies text and filters.
// Each token starts with "#", which no query token contains.
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

interface FacetedColumns {
    searchVector: SQLWrapper;
    treatmentId: SQLWrapper;
    cityCode: SQLWrapper;
    priceCny?: SQLWrapper;
}

/** Four bands for each power of ten. */
function toPriceBand(price: SQLWrapper): SQL {
    return sql`floor(log(${price} + 1) * 4)::integer`;
}

function toFacet(value: SQLWrapper): SQL {
    return sql`('#' || coalesce((${value})::text, 'none'))`;
}

/** The expression of the search index. Treatment ids, city codes and price bands differ in length, and cannot collide. */
export function buildFacetedVector({ searchVector, treatmentId, cityCode, priceCny }: FacetedColumns): SQL {
    const values = [treatmentId, cityCode, ...(priceCny ? [toPriceBand(priceCny)] : [])];
    return sql`(${searchVector} || array_to_tsvector(array[${sql.join(values.map(toFacet), sql`, `)}]))`;
}

/** A tsquery for the rows with any of the facet values that the one-column query `values` returns. */
export function matchAnyFacet(values: SQL): SQL {
    return sql`(select string_agg(${toFacet(sql`facet_value`)}, ' | ')::tsquery from (${values}) as facets (facet_value))`;
}

/** A tsquery for the price bands that overlap the range. The caller also compares the exact price. */
export function matchPriceFacets(minPrice: SQL, maxPrice: SQL): SQL {
    return matchAnyFacet(sql`select generate_series(${toPriceBand(minPrice)}, ${toPriceBand(maxPrice)})`);
}
