import type { ReactNode } from "react";
import { ClinicRow } from "@/components/cards/ClinicRow";
import { DiaryCard } from "@/components/cards/DiaryCard";
import { DoctorRow } from "@/components/cards/DoctorRow";
import { ListingRow, type PhotoSubject } from "@/components/cards/ListingRow";
import { TreatmentRow } from "@/components/cards/TreatmentRow";
import { CompareToggle } from "@/components/compare/CompareToggle";
import type { Schemas } from "@/types/api";

interface ResultItemProps {
    result: Schemas["SearchResult"];
    photoSubject?: PhotoSubject;
}

export function ResultItem({ result, photoSubject }: ResultItemProps): ReactNode {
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
