import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AftercareRemindersRow } from "@/components/evidence/AftercareRemindersRow";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Notice } from "@/components/feedback/Notice";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Card } from "@/components/layout/Card";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Separator } from "@/components/layout/Separator";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useOrder } from "@/hooks/useOrders";
import type { ScreenProps } from "@/navigation/types";
import type { Order } from "@/types/orders";
import { toBeijingCalendar } from "@/utils/time";
import { RecoveryProgress } from "./components/RecoveryProgress";
import { VisitSkeleton } from "./components/VisitSkeleton";
import { VisitSummary } from "./components/VisitSummary";

/** Counts Beijing calendar days, as the reminders do. */
function countDaysSince(instant: string): number {
    const today = toBeijingCalendar(Date.now()).startOf("day");
    return Math.max(0, today.diff(toBeijingCalendar(instant).startOf("day"), "day"));
}

function TodayActions({ order, dayNumber }: { order: Order; dayNumber: number }): ReactNode {
    const { t } = useTranslation("evidence");
    const navigation = useNavigation();
    const { doctor, clinic, treatmentId } = order;
    // In a diary, day 0 is the record from before the treatment.
    const diaryDayNumber = Math.max(1, dayNumber);
    return (
        <ListGroup separatorInset={ICON_ROW_INSET}>
            <ListRow
                icon="create"
                label={t("aftercare.writeEntry")}
                detail={t("aftercare.writeEntryDetail")}
                onPress={() => navigation.navigate("DiaryEditor", { orderId: order.id, dayNumber: diaryDayNumber })}
            />
            {doctor?.isListed && (
                <ListRow
                    icon="chatbubble"
                    iconColor="teal"
                    label={t("aftercare.askDoctor", { doctor: doctor.name })}
                    detail={t("aftercare.askDoctorDetail")}
                    onPress={() => navigation.navigate("Chat", { doctorId: doctor.id })}
                />
            )}
            {!doctor?.isListed && clinic.isListed && (
                <ListRow
                    icon="chatbubble"
                    iconColor="teal"
                    label={t("aftercare.askClinic")}
                    onPress={() => navigation.navigate("ClinicDetail", { clinicId: clinic.id })}
                />
            )}
            <ListRow
                icon="people"
                iconColor="violet"
                label={t("aftercare.othersOnDay", { dayNumber: diaryDayNumber })}
                detail={t("aftercare.othersOnDayDetail")}
                onPress={() => navigation.navigate("RecoveryByDay", { treatmentId, dayNumber: diaryDayNumber })}
            />
        </ListGroup>
    );
}

function VisitActions({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("evidence");
    const navigation = useNavigation();
    const { formatDate } = useDateFormat();
    const { id: orderId, compensationDeadline } = order;
    return (
        <ListGroup separatorInset={ICON_ROW_INSET}>
            <ListRow
                icon="star"
                iconColor="star"
                label={t(order.feedback ? "aftercare.editRating" : "feedback.title")}
                onPress={() => navigation.navigate("Feedback", { orderId })}
            />
            {order.canClaimCompensation && compensationDeadline !== null && (
                <ListRow
                    icon="shield-checkmark"
                    iconColor="green"
                    label={t("feedback.claimAction")}
                    detail={t("aftercare.claimDeadline", { date: formatDate(compensationDeadline, "day") })}
                    onPress={() => navigation.navigate("ClaimForm", { orderId, type: "compensation" })}
                />
            )}
            <ListRow
                icon="receipt"
                iconColor="gray"
                label={t("aftercare.viewOrder")}
                onPress={() => navigation.navigate("OrderDetail", { orderId }, { pop: true })}
            />
        </ListGroup>
    );
}

export function AftercareScreen({ route, navigation }: ScreenProps<"Aftercare">): ReactNode {
    const { t } = useTranslation("evidence");
    const orderQuery = useOrder(route.params.orderId);

    function renderAftercare(order: Order): ReactNode {
        if (!order.redeemedAt) {
            const openOrder = (): void => navigation.navigate("OrderDetail", { orderId: order.id }, { pop: true });
            return (
                <EmptyState
                    title={t("feedback.notRedeemedTitle")}
                    text={t("aftercare.notRedeemedText")}
                    action={{ label: t("aftercare.viewOrder"), onPress: openOrder }}
                />
            );
        }
        const dayNumber = countDaysSince(order.redeemedAt);
        return (
            <ScrollContent onRefresh={orderQuery.refetch}>
                <Card className="gap-3.5">
                    <RecoveryProgress dayNumber={dayNumber} recoveryDays={order.treatment.recoveryDays} />
                    <Separator />
                    <VisitSummary order={order} />
                </Card>
                <TodayActions order={order} dayNumber={dayNumber} />
                <Notice tone="warning" lead={t("aftercare.emergencyLead")} text={t("aftercare.emergencyText")} />
                <GroupLabel>{t("aftercare.visit")}</GroupLabel>
                <VisitActions order={order} />
                <ListGroup>
                    <AftercareRemindersRow showsSchedule />
                </ListGroup>
            </ScrollContent>
        );
    }

    return (
        <Screen title={t("aftercare.title")}>
            <QueryBoundary query={orderQuery} skeleton={<VisitSkeleton />}>
                {renderAftercare}
            </QueryBoundary>
        </Screen>
    );
}
