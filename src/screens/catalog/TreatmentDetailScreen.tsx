import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { InsuredBadge } from "@/components/cards/InsuredBadge";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { Notice } from "@/components/feedback/Notice";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useCity } from "@/hooks/useCity";
import { useListings } from "@/hooks/useListings";
import { useTreatment } from "@/hooks/useTreatments";
import type { ScreenProps } from "@/navigation/types";
import type { Listing } from "@/types/catalog";
import { formatYuanRange } from "@/utils/money";
import { AboutSection } from "./components/AboutSection";
import { DetailBoundary } from "./components/DetailBoundary";
import { DetailTitle } from "./components/DetailTitle";
import { DiaryStrip } from "./components/DiaryStrip";
import { FavouriteButton } from "./components/FavouriteButton";
import { HeroLayout } from "./components/HeroLayout";
import { HeroSkeleton } from "./components/HeroSkeleton";
import { NoOffersState } from "./components/NoOffersState";
import { OfferOptions } from "./components/OfferOptions";
import { PaidPricesCard } from "./components/PaidPricesCard";
import { PurchaseBar } from "./components/PurchaseBar";
import { SectionBoundary } from "./components/SectionBoundary";
import { ShareButton } from "./components/ShareButton";
import { TreatmentFigures } from "./components/TreatmentFigures";

const OFFER_PREVIEW_COUNT = 5;

/** The preview holds the cheapest offers. The best rated leads and is preselected, since price alone should not decide. */
function sortByRating(offers: Listing[]): Listing[] {
    return [...offers].sort((left, right) => (right.clinic.rating ?? 0) - (left.clinic.rating ?? 0));
}

export function TreatmentDetailScreen({ route, navigation }: ScreenProps<"TreatmentDetail">): ReactNode {
    const { treatmentId } = route.params;
    const { t } = useTranslation(["catalog", "common"]);
    const city = useCity();
    const treatmentQuery = useTreatment(treatmentId, city.code);
    const offersQuery = useListings({ treatmentId, cityCode: city.code, limit: OFFER_PREVIEW_COUNT });
    const [selectedId, setSelectedId] = useState<string>();
    const offers = sortByRating(offersQuery.data ?? []);
    const selectedOffer = offers.find(({ id }) => id === selectedId) ?? offers.at(0);
    const seeAllOffers = {
        label: t("common:actions.seeAll"),
        onPress: () => navigation.navigate("OfferList", { treatmentId }),
    };

    return (
        <DetailBoundary query={treatmentQuery} title={t("treatment.title")} loadingScreen={<HeroSkeleton />}>
            {({ priceRange, ...treatment }) => (
                <HeroLayout
                    title={treatment.name}
                    photoKeys={treatment.photoKey ? [treatment.photoKey] : []}
                    headerRight={
                        <>
                            <ShareButton title={treatment.name} path={`treatments/${treatmentId}`} />
                            <FavouriteButton type="treatment" id={treatmentId} />
                        </>
                    }
                    footer={selectedOffer && <PurchaseBar listing={selectedOffer} namesOffer />}
                >
                    <DetailTitle title={treatment.name} badge={treatment.insured && <InsuredBadge />}>
                        <AppText variant="footnote" color="labelSecondary">
                            {treatment.summary}
                        </AppText>
                        {priceRange && (
                            <View accessible className="mt-0.5 flex-row flex-wrap items-baseline gap-x-2">
                                <AppText variant="title3">{formatYuanRange(priceRange.min, priceRange.max)}</AppText>
                                <AppText variant="footnote" color="labelSecondary">
                                    {t("treatment.listedPrices", { city: city.name })}
                                </AppText>
                            </View>
                        )}
                    </DetailTitle>
                    <PaidPricesCard treatmentId={treatmentId} />
                    <TreatmentFigures treatment={treatment} durationMinutes={selectedOffer?.durationMinutes} />
                    <Notice tone="warning" lead={t("treatment.risks")} text={treatment.risks} />

                    <SectionHeader title={t("offers.title")} action={offers.length > 0 ? seeAllOffers : undefined} />
                    <SectionBoundary query={offersQuery} skeleton={<ListRowsSkeleton leading="thumbnail" />}>
                        {() =>
                            offers.length === 0 ? (
                                <NoOffersState />
                            ) : (
                                <OfferOptions offers={offers} selectedId={selectedOffer?.id} onSelect={setSelectedId} />
                            )
                        }
                    </SectionBoundary>

                    <AboutSection text={treatment.description} footnote={t("treatment.disclaimer")} />
                    <ListGroup>
                        <ListRow
                            icon="calendar"
                            iconColor="teal"
                            label={t("treatment.recoveryByDay")}
                            detail={t("treatment.recoveryByDayText")}
                            onPress={() => navigation.navigate("RecoveryByDay", { treatmentId })}
                        />
                    </ListGroup>
                    <DiaryStrip title={t("diariesTitle")} filter={{ treatmentId }} />
                </HeroLayout>
            )}
        </DetailBoundary>
    );
}
