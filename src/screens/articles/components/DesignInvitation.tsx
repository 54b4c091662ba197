import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button/Button";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { AppText } from "@/components/text/AppText";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { artwork } from "@/theme/artwork";

export function DesignInvitation(): ReactNode {
    const { t } = useTranslation(["articles", "consultations"]);
    const navigation = useNavigation();
    const requireAccount = useRequireAccount();
    return (
        <View className="overflow-hidden rounded-card bg-tintSoft p-4">
            <DecorativeImage
                source={artwork.profile}
                contentFit="contain"
                contentPosition="bottom right"
                style={styles.artwork}
            />
            <View className="w-[64%] gap-1">
                <AppText variant="title2" role="heading">
                    {t("channel.heroTitle")}
                </AppText>
                <AppText variant="footnote" color="labelSecondary">
                    {t("channel.heroText")}
                </AppText>
                <Button
                    size="medium"
                    label={t("consultations:request.start")}
                    onPress={() => requireAccount(() => navigation.navigate("DesignRequestForm"))}
                    className="mt-2.5 self-start"
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({ artwork: { position: "absolute", top: 6, right: 0, bottom: 0, width: "42%" } });
