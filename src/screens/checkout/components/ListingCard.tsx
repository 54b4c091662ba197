import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/layout/Card";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import type { Listing } from "@/types/catalog";
import { formatYuan } from "@/utils/money";
import { joinDetails, preventLineBreaks } from "@/utils/text";

export function ListingCard({ listing, doctorName }: { listing: Listing; doctorName?: string }): ReactNode {
    const { t } = useTranslation("orders");
    return (
        <Card className="flex-row items-center gap-3">
            <RemotePhoto photoKey={listing.treatment.photoKey} displayWidth={64} className="h-16 w-16 rounded-image" />
            <View className="flex-1 gap-0.5">
                <AppText variant="headline">{listing.title}</AppText>
                <AppText variant="footnote" color="labelSecondary">
                    {joinDetails(
                        listing.clinic.name,
                        doctorName && preventLineBreaks(t("doctor.name", { ns: "catalog", name: doctorName })),
                    )}
                </AppText>
                <AppText variant="headline" weight={700}>
                    {formatYuan(listing.priceCny)}
                </AppText>
            </View>
        </Card>
    );
}
