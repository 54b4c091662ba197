import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/Card";
import { FigureRow } from "@/components/layout/FigureRow";
import type { Treatment } from "@/types/catalog";

interface TreatmentFiguresProps {
    treatment: Pick<Treatment, "recoveryDays" | "anaesthesia">;
    durationMinutes: number | undefined;
}

export function TreatmentFigures({ treatment, durationMinutes }: TreatmentFiguresProps): ReactNode {
    const { t } = useTranslation("catalog");
    const figures = [
        { value: t("treatment.days", { count: treatment.recoveryDays }), label: t("treatment.recovery") },
        { value: t(`treatment.anaesthesiaTypes.${treatment.anaesthesia}`), label: t("treatment.anaesthesia") },
    ];
    if (durationMinutes) {
        figures.unshift({ value: t("treatment.minutes", { count: durationMinutes }), label: t("treatment.procedure") });
    }
    return (
        <Card>
            <FigureRow figures={figures} />
        </Card>
    );
}
