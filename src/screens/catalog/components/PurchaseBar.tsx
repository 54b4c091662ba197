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

export function PurchaseBar({ listing }: { listing: Listing }): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const requireAccount = useRequireAccount();
    return (
        <ActionBar>
            <View accessible className="flex-1">
                <AppText variant="title3" numberOfLines={1} adjustsFontSizeToFit>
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
        </ActionBar>
    );
}
