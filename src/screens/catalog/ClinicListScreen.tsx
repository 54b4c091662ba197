import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { ClinicRow } from "@/components/cards/ClinicRow";
import { CompareBar } from "@/components/compare/CompareBar";
import { CompareToggle } from "@/components/compare/CompareToggle";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useCity } from "@/hooks/useCity";
import { useClinics } from "@/hooks/useClinics";
import { useCompareBarInset } from "@/hooks/useCompare";
import { usePosition, useRequestPosition } from "@/hooks/usePosition";
import type { ScreenProps } from "@/navigation/types";
import type { ClinicSummary } from "@/types/catalog";
import { toast } from "@/utils/toast";
import { CityButton } from "./components/CityButton";

type SortOrder = "rating" | "distance";

function renderClinic(clinic: ClinicSummary): ReactElement {
    return <ClinicRow clinic={clinic} trailing={<CompareToggle clinic={clinic} />} />;
}

export function ClinicListScreen({ route, navigation }: ScreenProps<"ClinicList">): ReactNode {
    const { t } = useTranslation("catalog");
    const city = useCity();
    const position = usePosition();
    const requestPosition = useRequestPosition();
    const compareBarInset = useCompareBarInset();
    const [sortOrder, setSortOrder] = useState<SortOrder>("rating");
    const isCuratedOnly = route.params?.curated ?? false;
    const clinicsQuery = useClinics({
        cityCode: city.code,
        isCuratedOnly,
        position: sortOrder === "distance" ? position : undefined,
    });

    function selectSortOrder(order: SortOrder): void {
        setSortOrder(order);
        if (order === "rating" || position) return;
        requestPosition.mutate(undefined, {
            onSuccess({ status }) {
                if (status === "located") return;
                setSortOrder("rating");
                toast.info(t("clinic.noPosition"));
            },
        });
    }

    const emptyState = isCuratedOnly
        ? {
              title: t("home.noCuratedTitle", { city: city.name }),
              text: t("clinic.emptyCuratedText"),
              action: { label: t("clinic.showAll"), onPress: () => navigation.setParams({ curated: false }) },
          }
        : {
              title: t("clinic.emptyTitle", { city: city.name }),
              text: t("clinic.emptyText"),
              action: { label: t("changeCity"), onPress: () => navigation.navigate("CityPicker") },
          };

    return (
        <Screen background="plain" title={t("clinic.listTitle")} headerRight={<CityButton />}>
            <View className="flex-row items-center gap-2.5 px-4 pb-1.5 pt-1">
                <View className="flex-1">
                    <SegmentedControl
                        options={[
                            { value: "rating", label: t("clinic.sortByRating") },
                            { value: "distance", label: t("clinic.sortByDistance") },
                        ]}
                        value={sortOrder}
                        onChange={selectSortOrder}
                    />
                </View>
                <Chip
                    icon={isCuratedOnly ? "ribbon" : "ribbon-outline"}
                    label={t("clinic.curatedFilter")}
                    isSelected={isCuratedOnly}
                    onPress={() => navigation.setParams({ curated: !isCuratedOnly })}
                />
            </View>
            <PagedList
                key={`${city.code}-${sortOrder}-${isCuratedOnly}`}
                query={clinicsQuery}
                layout="separated"
                extraBottomInset={compareBarInset}
                renderItem={renderClinic}
                empty={<EmptyState artworkName="clinic" {...emptyState} />}
            />
            <CompareBar />
        </Screen>
    );
}
