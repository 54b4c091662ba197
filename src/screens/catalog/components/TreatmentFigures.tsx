import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/Card";
import { FigureRow, type Figure } from "@/components/layout/FigureRow";
import type { Treatment } from "@/types/catalog";

interface TreatmentFiguresProps {
    treatment: Pick<Treatment, "recoveryDays" | "anaesthesia">;
    leadingFigure?: Figure;
}

export function TreatmentFigures({ treatment, leadingFigure }: TreatmentFiguresProps): ReactNode {
    const { t } = useTranslation("catalog");
    const figures = [
        { value: t("treatment.days", { count: treatment.recoveryDays }), label: t("treatment.recovery") },
        { value: t(`treatment.anaesthesiaTypes.${treatment.anaesthesia}`), label: t("treatment.anaesthesia") },
    ];
    return (
        <Card>
            <FigureRow figures={leadingFigure ? [leadingFigure, ...figures] : figures} />
        </Card>
    );
}
