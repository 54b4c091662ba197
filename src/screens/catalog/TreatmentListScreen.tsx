import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TreatmentRow } from "@/components/cards/TreatmentRow";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useCity } from "@/hooks/useCity";
import { useTreatments } from "@/hooks/useTreatments";
import type { ScreenProps } from "@/navigation/types";
import { CategoryTabs } from "./components/CategoryTabs";
import { CityButton } from "./components/CityButton";

export function TreatmentListScreen({ route, navigation }: ScreenProps<"TreatmentList">): ReactNode {
    const { t } = useTranslation("catalog");
    const category = route.params?.category;
    const treatmentsQuery = useTreatments({ cityCode: useCity().code, category });

    return (
        <Screen background="plain" title={t("treatment.listTitle")} headerRight={<CityButton />}>
            <CategoryTabs category={category} onChange={(value) => navigation.setParams({ category: value })} />
            <PagedList
                key={category}
                query={treatmentsQuery}
                layout="separated"
                renderItem={(treatment) => <TreatmentRow treatment={treatment} />}
                empty={
                    <EmptyState
                        artworkName="skincare"
                        title={t("treatment.emptyTitle")}
                        text={t("treatment.emptyText")}
                    />
                }
            />
        </Screen>
    );
}
