import type { Page } from "@/types/api";
import type { ClinicSummary } from "@/types/catalog";
import { computeDistanceKm, type Coordinates } from "@/utils/distance";
import type { Api } from "./api";
import { listClinicLocations, listClinics } from "./catalog";

const PAGE_SIZE = 20;

interface NearestClinicsFilter {
    cityCode: string;
    isCuratedOnly: boolean;
    position: Coordinates;
}

function sortByDistance<Point extends Coordinates>(points: Point[], origin: Coordinates): Point[] {
    return [...points].sort((left, right) => computeDistanceKm(origin, left) - computeDistanceKm(origin, right));
}

/** Sorts the city's clinics on the phone, so `position` is never sent. `cursor` is an offset into that order. */
export async function listNearestClinics(
    api: Api,
    { cityCode, isCuratedOnly, position }: NearestClinicsFilter,
    cursor = "0",
): Promise<Page<ClinicSummary>> {
    const locations = (await listClinicLocations(api, cityCode)).items.filter(
        ({ curated }) => curated || !isCuratedOnly,
    );
    const endIndex = Number(cursor) + PAGE_SIZE;
    const ids = sortByDistance(locations, position)
        .slice(Number(cursor), endIndex)
        .map(({ id }) => id);
    if (ids.length === 0) return { items: [], nextCursor: null };

    // The ids are sent in lexical order, because their order by distance would reveal the position.
    const { items } = await listClinics(api, { ids: ids.sort().join(","), limit: PAGE_SIZE });
    return {
        items: sortByDistance(items, position),
        nextCursor: endIndex < locations.length ? String(endIndex) : null,
    };
}
