import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { useOrder } from "@/hooks/useOrders";
import type { ScreenProps } from "@/navigation/types";
import type { Order } from "@/types/orders";
import { FeedbackConfirmation } from "./components/FeedbackConfirmation";
import { FeedbackForm } from "./components/FeedbackForm";
import { VisitSkeleton } from "./components/VisitSkeleton";

export function FeedbackScreen({ route, navigation }: ScreenProps<"Feedback">): ReactNode {
    const { t } = useTranslation("evidence");
    const orderQuery = useOrder(route.params.orderId);
    const [answeredOrder, setAnsweredOrder] = useState<Order>();

    if (answeredOrder) return <FeedbackConfirmation order={answeredOrder} navigation={navigation} />;
    if (orderQuery.data?.redeemedAt) return <FeedbackForm order={orderQuery.data} onSaved={setAnsweredOrder} />;
    return (
        <Screen title={t("feedback.title")} isModal>
            <QueryBoundary query={orderQuery} skeleton={<VisitSkeleton />}>
                {() => <EmptyState title={t("feedback.notRedeemedTitle")} text={t("feedback.notRedeemedText")} />}
            </QueryBoundary>
        </Screen>
    );
}
