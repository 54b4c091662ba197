import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RiskBanner } from "@/components/feedback/RiskBanner";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AppText } from "@/components/text/AppText";
import { artwork } from "@/theme/artwork";
import { TopicList } from "./components/TopicList";

export function AboutScreen(): ReactNode {
    const { t } = useTranslation("profile");
    const commitments = t("about.commitments", { returnObjects: true });
    return (
        <Screen title={t("about.title")}>
            <ScrollContent>
                <View className="items-center gap-1 py-3">
                    <DecorativeImage source={artwork.appIcon} style={{ width: 76, height: 76, marginBottom: 8 }} />
                    <AppText variant="title2">{t("about.name")}</AppText>
                    <AppText variant="footnote" color="labelSecondary">
                        {t("about.version", { version: Constants.expoConfig?.version })}
                    </AppText>
                </View>
                <TopicList
                    topics={[
                        { icon: "ribbon", color: "tintFill", ...commitments.licences },
                        { icon: "pricetag", color: "teal", ...commitments.prices },
                        { icon: "book", color: "coral", ...commitments.diaries },
                        { icon: "shield-checkmark", color: "green", ...commitments.refunds },
                    ]}
                />
                <RiskBanner />
                <AppText variant="caption1" color="labelSecondary" className="px-3.5 text-center">
                    {t("about.credits")}
                </AppText>
            </ScrollContent>
        </Screen>
    );
}
