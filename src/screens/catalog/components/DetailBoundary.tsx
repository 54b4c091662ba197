import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { QueryFallback } from "@/components/feedback/QueryBoundary";
import { DetailSkeleton } from "@/components/feedback/Skeleton";
import { Screen } from "@/components/layout/Screen";
import { getAvailableData } from "@/utils/apiError";

interface DetailBoundaryProps<Data> {
    query: UseQueryResult<Data>;
    /** Replaces the plain frame while the record loads. */
    loadingScreen?: ReactNode;
    children(data: Data): ReactNode;
}

/** For a screen whose header and footer depend on its record: shows a plain frame with the query's state until then. */
export function DetailBoundary<Data>({ query, loadingScreen, children }: DetailBoundaryProps<Data>): ReactNode {
    const data = getAvailableData(query);
    if (data !== undefined) return children(data);
    if (loadingScreen && query.isFetching) return loadingScreen;
    return (
        <Screen>
            <QueryFallback query={query} skeleton={<DetailSkeleton />} />
        </Screen>
    );
}
