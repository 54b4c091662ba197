import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Touchable } from "@/components/button/Touchable";
import { InsuredBadge } from "@/components/cards/InsuredBadge";
import { LowPriceMatchNote } from "@/components/cards/LowPriceMatchNote";
import { RatingLine } from "@/components/cards/RatingLine";
import { Badge } from "@/components/feedback/Badge";
import { SelectionMark } from "@/components/input/SelectionMark";
import { ListGroup } from "@/components/layout/ListGroup";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useDistance } from "@/hooks/usePosition";
import type { Listing } from "@/types/catalog";
import { formatYuan } from "@/utils/money";

const PHOTO_ROW_INSET = 72;

interface OfferOptionProps {
    listing: Listing;
    hasPhoto: boolean;
    isSelected: boolean;
    onSelect(): void;
}

/** One clinic's offer of a treatment, as a radio option. The selected one links to its details. */
function OfferOption({ listing, hasPhoto, isSelected, onSelect }: OfferOptionProps): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const { clinic } = listing;
    const distance = useDistance(clinic);
    return (
        <View className="px-3.5">
            <Touchable
                role="radio"
                aria-checked={isSelected}
                feedback="fade"
                onPress={onSelect}
                className="flex-row items-center gap-2.5 py-2.5"
            >
                {hasPhoto && (
                    <RemotePhoto
                        photoKey={clinic.photoKey}
                        displayWidth={64}
                        placeholderIcon="business-outline"
                        className="h-12 w-12 rounded-thumbnail"
                    />
                )}
                <View className="flex-1 gap-px">
                    <AppText variant="subhead" weight={600} numberOfLines={2}>
                        {clinic.name}
                    </AppText>
                    <AppText variant="footnote" color="labelSecondary" numberOfLines={2}>
                        {listing.title}
                    </AppText>
                    <RatingLine clinic={clinic} details={distance ?? clinic.district} />
                    <LowPriceMatchNote rate={clinic.priceMatchRate} />
                </View>
                <AppText variant="subhead" weight={600}>
                    {formatYuan(listing.priceCny)}
                </AppText>
                <SelectionMark isSelected={isSelected} />
            </Touchable>
            {isSelected && (
                <View
                    className={clsx(
                        "-mt-1 flex-row flex-wrap items-center justify-between gap-2 pb-2.5",
                        hasPhoto && "pl-[58px]",
                    )}
                >
                    {listing.insured ? <InsuredBadge /> : <Badge tone="neutral" label={t("protection.noInsurance")} />}
                    <Button
                        variant="tinted"
                        size="small"
                        label={t("offers.details")}
                        onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id })}
                    />
                </View>
            )}
        </View>
    );
}

interface OfferOptionsProps {
    offers: Listing[];
    selectedId: string | undefined;
    onSelect(listingId: string): void;
}

export function OfferOptions({ offers, selectedId, onSelect }: OfferOptionsProps): ReactNode {
    const hasPhotos = !useIsNarrowScreen();
    return (
        <ListGroup separatorInset={hasPhotos ? PHOTO_ROW_INSET : undefined}>
            {offers.map((listing) => (
                <OfferOption
                    key={listing.id}
                    listing={listing}
                    hasPhoto={hasPhotos}
                    isSelected={listing.id === selectedId}
                    onSelect={() => onSelect(listing.id)}
                />
            ))}
        </ListGroup>
    );
}
