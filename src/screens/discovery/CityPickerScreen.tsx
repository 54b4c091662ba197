import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { SearchField } from "@/components/input/SearchField";
import { Card } from "@/components/layout/Card";
import { ListGroup } from "@/components/layout/ListGroup";
import { RadioRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { GroupLabel } from "@/components/text/GroupLabel";
import { selectCity, useCities, useCity, useCityName } from "@/hooks/useCity";
import type { ScreenProps } from "@/navigation/types";
import type { Schemas } from "@/types/api";
import { toast } from "@/utils/toast";
import { LocationCard } from "./components/LocationCard";

type City = Schemas["City"];

/** Ignores case, width, spaces, apostrophes and a trailing 市, so that "Xi’an", "xi an" and "西安市" all match. */
function normalizeName(name: string): string {
    return name
        .normalize("NFKC")
        .toLowerCase()
        .replace(/[\s'’]|市$/g, "");
}

function filterCities(cities: City[], searchText: string): City[] {
    const query = normalizeName(searchText);
    return cities.filter(({ nameZh, nameEn, pinyin }) =>
        [nameZh, nameEn, pinyin].some((name) => normalizeName(name).includes(query)),
    );
}

function CityListSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            <SkeletonBlock className="h-[150px] rounded-card" />
            <SkeletonBlock className="ml-3.5 mt-2.5 h-2.5 w-28 rounded-full" />
            <Card className="gap-[34px] py-[17px]">
                {[0, 1, 2, 3, 4, 5].map((index) => (
                    <SkeletonBlock key={index} className="h-3.5 w-1/3 rounded-full" />
                ))}
            </Card>
        </Skeleton>
    );
}

interface CityGroupProps {
    title: string;
    cities: City[];
    onSelect(city: City): void;
}

function CityGroup({ title, cities, onSelect }: CityGroupProps): ReactNode {
    const currentCity = useCity();
    const getCityName = useCityName();
    if (cities.length === 0) return null;
    return (
        <>
            <GroupLabel>{title}</GroupLabel>
            <View role="radiogroup" aria-label={title}>
                <ListGroup>
                    {cities.map((city) => (
                        <RadioRow
                            key={city.code}
                            label={getCityName(city)}
                            value={getCityName(city) === city.nameZh ? undefined : city.nameZh}
                            isSelected={city.code === currentCity.code}
                            onPress={() => onSelect(city)}
                        />
                    ))}
                </ListGroup>
            </View>
        </>
    );
}

export function CityPickerScreen({ navigation }: ScreenProps<"CityPicker">): ReactNode {
    const { t } = useTranslation("discovery");
    const citiesQuery = useCities();
    const getCityName = useCityName();
    const [searchText, setSearchText] = useState("");

    function chooseCity(city: City): void {
        selectCity(city);
        navigation.goBack();
    }

    function chooseLocatedCity(city: City): void {
        toast.success(t("city.located", { city: getCityName(city) }));
        chooseCity(city);
    }

    function renderCities(cities: City[]): ReactNode {
        const matches = filterCities(cities, searchText);
        return (
            <>
                {searchText === "" && <LocationCard cities={cities} onLocate={chooseLocatedCity} />}
                {matches.length === 0 && (
                    <EmptyState icon="location-outline" title={t("city.noMatchTitle")} text={t("city.noMatchText")} />
                )}
                <CityGroup
                    title={t("city.withClinics")}
                    cities={matches.filter(({ hasClinics }) => hasClinics)}
                    onSelect={chooseCity}
                />
                <CityGroup
                    title={t("city.withoutClinics")}
                    cities={matches.filter(({ hasClinics }) => !hasClinics)}
                    onSelect={chooseCity}
                />
            </>
        );
    }

    return (
        <Screen title={t("city.title")} isModal>
            <View className="px-4 pb-2.5">
                <SearchField
                    value={searchText}
                    onChangeText={setSearchText}
                    placeholder={t("city.searchPlaceholder")}
                />
            </View>
            <ScrollContent>
                <QueryBoundary query={citiesQuery} skeleton={<CityListSkeleton />}>
                    {renderCities}
                </QueryBoundary>
            </ScrollContent>
        </Screen>
    );
}
