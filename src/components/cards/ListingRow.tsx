import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useDistance } from "@/hooks/usePosition";
import type { Listing } from "@/types/catalog";
import { formatYuan } from "@/utils/money";
import { joinDetails } from "@/utils/text";
import { InsuredBadge } from "./InsuredBadge";
import { LowPriceMatchNote } from "./LowPriceMatchNote";
import { RatingLine } from "./RatingLine";

export type PhotoSubject = "treatment" | "clinic";

interface ListingRowProps {
    listing: Listing;
    /** A separate 44-point control at the end of the price line. */
    trailing?: ReactNode;
    /** In a list of one treatment's offers, the clinic's photo tells the rows apart. */
    photoSubject?: PhotoSubject;
}

export function ListingRow({ listing, trailing, photoSubject = "treatment" }: ListingRowProps): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const { clinic } = listing;
    const distance = useDistance(clinic);
    const diaryCount = clinic.diaryCount > 0 && t("diaryCount", { count: clinic.diaryCount });
    return (
        <View>
            <Touchable
                feedback="fade"
                onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id })}
                className="flex-row gap-3 py-3"
            >
                <RemotePhoto
                    photoKey={listing[photoSubject].photoKey}
                    displayWidth={134}
                    className="aspect-square w-[28%] max-w-[100px] self-start rounded-image"
                />
                <View className="flex-1 gap-0.5">
                    <AppText variant="callout" weight={600} numberOfLines={2}>
                        {listing.title}
                    </AppText>
                    <AppText variant="footnote" color="labelSecondary" numberOfLines={1}>
                        {clinic.name}
                    </AppText>
                    <RatingLine clinic={clinic} details={joinDetails(diaryCount, distance ?? clinic.district)} />
                    <LowPriceMatchNote rate={clinic.priceMatchRate} />
                    <View className="mt-auto min-h-8 flex-row flex-wrap content-center items-center gap-x-2 pr-10">
                        <AppText variant="headline">{formatYuan(listing.priceCny)}</AppText>
                        {listing.insured && <InsuredBadge />}
                    </View>
                </View>
            </Touchable>
            {trailing ? <View className="absolute -right-1.5 bottom-1.5">{trailing}</View> : null}
        </View>
    );
}
