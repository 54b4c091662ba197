import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useClinicBookings, useUnconfirmedBookings } from "@/hooks/useClinicConsole";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ScreenProps } from "@/navigation/types";
import { joinDetails } from "@/utils/text";
import { parseBeijingTime } from "@/utils/time";
import { getCurrentDate } from "./calendar";
import { BookingList } from "./components/BookingList";
import { WeekPicker } from "./components/WeekPicker";

export function ClinicBookingsScreen({ route }: ScreenProps<"ClinicBookings">): ReactNode {
    const { t } = useTranslation(["clinic", "common"]);
    const { formatDate } = useDateFormat();
    const [currentDate] = useState(getCurrentDate);
    const [date, setDate] = useState(route.params?.date ?? currentDate);
    const bookings = useClinicBookings(date);
    const unconfirmedBookings = useUnconfirmedBookings();

    return (
        <Screen
            title={t("bookings.title")}
            headerRight={
                date !== currentDate && (
                    <Button
                        variant="tinted"
                        size="small"
                        label={t("common:tabs.ClinicToday")}
                        onPress={() => setDate(currentDate)}
                    />
                )
            }
        >
            <ScrollContent onRefresh={() => Promise.all([bookings.refetch(), unconfirmedBookings.refetch()])}>
                <WeekPicker date={date} currentDate={currentDate} onChange={setDate} />
                <GroupLabel>
                    {joinDetails(formatDate(parseBeijingTime(date), "weekdayDate"), t("beijingTime"))}
                </GroupLabel>
                <BookingList
                    query={bookings}
                    listDate={date}
                    empty={
                        <EmptyState
                            icon="calendar-outline"
                            title={t("bookings.emptyTitle")}
                            text={t("bookings.emptyText")}
                        />
                    }
                />
                {Boolean(unconfirmedBookings.data?.length) && (
                    <>
                        <GroupLabel>{t("bookings.allUnconfirmed")}</GroupLabel>
                        <BookingList query={unconfirmedBookings} listDate={date} empty={null} />
                    </>
                )}
            </ScrollContent>
        </Screen>
    );
}
