import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { Icon } from "@/components/icon/Icon";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { getAvailableData } from "@/utils/apiError";

interface SectionBoundaryProps<Data> {
    query: Pick<UseQueryResult<Data>, "error" | "fetchStatus"> & { data: Data | undefined; refetch(): unknown };
    skeleton: ReactNode;
    children(data: Data): ReactNode;
}

/** A QueryBoundary for one section of a screen. Its offline and error states take a single row. */
export function SectionBoundary<Data>({ query, skeleton, children }: SectionBoundaryProps<Data>): ReactNode {
    const { t } = useTranslation();
    const data = getAvailableData(query);
    if (data !== undefined) return children(data);
    if (query.fetchStatus === "fetching") return skeleton;
    const isOffline = query.fetchStatus === "paused";
    return (
        <ListGroup>
            <ListRow
                leading={<Icon name={isOffline ? "cloud-offline-outline" : "alert-circle-outline"} color="gray" />}
                label={t(isOffline ? "offline.notSavedTitle" : "errors.loadTitle")}
                labelColor="labelSecondary"
                trailing={
                    !isOffline && (
                        <Button variant="tinted" size="small" label={t("actions.retry")} onPress={query.refetch} />
                    )
                }
            />
        </ListGroup>
    );
}
