import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { CategoryRow } from "@/components/cards/CategoryRow";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useCity } from "@/hooks/useCity";
import { useHome } from "@/hooks/useHome";
import { ChannelLinks } from "./components/ChannelLinks";
import { FaceAnalysisBanner } from "./components/FaceAnalysisBanner";
import { HomeHeader } from "./components/HomeHeader";
import { HomeSections } from "./components/HomeSections";
import { HomeSkeleton } from "./components/HomeSkeleton";

export function HomeScreen(): ReactNode {
    const navigation = useNavigation();
    const city = useCity();
    const homeQuery = useHome(city.code);
    return (
        <Screen background="plain" header={<HomeHeader cityName={city.name} />}>
            <ScrollContent onRefresh={homeQuery.refetch} className="gap-2 px-4">
                <FaceAnalysisBanner />
                <ChannelLinks />
                <CategoryRow onSelect={(category) => navigation.navigate("TreatmentList", { category })} />
                <QueryBoundary query={homeQuery} skeleton={<HomeSkeleton />}>
                    {(home) => <HomeSections home={home} cityName={city.name} />}
                </QueryBoundary>
            </ScrollContent>
        </Screen>
    );
}
