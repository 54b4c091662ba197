import { useCallback, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { DiaryMasonrySkeleton } from "@/components/cards/DiarySkeletons";
import { PagedList } from "@/components/layout/PagedList";
import { useCompareBarInset } from "@/hooks/useCompare";
import { useSearchResults, type SearchRequest } from "@/hooks/useSearch";
import { GUTTER } from "@/theme/tokens";
import type { Schemas } from "@/types/api";
import { selectPhotoSubject } from "../photoSubject";
import { ResultItem } from "./ResultItem";

const COLUMN_PADDING = 5;

function renderCard(result: Schemas["SearchResult"]): ReactElement {
    return (
        <View style={{ paddingHorizontal: COLUMN_PADDING }}>
            <ResultItem result={result} />
        </View>
    );
}

/** The endless list of one result type: diaries in two columns, the others as rows. */
export function TypedResults({ request, empty }: { request: SearchRequest; empty: ReactElement }): ReactNode {
    const listProps = { query: useSearchResults(request), empty, extraBottomInset: useCompareBarInset() };
    const photoSubject = selectPhotoSubject(listProps.query.data ?? []);
    const renderRow = useCallback(
        (result: Schemas["SearchResult"]) => <ResultItem result={result} photoSubject={photoSubject} />,
        [photoSubject],
    );
    if (request.type !== "diary") return <PagedList {...listProps} layout="separated" renderItem={renderRow} />;
    return (
        <PagedList
            {...listProps}
            masonry
            numColumns={2}
            paddingHorizontal={GUTTER - COLUMN_PADDING}
            skeleton={<DiaryMasonrySkeleton />}
            renderItem={renderCard}
        />
    );
}
