import type { ReactNode } from "react";
import { CountBadge } from "@/components/feedback/CountBadge";
import { useQueueSummary } from "@/hooks/useReviewQueues";

export function FailedTransferBadge(): ReactNode {
    return <CountBadge count={useQueueSummary().data?.transfers.count ?? 0} />;
}
