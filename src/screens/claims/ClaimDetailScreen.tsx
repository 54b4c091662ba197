import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClaimStatement } from "@/components/cards/ClaimStatement";
import { Notice } from "@/components/feedback/Notice";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AppText } from "@/components/text/AppText";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useClaim } from "@/hooks/useClaims";
import type { ScreenProps } from "@/navigation/types";
import { ClaimDetailSkeleton } from "./components/ClaimSkeletons";
import { ClaimStatusCard } from "./components/ClaimStatusCard";
import { ClaimTimeline } from "./components/ClaimTimeline";
import { ClaimedOrderCard } from "./components/ClaimedOrderCard";

export function ClaimDetailScreen({ route, navigation }: ScreenProps<"ClaimDetail">): ReactNode {
    const { t } = useTranslation("claims");
    const query = useClaim(route.params.claimId);
    return (
        <Screen title={t(query.data ? `types.${query.data.type}` : "detail.request")}>
            <QueryBoundary query={query} skeleton={<ClaimDetailSkeleton />}>
                {(claim) => (
                    <ScrollContent onRefresh={query.refetch}>
                        <ClaimStatusCard claim={claim} />
                        {claim.transferState === "failed" && (
                            <Notice
                                tone="warning"
                                lead={t("detail.transferFailedLead")}
                                text={t("detail.transferFailedText")}
                            />
                        )}
                        {claim.decisionReason ? (
                            <>
                                <GroupLabel>{t("detail.reviewerNote")}</GroupLabel>
                                <Card>
                                    <AppText variant="subhead" selectable>
                                        {claim.decisionReason}
                                    </AppText>
                                </Card>
                            </>
                        ) : null}
                        <GroupLabel>{t("detail.progress")}</GroupLabel>
                        <ClaimTimeline claim={claim} />
                        <GroupLabel>{t("detail.request")}</GroupLabel>
                        <Card>
                            <ClaimStatement claim={claim} />
                        </Card>
                        <ClaimedOrderCard
                            order={claim.order}
                            onPress={() => navigation.navigate("OrderDetail", { orderId: claim.orderId })}
                        />
                    </ScrollContent>
                )}
            </QueryBoundary>
        </Screen>
    );
}
