import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useOwnListings } from "@/hooks/useOwnListings";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { OwnListingCard } from "./components/OwnListingCard";

const FILTERS = ["all", "active", "inactive"] as const;

type ListingFilter = (typeof FILTERS)[number];

export function ClinicListingsScreen(): ReactNode {
    const { t } = useTranslation(["clinic", "common"]);
    const navigation = useNavigation();
    const [filter, setFilter] = useState<ListingFilter>("all");
    const listings = useOwnListings(filter === "all" ? undefined : filter === "active");
    useRefetchOnFocus(listings.refetch);
    const createAction = { label: t("listings.create"), onPress: () => navigation.navigate("NewListing") };

    return (
        <Screen
            title={t("common:tabs.ClinicListings")}
            headerRight={<IconButton icon="add" variant="filled" {...createAction} />}
        >
            <View className="px-4 pb-2.5">
                <SegmentedControl<ListingFilter>
                    options={FILTERS.map((value) => ({ value, label: t(`listings.filters.${value}`) }))}
                    value={filter}
                    onChange={setFilter}
                />
            </View>
            <PagedList
                key={filter}
                query={listings}
                renderItem={(listing) => (
                    <OwnListingCard
                        listing={listing}
                        onPress={() => navigation.navigate("ListingEditor", { listingId: listing.id })}
                    />
                )}
                empty={
                    <EmptyState
                        artworkName="clinic"
                        title={t(`listings.empty.${filter}.title`)}
                        text={t(`listings.empty.${filter}.text`)}
                        action={filter === "all" ? { ...createAction, label: t("listings.createFirst") } : undefined}
                    />
                }
            />
        </Screen>
    );
}
