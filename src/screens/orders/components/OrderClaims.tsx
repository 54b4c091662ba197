import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClaimStateBadge } from "@/components/feedback/ClaimStateBadge";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Order } from "@/types/orders";
import { formatYuan } from "@/utils/money";
import { joinDetails } from "@/utils/text";

/** The order's claims, and the protection that still applies to it. */
export function OrderClaims({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const navigation = useNavigation();
    const { claims, compensationDeadline } = order;
    const isCovered = order.canClaimCompensation || order.group === "upcoming";
    const hasReviewedRefund = order.state === "redeemed" && order.refundMode === "reviewed";
    if (claims.length === 0 && !isCovered && !hasReviewedRefund) return null;

    const amount = formatYuan(order.returnableAmount);
    const coverage = compensationDeadline
        ? t("claims.coveredUntil", { amount, date: formatDate(compensationDeadline, "date") })
        : t("claims.coveredAfterVisit", { amount });
    return (
        <>
            <GroupLabel>{t("claims.title")}</GroupLabel>
            <ListGroup separatorInset={ICON_ROW_INSET}>
                {claims.map((claim) => (
                    <ListRow
                        key={claim.id}
                        icon="document-text"
                        iconColor="gray"
                        label={t(`claims.types.${claim.type}`)}
                        detail={joinDetails(
                            formatYuan(claim.amount ?? claim.requestedAmount),
                            formatDate(claim.createdAt, "day"),
                        )}
                        trailing={<ClaimStateBadge state={claim.state} />}
                        onPress={() => navigation.navigate("ClaimDetail", { claimId: claim.id })}
                    />
                ))}
                {isCovered && (
                    <ListRow icon="shield-checkmark" iconColor="green" label={t("claims.covered")} detail={coverage} />
                )}
                {hasReviewedRefund && (
                    <ListRow
                        icon="arrow-undo"
                        label={t("claims.reviewedRefund")}
                        detail={t("claims.reviewedRefundText")}
                    />
                )}
            </ListGroup>
        </>
    );
}
