import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { KeyValueRow } from "@/components/layout/KeyValueRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { useDecideProvider, useRevocationPreview } from "@/hooks/useReviewCatalog";
import type { ReviewProvider } from "@/types/review";
import { formatYuan } from "@/utils/money";
import { ReasonSheet } from "../ReasonSheet";
import { useSendDecision } from "../useSendDecision";

/** Revokes a verified provider, after showing the orders and the sum that this affects. */
export function RevocationButton({ provider }: { provider: ReviewProvider }): ReactNode {
    const { t } = useTranslation("review");
    const [isOpen, setIsOpen] = useState(false);
    const previewQuery = useRevocationPreview(provider, isOpen);
    const mutation = useDecideProvider(provider);
    const sendDecision = useSendDecision(mutation, () => setIsOpen(false));
    const skeleton = (
        <Skeleton>
            <SkeletonBlock className="h-40 rounded-card" />
        </Skeleton>
    );
    return (
        <>
            <Button variant="destructive" label={t("provider.revoke")} onPress={() => setIsOpen(true)} />
            <ReasonSheet
                title={t("provider.revokeTitle", { name: provider.name })}
                submitLabel={t("provider.revokeSubmit")}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                onSubmit={(reason) => sendDecision({ decision: "reject", reason })}
                isSubmitting={mutation.isPending}
                disabled={!previewQuery.isSuccess}
            >
                <QueryBoundary query={previewQuery} skeleton={skeleton}>
                    {(preview) => (
                        <ListGroup>
                            <KeyValueRow label={t("provider.activeListings")} value={`${preview.activeListingCount}`} />
                            <KeyValueRow label={t("provider.unpaidOrders")} value={`${preview.unpaidOrderCount}`} />
                            <KeyValueRow label={t("provider.paidOrders")} value={`${preview.paidOrderCount}`} />
                            <KeyValueRow label={t("provider.refundAmount")} value={formatYuan(preview.refundAmount)} />
                        </ListGroup>
                    )}
                </QueryBoundary>
                <Notice tone="warning" text={t("provider.revokeText")} />
            </ReasonSheet>
        </>
    );
}
