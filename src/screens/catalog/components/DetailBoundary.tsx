import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { QueryFallback } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { getAvailableData } from "@/utils/apiError";

interface DetailBoundaryProps<Data> {
    query: UseQueryResult<Data>;
    /** Titles the frame of the offline and error states. */
    title: string;
    loadingScreen: ReactNode;
    children(data: Data): ReactNode;
}

/** For a screen whose header and footer depend on its record: shows a plain frame with the query's state until then. */
export function DetailBoundary<Data>({ query, title, loadingScreen, children }: DetailBoundaryProps<Data>): ReactNode {
    const data = getAvailableData(query);
    if (data !== undefined) return children(data);
    if (query.isFetching) return loadingScreen;
    return (
        <Screen title={title}>
            <QueryFallback query={query} />
        </Screen>
    );
}
