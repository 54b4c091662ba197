import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "@/components/layout/FormScreen";
import { useEditableTreatment } from "@/hooks/useReviewCatalog";
import type { ScreenProps } from "@/navigation/types";
import { TreatmentForm } from "./components/TreatmentForm";

export function TreatmentEditorScreen({ route }: ScreenProps<"TreatmentEditor">): ReactNode {
    const { t } = useTranslation("review");
    const treatmentId = route.params?.treatmentId;
    const query = useEditableTreatment(treatmentId);
    if (!treatmentId) return <TreatmentForm />;
    return (
        <FormLoader title={t("treatment.editTitle")} query={query}>
            {(treatment) => <TreatmentForm treatment={treatment} />}
        </FormLoader>
    );
}
