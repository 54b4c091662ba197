import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { Icon } from "@/components/icon/Icon";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import type { OwnListing } from "@/types/providers";
import { formatYuan } from "@/utils/money";
import { selectText } from "@/utils/bilingualText";
import { joinDetails } from "@/utils/text";

export function OwnListingCard({ listing, onPress }: { listing: OwnListing; onPress(): void }): ReactNode {
    const { t } = useTranslation("clinic");
    const payment =
        listing.depositCny > 0
            ? t("listings.deposit", { amount: formatYuan(listing.depositCny) })
            : t("listings.fullPaymentOnly");
    return (
        <Touchable onPress={onPress} className="flex-row items-center gap-3 rounded-card bg-surface p-3.5">
            <RemotePhoto photoKey={listing.photoKey} displayWidth={64} className="h-16 w-16 rounded-image" />
            <View className="flex-1 gap-0.5">
                <AppText variant="subhead" weight={600} numberOfLines={2}>
                    {selectText(listing.title, listing.titleEn)}
                </AppText>
                <AppText variant="caption1" color="labelSecondary">
                    {joinDetails(payment, t("minutes", { count: listing.durationMinutes }))}
                </AppText>
                <View className="mt-0.5 flex-row flex-wrap items-center gap-1.5">
                    <AppText variant="headline" color={listing.active ? "label" : "labelSecondary"}>
                        {formatYuan(listing.priceCny)}
                    </AppText>
                    {listing.insured && <Badge tone="success" icon="shield-checkmark" label={t("listings.insured")} />}
                    {!listing.active && <Badge tone="warning" icon="pause" label={t("listings.filters.inactive")} />}
                </View>
            </View>
            <Icon name="chevron-forward" size={17} color="gray" />
        </Touchable>
    );
}
