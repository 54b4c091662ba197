import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { useOrder } from "@/hooks/useOrders";
import type { ScreenProps } from "@/navigation/types";
import type { Order } from "@/types/orders";
import { findOpenClaim } from "@/utils/claims";
import { toast } from "@/utils/toast";
import { ClaimForm } from "./components/ClaimForm";
import { ClaimFormSkeleton } from "./components/ClaimSkeletons";

export function ClaimFormScreen({ route, navigation }: ScreenProps<"ClaimForm">): ReactNode {
    const { t } = useTranslation("claims");
    const { orderId, ...formOptions } = route.params;
    const { type } = formOptions;
    const query = useOrder(orderId);
    const order = query.data;

    function showOrder(): void {
        navigation.popTo("OrderDetail", { orderId });
    }

    function showOutcome(claimId: string | undefined): void {
        if (claimId) return navigation.replace("ClaimDetail", { claimId });
        toast.success(t("form.refunded"));
        showOrder();
    }

    function renderRefusal(refusedOrder: Order): ReactNode {
        const openClaim = findOpenClaim(refusedOrder);
        return openClaim ? (
            <EmptyState
                icon="time-outline"
                title={t("form.openClaimTitle")}
                text={t("form.openClaimText")}
                action={{ label: t("form.viewClaim"), onPress: () => showOutcome(openClaim.id) }}
            />
        ) : (
            <EmptyState
                icon="shield-outline"
                title={t("form.unavailableTitle")}
                text={t(`form.unavailableText.${type}`)}
                action={{ label: t("form.backToOrder"), onPress: showOrder }}
            />
        );
    }

    if (order && (type === "refund" ? order.refundMode !== "unavailable" : order.canClaimCompensation)) {
        return <ClaimForm order={order} {...formOptions} onSubmitted={showOutcome} />;
    }
    return (
        <Screen title={t(`form.title.${type}`)} isModal>
            <QueryBoundary query={query} skeleton={<ClaimFormSkeleton />}>
                {renderRefusal}
            </QueryBoundary>
        </Screen>
    );
}
