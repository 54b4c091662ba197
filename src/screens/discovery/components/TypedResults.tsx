import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { PagedList } from "@/components/layout/PagedList";
import { useCompareBarInset } from "@/hooks/useCompare";
import { useSearchResults, type SearchRequest } from "@/hooks/useSearch";
import { GUTTER } from "@/theme/tokens";
import { ResultItem, selectPhotoSubject } from "./ResultItem";

const COLUMN_PADDING = 5;

/** The endless list of one result type: diaries in two columns, the others as rows. */
export function TypedResults({ request, empty }: { request: SearchRequest; empty: ReactElement }): ReactNode {
    const listProps = { query: useSearchResults(request), empty, extraBottomInset: useCompareBarInset() };
    if (request.type !== "diary") {
        const photoSubject = selectPhotoSubject(listProps.query.data ?? []);
        return (
            <PagedList
                {...listProps}
                layout="separated"
                renderItem={(result) => <ResultItem result={result} photoSubject={photoSubject} />}
            />
        );
    }
    return (
        <PagedList
            {...listProps}
            masonry
            numColumns={2}
            paddingHorizontal={GUTTER - COLUMN_PADDING}
            renderItem={(result) => (
                <View style={{ paddingHorizontal: COLUMN_PADDING }}>
                    <ResultItem result={result} />
                </View>
            )}
        />
    );
}
