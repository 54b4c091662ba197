import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { DetailSkeleton } from "@/components/feedback/Skeleton";
import { Screen } from "@/components/layout/Screen";
import { isClientError } from "@/utils/apiError";

/** For a screen whose header and footer depend on its record: shows a plain frame with the query's state until then. */
export function DetailBoundary<Data>({
    query,
    children,
}: {
    query: UseQueryResult<Data>;
    children(data: Data): ReactNode;
}): ReactNode {
    if (query.data !== undefined && !isClientError(query.error)) return children(query.data);
    return (
        <Screen>
            <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
                {() => null}
            </QueryBoundary>
        </Screen>
    );
}
