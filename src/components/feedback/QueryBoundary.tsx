import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ApiError, getAvailableData } from "@/utils/apiError";
import { EmptyState } from "./EmptyState";
import { RowsSkeleton } from "./Skeleton";

interface QueryFallbackProps {
    query: Pick<UseQueryResult, "error" | "fetchStatus"> & { refetch(): unknown };
    skeleton?: ReactNode;
}

/** Renders the loading, offline or error state of a query that has no data to show. */
export function QueryFallback({ query, skeleton = <RowsSkeleton /> }: QueryFallbackProps): ReactNode {
    const { t } = useTranslation();
    const { error, fetchStatus, refetch } = query;

    if (error instanceof ApiError && error.status === 404) {
        return <EmptyState icon="search-outline" title={t("errors.notFoundTitle")} text={error.message} />;
    }
    if (fetchStatus === "paused") {
        return (
            <EmptyState
                icon="cloud-offline-outline"
                title={t("offline.notSavedTitle")}
                text={t("offline.notSavedText")}
            />
        );
    }
    if (!error || fetchStatus === "fetching") return skeleton;
    return (
        <EmptyState
            icon="alert-circle-outline"
            title={t("errors.loadTitle")}
            text={error instanceof ApiError ? error.message : t("errors.unexpected")}
            action={{ label: t("actions.retry"), onPress: refetch }}
        />
    );
}

interface QueryBoundaryProps<Data> extends QueryFallbackProps {
    query: QueryFallbackProps["query"] & { data: Data | undefined };
    children(data: Data): ReactNode;
}

/** Renders the query's data, cached or fresh, or else its loading, offline or error state. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>): ReactNode {
    const data = getAvailableData(query);
    return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
