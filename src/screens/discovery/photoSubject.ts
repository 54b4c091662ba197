import type { PhotoSubject } from "@/components/cards/ListingRow";
import type { Schemas } from "@/types/api";

/** Only the first results decide, so that the photos do not change when a page is appended. */
const PHOTO_SAMPLE_COUNT = 10;

/** Returns whichever tells the listings among `results` apart better: their treatments or their clinics. */
export function selectPhotoSubject(results: Schemas["SearchResult"][]): PhotoSubject {
    const listings = results.filter((result) => result.type === "listing").slice(0, PHOTO_SAMPLE_COUNT);
    const countPhotos = (subject: PhotoSubject): number =>
        new Set(listings.map((listing) => listing[subject].photoKey)).size;
    return countPhotos("clinic") > countPhotos("treatment") ? "clinic" : "treatment";
}
