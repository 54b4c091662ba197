import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { DoctorRow } from "@/components/cards/DoctorRow";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { Card } from "@/components/layout/Card";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useCity } from "@/hooks/useCity";
import { useDoctors } from "@/hooks/useDoctors";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import type { ScreenProps } from "@/navigation/types";
import { categoryArtwork } from "@/theme/homeArtwork";
import type { DoctorSummary } from "@/types/catalog";
import { CityButton } from "./components/CityButton";
import { DiaryStrip } from "./components/DiaryStrip";

function ChannelIntroduction(): ReactNode {
    const { t } = useTranslation("catalog", { keyPrefix: "eyeSpecialists" });
    return (
        <View className="gap-2.5 pb-2.5">
            <Card className="flex-row items-center gap-3.5">
                <DecorativeImage source={categoryArtwork.eye} style={{ width: 64, height: 64, borderRadius: 32 }} />
                <View className="flex-1 gap-0.5">
                    <AppText variant="headline">{t("lead")}</AppText>
                    <AppText variant="footnote" color="labelSecondary">
                        {t("text")}
                    </AppText>
                </View>
            </Card>
            <DiaryStrip title={t("diaries")} filter={{ category: "eye" }} />
            <View className="-my-2 flex-row items-end justify-between gap-3">
                <SectionHeader title={t("doctors")} className="min-h-11 shrink" />
                <CityButton />
            </View>
        </View>
    );
}

function ConsultButton({ doctor }: { doctor: DoctorSummary }): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const requireAccount = useRequireAccount();
    const isNarrow = useIsNarrowScreen();
    const label = t("doctor.consult", { name: doctor.name });
    const openChat = (): void => requireAccount(() => navigation.navigate("Chat", { doctorId: doctor.id }));
    if (isNarrow) return <IconButton icon="chatbubble" variant="tinted" size={34} label={label} onPress={openChat} />;
    return <Button variant="tinted" size="small" label={t("consult")} accessibilityLabel={label} onPress={openChat} />;
}

export function EyeSpecialistsScreen({ navigation }: ScreenProps<"EyeSpecialists">): ReactNode {
    const { t } = useTranslation("catalog");
    const city = useCity();
    const doctorsQuery = useDoctors({ specialty: "eye", cityCode: city.code });

    return (
        <Screen title={t("eyeSpecialists.title")}>
            <PagedList
                query={doctorsQuery}
                layout="grouped"
                skeleton={<ListRowsSkeleton leading="largeAvatar" />}
                header={<ChannelIntroduction />}
                renderItem={(doctor) => (
                    <View className="px-3.5">
                        <DoctorRow doctor={doctor} trailing={<ConsultButton doctor={doctor} />} />
                    </View>
                )}
                empty={
                    <EmptyState
                        artworkName="consultation"
                        title={t("eyeSpecialists.emptyTitle", { city: city.name })}
                        text={t("eyeSpecialists.emptyText")}
                        action={{ label: t("changeCity"), onPress: () => navigation.navigate("CityPicker") }}
                    />
                }
            />
        </Screen>
    );
}
