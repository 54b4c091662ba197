import type { ReactNode } from "react";
import { ClinicRow } from "@/components/cards/ClinicRow";
import { DiaryCard } from "@/components/cards/DiaryCard";
import { DoctorRow } from "@/components/cards/DoctorRow";
import { ListingRow } from "@/components/cards/ListingRow";
import { TreatmentRow } from "@/components/cards/TreatmentRow";
import { CompareToggle } from "@/components/compare/CompareToggle";
import type { Schemas } from "@/types/api";

export function ResultItem({ result }: { result: Schemas["SearchResult"] }): ReactNode {
    switch (result.type) {
        case "treatment":
            return <TreatmentRow treatment={result} />;
        case "listing":
            return <ListingRow listing={result} trailing={<CompareToggle listing={result} />} />;
        case "clinic":
            return <ClinicRow clinic={result} trailing={<CompareToggle clinic={result} />} />;
        case "doctor":
            return <DoctorRow doctor={result} />;
        case "diary":
            return <DiaryCard diary={result} background="plain" />;
    }
}
