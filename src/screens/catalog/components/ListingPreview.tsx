import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { InsuredBadge } from "@/components/cards/InsuredBadge";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { ListGroup } from "@/components/layout/ListGroup";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useListings } from "@/hooks/useListings";
import type { Listing } from "@/types/catalog";
import { formatYuan } from "@/utils/money";
import { SectionBoundary } from "./SectionBoundary";

const PREVIEW_COUNT = 4;
const SEPARATOR_INSET = 72;

function ListingPreviewRow({ listing }: { listing: Listing }): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    return (
        <Touchable
            feedback="fade"
            onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id })}
            className="flex-row items-center gap-2.5 px-3.5 py-2.5"
        >
            <RemotePhoto
                photoKey={listing.treatment.photoKey}
                displayWidth={64}
                className="h-12 w-12 rounded-thumbnail"
            />
            <View className="flex-1 gap-1">
                <AppText variant="subhead" weight={600} numberOfLines={2}>
                    {listing.title}
                </AppText>
                <View className="flex-row flex-wrap items-center gap-x-1.5">
                    {listing.insured && <InsuredBadge />}
                    <AppText variant="caption1" color="labelSecondary">
                        {t("treatment.minutes", { count: listing.durationMinutes })}
                    </AppText>
                </View>
            </View>
            <AppText variant="subhead" weight={600}>
                {formatYuan(listing.priceCny)}
            </AppText>
        </Touchable>
    );
}

/** The first listings of a clinic or a doctor, with a link to all of them. Renders nothing without any. */
export function ListingPreview({
    filter,
    totalCount,
}: {
    filter: { clinicId: string } | { doctorId: string };
    totalCount?: number;
}): ReactNode {
    const { t } = useTranslation(["catalog", "common"]);
    const navigation = useNavigation();
    const listingsQuery = useListings({ ...filter, limit: PREVIEW_COUNT });
    if (listingsQuery.data?.length === 0) return null;

    const label = totalCount ? t("seeAllCount", { count: totalCount }) : t("common:actions.seeAll");
    return (
        <>
            <SectionHeader
                title={t("clinic.treatments")}
                action={{ label, onPress: () => navigation.navigate("OfferList", filter) }}
            />
            <SectionBoundary query={listingsQuery} skeleton={<ListRowsSkeleton leading="thumbnail" />}>
                {(listings) => (
                    <ListGroup separatorInset={SEPARATOR_INSET}>
                        {listings.map((listing) => (
                            <ListingPreviewRow key={listing.id} listing={listing} />
                        ))}
                    </ListGroup>
                )}
            </SectionBoundary>
        </>
    );
}
