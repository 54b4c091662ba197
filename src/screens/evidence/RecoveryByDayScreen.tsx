import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useCity } from "@/hooks/useCity";
import { useTreatments } from "@/hooks/useTreatments";
import type { ScreenProps } from "@/navigation/types";
import { RecoveryEntries } from "./components/RecoveryEntries";
import { TreatmentOption } from "./components/TreatmentOption";

function TreatmentChooser({ onSelect }: { onSelect(treatmentId: string): void }): ReactNode {
    const { t } = useTranslation("evidence");
    const treatmentsQuery = useTreatments({ cityCode: useCity().code });
    return (
        <PagedList
            query={treatmentsQuery}
            layout="grouped"
            skeleton={<ListRowsSkeleton leading="thumbnail" rowCount={8} />}
            renderItem={(treatment) => <TreatmentOption treatment={treatment} onPress={() => onSelect(treatment.id)} />}
            empty={<EmptyState title={t("recovery.emptyTitle")} text={t("recovery.emptyText")} />}
        />
    );
}

export function RecoveryByDayScreen({ route, navigation }: ScreenProps<"RecoveryByDay">): ReactNode {
    const { t } = useTranslation("evidence");
    const { treatmentId, dayNumber } = route.params ?? {};
    return (
        <Screen title={t("recovery.title")} subtitle={treatmentId ? undefined : t("recovery.chooseTreatment")}>
            {treatmentId ? (
                <RecoveryEntries
                    key={`${treatmentId}:${dayNumber}`}
                    treatmentId={treatmentId}
                    initialDayNumber={dayNumber}
                    onChangeTreatment={() => navigation.setParams({ treatmentId: undefined })}
                />
            ) : (
                <TreatmentChooser onSelect={(selectedId) => navigation.setParams({ treatmentId: selectedId })} />
            )}
        </Screen>
    );
}
