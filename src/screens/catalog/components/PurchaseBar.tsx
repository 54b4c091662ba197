import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { CompareButton } from "@/components/compare/CompareButton";
import { ActionBar } from "@/components/layout/ActionBar";
import { AppText } from "@/components/text/AppText";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import type { Listing } from "@/types/catalog";
import { formatYuan } from "@/utils/money";
import { joinDetails } from "@/utils/text";

interface PurchaseBarProps {
    listing: Listing;
    /** For a screen with several offers, where the selected one may be scrolled out of view. */
    namesOffer?: boolean;
}

export function PurchaseBar({ listing, namesOffer }: PurchaseBarProps): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const requireAccount = useRequireAccount();
    return (
        <ActionBar>
            <View className="flex-1 gap-1.5">
                {namesOffer && (
                    <AppText
                        variant="caption1"
                        weight={500}
                        color="labelSecondary"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                    >
                        {joinDetails(listing.clinic.name, listing.title)}
                    </AppText>
                )}
                <View className="flex-row flex-wrap items-center justify-end gap-2.5">
                    <View accessible className="min-w-16 flex-1">
                        <AppText variant="title3" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
                            {formatYuan(listing.priceCny)}
                        </AppText>
                        <AppText variant="caption1" color="labelSecondary" maxFontSizeMultiplier={1.3}>
                            {listing.depositCny > 0
                                ? t("price.deposit", { amount: formatYuan(listing.depositCny) })
                                : t("price.fullPayment")}
                        </AppText>
                    </View>
                    <CompareButton listing={listing} className="min-w-[25%]" />
                    <Button
                        label={t("buy")}
                        className="min-w-[25%]"
                        onPress={() => requireAccount(() => navigation.navigate("Checkout", { listingId: listing.id }))}
                    />
                </View>
            </View>
        </ActionBar>
    );
}
