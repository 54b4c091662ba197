import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClaimStatement } from "@/components/cards/ClaimStatement";
import { ClaimStateBadge } from "@/components/feedback/ClaimStateBadge";
import { Notice } from "@/components/feedback/Notice";
import { Card } from "@/components/layout/Card";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useClaimReasonLabel } from "@/hooks/useClaims";
import { useClaimEvidence } from "@/hooks/useReviewQueues";
import type { ScreenProps } from "@/navigation/types";
import { formatYuan } from "@/utils/money";
import { CaseFrame } from "./components/CaseFrame";
import { CaseSummaryHeader } from "./components/CaseSummaryHeader";
import { ClaimActions } from "./components/claims/ClaimActions";
import { ClaimAmounts } from "./components/claims/ClaimAmounts";
import { ClaimOrderEvidence } from "./components/claims/ClaimOrderEvidence";
import { useClaimSummary } from "./components/claims/useClaimSummary";

export function ClaimReviewScreen({ route, navigation }: ScreenProps<"ClaimReview">): ReactNode {
    const { t } = useTranslation("review");
    const query = useClaimEvidence(route.params.claimId);
    const getSummary = useClaimSummary();
    const getReasonLabel = useClaimReasonLabel();
    const actions = query.data?.decidedAt === null && <ClaimActions claim={query.data} onDecided={navigation.goBack} />;
    return (
        <CaseFrame title={t("claim.title")} query={query} actions={actions}>
            {(claim) => (
                <>
                    <Card className="gap-3">
                        <CaseSummaryHeader
                            summary={getSummary(claim)}
                            status={claim.decidedAt ? <ClaimStateBadge state={claim.state} /> : undefined}
                        />
                        <ClaimAmounts claim={claim} />
                        {claim.decisionReason !== null && (
                            <Notice tone="neutral" lead={t("decision.reasonLead")} text={claim.decisionReason} />
                        )}
                    </Card>
                    <GroupLabel>
                        {t("claim.statement", { name: claim.buyerNickname ?? t("decision.deletedAccount") })}
                    </GroupLabel>
                    <Card>
                        <ClaimStatement claim={claim} />
                    </Card>
                    <GroupLabel>{t("claim.order")}</GroupLabel>
                    <ClaimOrderEvidence claim={claim} />
                    {claim.otherClaims.length > 0 && (
                        <>
                            <GroupLabel>{t("claim.otherClaims")}</GroupLabel>
                            <ListGroup>
                                {claim.otherClaims.map(({ id, reason, state, amount, requestedAmount }) => (
                                    <ListRow
                                        key={id}
                                        label={formatYuan(amount ?? requestedAmount)}
                                        detail={getReasonLabel(reason)}
                                        trailing={<ClaimStateBadge state={state} />}
                                        onPress={() => navigation.push("ClaimReview", { claimId: id })}
                                    />
                                ))}
                            </ListGroup>
                        </>
                    )}
                </>
            )}
        </CaseFrame>
    );
}
