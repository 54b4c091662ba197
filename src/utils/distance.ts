/** WGS-84 degrees. */
export interface Coordinates {
    lat: number;
    lng: number;
}

const EARTH_RADIUS_KM = 6371;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
    const haversine =
        Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A coarse position justifies no more than one decimal: "0.1 km", "1.2 km", "38 km". */
export function formatDistance(distanceKm: number): string {
    return `${distanceKm < 9.95 ? Math.max(0.1, distanceKm).toFixed(1) : Math.round(distanceKm)} km`;
}

/** Returns the element of `points` nearest to `origin`, or undefined if none lies within `maxDistanceKm`. */
export function findNearest<Point extends Coordinates>(
    points: Point[],
    origin: Coordinates,
    maxDistanceKm: number,
): Point | undefined {
    return points
        .map((point) => ({ point, distanceKm: computeDistanceKm(origin, point) }))
        .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
        .sort((left, right) => left.distanceKm - right.distanceKm)[0]?.point;
}
