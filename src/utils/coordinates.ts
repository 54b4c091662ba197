import gcoord from "gcoord";
import type { Coordinates } from "./distance";

// Operators copy coordinates from Amap or Tencent Maps, which use GCJ-02, so the text form is GCJ-02.

export function formatMapCoordinates({ lat, lng }: Coordinates): string {
    return gcoord
        .transform([lng, lat], gcoord.WGS84, gcoord.GCJ02)
        .map((degrees) => degrees.toFixed(6))
        .join(", ");
}

/** Parses two numbers in either order: within China every longitude exceeds every latitude. */
export function parseMapCoordinates(text: string): Coordinates | undefined {
    const match = /^(\d+\.\d+)[\s,]+(\d+\.\d+)$/.exec(text.normalize("NFKC").trim());
    if (!match) return undefined;
    const degrees = [Number(match[1]), Number(match[2])];
    const [lng, lat] = gcoord.transform([Math.max(...degrees), Math.min(...degrees)], gcoord.GCJ02, gcoord.WGS84);
    const isInChina = lat >= 3 && lat <= 54 && lng >= 73 && lng <= 136;
    return isInChina ? { lat, lng } : undefined;
}
