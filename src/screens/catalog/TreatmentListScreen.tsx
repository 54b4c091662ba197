import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TreatmentRow } from "@/components/cards/TreatmentRow";
import { EmptyState } from "@/components/feedback/EmptyState";
import { UnderlineTabs } from "@/components/input/UnderlineTabs";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useCity } from "@/hooks/useCity";
import { useTreatments } from "@/hooks/useTreatments";
import type { ScreenProps } from "@/navigation/types";
import { CATEGORIES, type Category } from "@/types/category";
import { CityButton } from "./components/CityButton";

export function TreatmentListScreen({ route, navigation }: ScreenProps<"TreatmentList">): ReactNode {
    const { t } = useTranslation(["catalog", "common"]);
    const category = route.params?.category;
    const treatmentsQuery = useTreatments({ cityCode: useCity().code, category });
    const tabs: { value: Category | "all"; label: string }[] = [
        { value: "all", label: t("common:all") },
        ...CATEGORIES.map((value) => ({ value, label: t(`common:categories.${value}`) })),
    ];

    return (
        <Screen background="plain" title={t("treatment.listTitle")} headerRight={<CityButton />}>
            <UnderlineTabs
                options={tabs}
                value={category ?? "all"}
                onChange={(value) => navigation.setParams({ category: value === "all" ? undefined : value })}
            />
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
