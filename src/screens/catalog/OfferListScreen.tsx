import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListingRow } from "@/components/cards/ListingRow";
import { CompareBar } from "@/components/compare/CompareBar";
import { CompareToggle } from "@/components/compare/CompareToggle";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useCity } from "@/hooks/useCity";
import { useCompareBarInset } from "@/hooks/useCompare";
import { useListings } from "@/hooks/useListings";
import type { ScreenProps } from "@/navigation/types";
import type { Listing } from "@/types/catalog";
import type { Category } from "@/types/category";
import { CategoryTabs } from "./components/CategoryTabs";
import { CityButton } from "./components/CityButton";
import { NoOffersState } from "./components/NoOffersState";

/** Every offer of a treatment in the current city, or every offer of one clinic or doctor. */
export function OfferListScreen({ route }: ScreenProps<"OfferList">): ReactNode {
    const { treatmentId, clinicId, doctorId } = route.params ?? {};
    const { t } = useTranslation("catalog");
    const city = useCity();
    const compareBarInset = useCompareBarInset();
    const [category, setCategory] = useState<Category>();
    const isCityList = !clinicId && !doctorId;
    const listingsQuery = useListings({
        treatmentId,
        clinicId,
        doctorId,
        category,
        cityCode: isCityList ? city.code : undefined,
    });
    const photoSubject = treatmentId ? "clinic" : "treatment";
    const renderListing = useCallback(
        (listing: Listing) => (
            <ListingRow listing={listing} photoSubject={photoSubject} trailing={<CompareToggle listing={listing} />} />
        ),
        [photoSubject],
    );

    return (
        <Screen
            background="plain"
            title={t("offers.listTitle")}
            subtitle={t("offers.order")}
            headerRight={isCityList && <CityButton />}
        >
            {!treatmentId && <CategoryTabs category={category} onChange={setCategory} />}
            <PagedList
                key={category}
                query={listingsQuery}
                layout="separated"
                extraBottomInset={compareBarInset}
                renderItem={renderListing}
                empty={
                    isCityList ? (
                        <NoOffersState />
                    ) : (
                        <EmptyState
                            icon="pricetags-outline"
                            title={t("offers.noneTitle")}
                            text={t(category ? "treatment.emptyText" : "offers.noneText")}
                        />
                    )
                }
            />
            <CompareBar />
        </Screen>
    );
}
