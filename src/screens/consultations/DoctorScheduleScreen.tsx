import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { BookingBadge } from "@/components/provider/BookingBadge";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useDoctorBookings } from "@/hooks/useDoctorBookings";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import type { ProviderOrder } from "@/types/providers";
import { joinDetails } from "@/utils/text";
import { formatBeijingDate } from "@/utils/time";
import { useDayName } from "./components/useDayName";

function ScheduleSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            <SkeletonBlock className="my-2 h-5 w-1/3 rounded-full" />
            <SkeletonBlock className="h-24 rounded-card" />
            <SkeletonBlock className="h-24 rounded-card" />
        </Skeleton>
    );
}

function BookingRow({
    booking,
    previousBooking,
}: {
    booking: ProviderOrder;
    previousBooking: ProviderOrder | undefined;
}): ReactNode {
    const { t } = useTranslation("clinic");
    const { formatDate } = useDateFormat();
    const formatDayName = useDayName();
    const { bookingAt } = booking;
    if (!bookingAt) return null;

    const isFirstOfDay =
        !previousBooking?.bookingAt || formatBeijingDate(previousBooking.bookingAt) !== formatBeijingDate(bookingAt);
    return (
        <View className="gap-2.5">
            {isFirstOfDay && (
                <SectionHeader title={joinDetails(formatDayName(bookingAt), formatDate(bookingAt, "weekdayDate"))} />
            )}
            <Card accessible className="flex-row gap-3">
                <View className="min-w-[52px]">
                    <AppText variant="headline">{formatDate(bookingAt, "time")}</AppText>
                    <AppText variant="caption1" color="labelSecondary">
                        {t("minutes", { count: booking.durationMinutes })}
                    </AppText>
                </View>
                <View className="w-px bg-separator" />
                <View className="flex-1 gap-1">
                    <AppText variant="callout" weight={600}>
                        {booking.title}
                    </AppText>
                    <AppText variant="footnote" color="labelSecondary">
                        {joinDetails(booking.buyerNickname ?? t("deletedBuyer"), booking.clinicName)}
                    </AppText>
                    <BookingBadge booking={booking} />
                </View>
            </Card>
        </View>
    );
}

export function DoctorScheduleScreen(): ReactNode {
    const { t } = useTranslation(["consultations", "clinic", "common"]);
    const query = useDoctorBookings();
    useRefetchOnFocus(query.refetch);
    return (
        <Screen title={t("common:tabs.DoctorSchedule")} subtitle={t("clinic:beijingTime")}>
            <PagedList
                query={query}
                skeleton={<ScheduleSkeleton />}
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
