import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Notice } from "@/components/feedback/Notice";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { ActionBar } from "@/components/layout/ActionBar";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { RefundWindowNotice } from "@/components/orders/RefundWindowNotice";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useBookingDays, useBookOrder, useOrder } from "@/hooks/useOrders";
import type { ScreenProps } from "@/navigation/types";
import { toast } from "@/utils/toast";
import { AppointmentCard } from "./components/AppointmentCard";
import { BookingSkeleton } from "./components/BookingSkeleton";
import { OtherTimeSheet } from "./components/OtherTimeSheet";
import { SlotPicker } from "./components/SlotPicker";

export function BookingScreen({ route, navigation }: ScreenProps<"Booking">): ReactNode {
    const { orderId } = route.params;
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const isOnline = useIsOnline();
    const order = useOrder(orderId).data;
    const daysQuery = useBookingDays(orderId);
    const bookOrder = useBookOrder(orderId);
    const [bookingAt, setBookingAt] = useState<string>();
    const [isOtherTimeOpen, setIsOtherTimeOpen] = useState(false);

    const slots = daysQuery.data?.flatMap((day) => day.slots) ?? [];
    const isOtherTime = bookingAt !== undefined && !slots.some((slot) => slot.isFree && slot.startsAt === bookingAt);

    function submitBooking(): void {
        if (!bookingAt) return;
        bookOrder.mutate(bookingAt, {
            onSuccess() {
                toast.success(t("booking.requested"));
                navigation.goBack();
            },
        });
    }

    if (order && !order.canChangeBooking && !bookOrder.isPending && !bookOrder.isSuccess) {
        return (
            <Screen title={t("booking.title")} isModal>
                <EmptyState
                    icon="calendar-outline"
                    title={t("booking.closedTitle")}
                    text={t(order.state === "booked" ? "refund.lastDayText" : "booking.closedText", {
                        state: t(`states.${order.state}`),
                    })}
                    action={{ label: t("booking.backToOrder"), onPress: navigation.goBack }}
                />
            </Screen>
        );
    }

    const footer = (
        <ActionBar>
            <View className="flex-1 gap-2.5">
                {bookingAt && <RefundWindowNotice bookingAt={bookingAt} />}
                <Button
                    label={
                        bookingAt
                            ? t("booking.submit", { time: formatDate(bookingAt, "dateTime") })
                            : t("booking.selectTime")
                    }
                    disabled={!bookingAt || !isOnline}
                    isLoading={bookOrder.isPending}
                    onPress={submitBooking}
                />
            </View>
        </ActionBar>
    );

    return (
        <Screen title={t("booking.title")} subtitle={t("beijingTime")} isModal footer={daysQuery.data && footer}>
            <QueryBoundary query={daysQuery} skeleton={<BookingSkeleton />}>
                {(days) => (
                    <ScrollContent>
                        {order && <AppointmentCard order={order} />}
                        <SlotPicker days={days} value={bookingAt} onChange={setBookingAt} />
                        {isOtherTime && <Notice lead={t("booking.otherTimeLead")} text={t("booking.otherTimeText")} />}
                        <ListGroup>
                            <ListRow
                                icon="time"
                                iconColor="gray"
                                label={t("booking.otherTime")}
                                value={isOtherTime ? formatDate(bookingAt, "dateTime") : undefined}
                                onPress={() => setIsOtherTimeOpen(true)}
                            />
                        </ListGroup>
                    </ScrollContent>
                )}
            </QueryBoundary>
            <OtherTimeSheet
                isOpen={isOtherTimeOpen}
                onSelect={setBookingAt}
                onClose={() => setIsOtherTimeOpen(false)}
            />
        </Screen>
    );
}
