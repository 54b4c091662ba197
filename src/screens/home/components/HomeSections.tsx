import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CaseCard } from "@/components/cards/CaseCard";
import { ClinicRow } from "@/components/cards/ClinicRow";
import { DiaryCard } from "@/components/cards/DiaryCard";
import { EmptyState } from "@/components/feedback/EmptyState";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { SectionHeader } from "@/components/text/SectionHeader";
import type { Home } from "@/types/catalog";
import { TreatmentCard } from "./TreatmentCard";

const DIARY_COLUMN_INDEXES = [0, 1];

export function HomeSections({ home, cityName }: { home: Home; cityName: string }): ReactNode {
    const { t } = useTranslation(["catalog", "common"]);
    const navigation = useNavigation();
    const label = t("common:actions.seeAll");
    const hasCuratedClinics = home.curatedClinics.length > 0;

    return (
        <>
            <SectionHeader
                title={t("home.popular")}
                action={{ label, onPress: () => navigation.navigate("TreatmentList") }}
            />
            <HorizontalScroller>
                {home.popularTreatments.map((treatment) => (
                    <TreatmentCard key={treatment.id} treatment={treatment} />
                ))}
            </HorizontalScroller>

            <View>
                <SectionHeader
                    title={t("home.curated")}
                    action={{ label, onPress: () => navigation.navigate("ClinicList", { curated: hasCuratedClinics }) }}
                />
                {home.curatedClinics.map((clinic) => (
                    <ClinicRow key={clinic.id} clinic={clinic} />
                ))}
                {!hasCuratedClinics && (
                    <EmptyState
                        artworkName="clinic"
                        title={t("home.noCuratedTitle", { city: cityName })}
                        text={t("home.noCuratedText")}
                        action={{ label: t("changeCity"), onPress: () => navigation.navigate("CityPicker") }}
                    />
                )}
            </View>

            {home.cases.length > 0 && (
                <>
                    <SectionHeader
                        title={t("home.cases")}
                        action={{ label, onPress: () => navigation.navigate("CaseZone") }}
                    />
                    <HorizontalScroller>
                        {home.cases.map((diary) => (
                            <View key={diary.id} className="w-[274px]">
                                <CaseCard diary={diary} background="plain" />
                            </View>
                        ))}
                    </HorizontalScroller>
                </>
            )}

            {home.diaries.length > 0 && (
                <>
                    <SectionHeader
                        title={t("diariesTitle")}
                        action={{ label, onPress: () => navigation.navigate("Tabs", { screen: "Diaries" }) }}
                    />
                    <View className="flex-row gap-2.5">
                        {DIARY_COLUMN_INDEXES.map((columnIndex) => (
                            <View key={columnIndex} className="flex-1 gap-2.5">
                                {home.diaries
                                    .filter((_diary, index) => index % DIARY_COLUMN_INDEXES.length === columnIndex)
                                    .map((diary) => (
                                        <DiaryCard key={diary.id} diary={diary} background="plain" />
                                    ))}
                            </View>
                        ))}
                    </View>
                </>
            )}
        </>
    );
}
