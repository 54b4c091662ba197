import { Fragment, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DiaryCard } from "@/components/cards/DiaryCard";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { RowsSkeleton } from "@/components/feedback/Skeleton";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { Separator } from "@/components/layout/Separator";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useSearchResults, type SearchRequest } from "@/hooks/useSearch";
import type { Schemas } from "@/types/api";
import { selectPhotoSubject } from "../photoSubject";
import { DoctorCard } from "./DoctorCard";
import { ResultItem } from "./ResultItem";
import { ResultScrollView } from "./ResultScrollView";

type SearchResult = Schemas["SearchResult"];
type ResultType = SearchResult["type"];

const ORDER_FOR_TREATMENT_QUERY: ResultType[] = ["treatment", "listing", "doctor", "diary", "clinic"];
/** Without a matching treatment, the query most likely names a provider. */
const ORDER_FOR_OTHER_QUERY: ResultType[] = ["clinic", "doctor", "listing", "diary"];

function Preview({ type, results }: { type: ResultType; results: SearchResult[] }): ReactNode {
    if (type === "doctor" || type === "diary") {
        return (
            <HorizontalScroller className="gap-2.5 pt-2.5">
                {results.map((result) => (
                    <Fragment key={result.id}>
                        {result.type === "doctor" && <DoctorCard doctor={result} />}
                        {result.type === "diary" && (
                            <View className="w-44">
                                <DiaryCard diary={result} background="plain" aspectRatio={1.15} />
                            </View>
                        )}
                    </Fragment>
                ))}
            </HorizontalScroller>
        );
    }
    return results.slice(0, type === "treatment" ? 2 : 3).map((result, index) => (
        <Fragment key={result.id}>
            {index > 0 && <Separator />}
            <ResultItem result={result} photoSubject={selectPhotoSubject(results)} />
        </Fragment>
    ));
}

interface GroupedResultsProps {
    request: SearchRequest;
    empty: ReactElement;
    onSelectType(type: ResultType): void;
}

/** The first few results of each type. */
export function GroupedResults({ request, empty, onSelectType }: GroupedResultsProps): ReactNode {
    const { t } = useTranslation(["discovery", "common"]);
    const query = useSearchResults(request);

    function renderGroups(allResults: SearchResult[]): ReactNode {
        if (allResults.length === 0) return empty;
        const hasTreatment = allResults.some(({ type }) => type === "treatment");
        return (hasTreatment ? ORDER_FOR_TREATMENT_QUERY : ORDER_FOR_OTHER_QUERY).map((type) => {
            const results = allResults.filter((result) => result.type === type);
            if (results.length === 0) return null;
            return (
                <View key={type}>
                    <SectionHeader
                        title={t(`search.types.${type}`)}
                        action={{ label: t("common:actions.seeAll"), onPress: () => onSelectType(type) }}
                    />
                    <Preview type={type} results={results} />
                </View>
            );
        });
    }

    return (
        <ResultScrollView key={JSON.stringify(request)}>
            <QueryBoundary query={query} skeleton={<RowsSkeleton isPlain />}>
                {renderGroups}
            </QueryBoundary>
        </ResultScrollView>
    );
}
