import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { artwork } from "@/theme/artwork";

export function GuestCard(): ReactNode {
    const { t } = useTranslation(["profile", "common"]);
    const requireAccount = useRequireAccount();
    return (
        <Card className="gap-3.5">
            <View className="flex-row items-center gap-3">
                <DecorativeImage source={artwork.appIcon} style={{ width: 58, height: 58 }} />
                <View className="flex-1">
                    <AppText variant="headline">{t("guestTitle")}</AppText>
                    <AppText variant="footnote" color="labelSecondary">
                        {t("common:signedOut.text")}
                    </AppText>
                </View>
            </View>
            <Button label={t("common:actions.signIn")} onPress={requireAccount} />
        </Card>
    );
}
