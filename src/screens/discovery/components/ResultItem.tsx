import type { ReactNode } from "react";
import { ClinicRow } from "@/components/cards/ClinicRow";
import { DiaryCard } from "@/components/cards/DiaryCard";
import { DoctorRow } from "@/components/cards/DoctorRow";
import { ListingRow } from "@/components/cards/ListingRow";
import { TreatmentRow } from "@/components/cards/TreatmentRow";
import { CompareToggle } from "@/components/compare/CompareToggle";
import type { Schemas } from "@/types/api";

type SearchResult = Schemas["SearchResult"];
type PhotoSubject = "treatment" | "clinic";

/** Only the first results decide, so that the photos do not change when a page is appended. */
const PHOTO_SAMPLE_COUNT = 10;

/** Returns whichever tells the listings among `results` apart better: their treatments or their clinics. */
export function selectPhotoSubject(results: SearchResult[]): PhotoSubject {
    const listings = results.filter((result) => result.type === "listing").slice(0, PHOTO_SAMPLE_COUNT);
    const countPhotos = (subject: PhotoSubject): number =>
        new Set(listings.map((listing) => listing[subject].photoKey)).size;
    return countPhotos("clinic") > countPhotos("treatment") ? "clinic" : "treatment";
}

export function ResultItem({ result, photoSubject }: { result: SearchResult; photoSubject?: PhotoSubject }): ReactNode {
    switch (result.type) {
        case "treatment":
            return <TreatmentRow treatment={result} />;
        case "listing":
            return (
                <ListingRow
                    listing={result}
                    photoSubject={photoSubject}
                    trailing={<CompareToggle listing={result} />}
                />
            );
        case "clinic":
            return <ClinicRow clinic={result} trailing={<CompareToggle clinic={result} />} />;
        case "doctor":
            return <DoctorRow doctor={result} />;
        case "diary":
            return <DiaryCard diary={result} background="plain" />;
    }
}
