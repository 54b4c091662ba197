import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ApiError, isClientError } from "@/utils/apiError";
import { EmptyState } from "./EmptyState";
import { RowsSkeleton } from "./Skeleton";

interface QueryBoundaryProps<Data> {
    query: Pick<UseQueryResult<Data>, "error" | "fetchStatus"> & { data: Data | undefined; refetch(): unknown };
    skeleton?: ReactNode;
    children(data: Data): ReactNode;
}

/** Renders the query's data, cached or fresh, or else its loading, offline or error state. */
export function QueryBoundary<Data>({
    query,
    skeleton = <RowsSkeleton />,
    children,
}: QueryBoundaryProps<Data>): ReactNode {
    const { t } = useTranslation();
    const { data, error, fetchStatus, refetch } = query;

    // A refusal outranks cached data: the record was withdrawn, or is no longer this user's to see.
    if (data !== undefined && !isClientError(error)) return children(data);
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
