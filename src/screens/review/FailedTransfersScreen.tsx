import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useFailedTransfers } from "@/hooks/useReviewQueues";
import { CaseSkeleton } from "./components/CaseSkeleton";
import { FailedTransferCard } from "./components/transfers/FailedTransferCard";

export function FailedTransfersScreen(): ReactNode {
    const { t } = useTranslation("review");
    const query = useFailedTransfers();
    return (
        <Screen title={t("manage.transfers")}>
            <PagedList
                query={query}
                skeleton={<CaseSkeleton />}
                // The key keeps a recycled row from carrying a typed reference over to another transfer.
                renderItem={(transfer) => <FailedTransferCard key={transfer.id} transfer={transfer} />}
                empty={
                    <EmptyState
                        artworkName="checklist"
                        title={t("transfers.emptyTitle")}
                        text={t("transfers.emptyText")}
                    />
                }
            />
        </Screen>
    );
}
