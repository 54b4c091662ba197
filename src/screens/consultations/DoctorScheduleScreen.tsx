import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Card } from "@/components/layout/Card";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useDoctorBookings } from "@/hooks/useDoctorBookings";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import type { Schemas } from "@/types/api";
import { joinDetails } from "@/utils/text";
import { formatBeijingDate } from "@/utils/time";
import { useDayName } from "./components/useDayName";

type Booking = Schemas["ProviderOrder"];

const STATUS_BADGES = {
    confirmed: { tone: "success", icon: "checkmark-circle" },
    requested: { tone: "info", icon: "time" },
    refundRequested: { tone: "warning", icon: "alert-circle" },
} as const;

function BookingRow({
    booking,
    previousBooking,
}: {
    booking: Booking;
    previousBooking: Booking | undefined;
}): ReactNode {
    const { t } = useTranslation("consultations");
    const { formatDate } = useDateFormat();
    const formatDayName = useDayName();
    const { bookingAt } = booking;
    if (!bookingAt) return null;

    const isFirstOfDay =
        !previousBooking?.bookingAt || formatBeijingDate(previousBooking.bookingAt) !== formatBeijingDate(bookingAt);
    const status = booking.state === "refund_requested" ? "refundRequested" : (booking.bookingStatus ?? "requested");
    return (
        <View className="gap-2.5">
            {isFirstOfDay && (
                <SectionHeader title={joinDetails(formatDayName(bookingAt), formatDate(bookingAt, "weekdayDate"))} />
            )}
            <Card accessible className="flex-row gap-3">
                <View className="min-w-[52px]">
                    <AppText variant="headline">{formatDate(bookingAt, "time")}</AppText>
                    <AppText variant="caption1" color="labelSecondary">
                        {t("schedule.duration", { count: booking.durationMinutes })}
                    </AppText>
                </View>
                <View className="w-px bg-separator" />
                <View className="flex-1 gap-1">
                    <AppText variant="headline">{booking.title}</AppText>
                    <AppText variant="footnote" color="labelSecondary">
                        {joinDetails(booking.buyerNickname, booking.clinicName)}
                    </AppText>
                    <Badge label={t(`schedule.statuses.${status}`)} {...STATUS_BADGES[status]} />
                </View>
            </Card>
        </View>
    );
}

export function DoctorScheduleScreen(): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    const query = useDoctorBookings();
    useRefetchOnFocus(query.refetch);
    return (
        <Screen title={t("common:tabs.DoctorSchedule")} subtitle={t("schedule.subtitle")}>
            <PagedList
                query={query}
                renderItem={(booking, index) => (
                    <BookingRow booking={booking} previousBooking={query.data?.[index - 1]} />
                )}
                empty={
                    <EmptyState artworkName="clinic" title={t("schedule.emptyTitle")} text={t("schedule.emptyText")} />
                }
            />
        </Screen>
    );
}
