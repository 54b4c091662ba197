import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CaseCard } from "@/components/cards/CaseCard";
import { DiaryCard } from "@/components/cards/DiaryCard";
import { DiaryStripSkeleton } from "@/components/cards/DiarySkeletons";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useDiaries } from "@/hooks/useDiaries";
import type { DiaryParams } from "@/navigation/params/diaries";
import { SectionBoundary } from "./SectionBoundary";

const STRIP_LENGTH = 8;

interface DiaryStripProps {
    title: string;
    filter: DiaryParams["DiaryList"];
}

/** A titled, scrolling row of the diaries or cases that match `filter`. It renders nothing when none does. */
export function DiaryStrip({ title, filter }: DiaryStripProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useDiaries({ ...filter, limit: STRIP_LENGTH });
    if (query.data?.length === 0) return null;

    return (
        <View className="gap-2.5">
            <SectionHeader
                title={title}
                action={{ label: t("actions.seeAll"), onPress: () => navigation.navigate("DiaryList", filter) }}
            />
            <SectionBoundary query={query} skeleton={<DiaryStripSkeleton />}>
                {(diaries) => (
                    <HorizontalScroller>
                        {diaries.map((diary) =>
                            filter.isCase ? (
                                <View key={diary.id} className="w-[274px]">
                                    <CaseCard diary={diary} />
                                </View>
                            ) : (
                                <View key={diary.id} className="w-[168px]">
                                    <DiaryCard diary={diary} aspectRatio={1} />
                                </View>
                            ),
                        )}
                    </HorizontalScroller>
                )}
            </SectionBoundary>
        </View>
    );
}
