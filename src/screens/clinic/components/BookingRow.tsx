import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Touchable } from "@/components/button/Touchable";
import { BookingBadge } from "@/components/provider/BookingBadge";
import { AppText } from "@/components/text/AppText";
import { useAnswerBooking } from "@/hooks/useClinicConsole";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ProviderOrder } from "@/types/providers";
import { getBookingStatus } from "@/utils/bookingStatus";
import { formatBeijingDate } from "@/utils/time";

interface BookingRowProps {
    booking: ProviderOrder;
    /** The Beijing date that the list is about. A booking on another date also shows its own. */
    listDate: string;
    onPress(): void;
}

export function BookingRow({ booking, listDate, onPress }: BookingRowProps): ReactNode {
    const { t } = useTranslation(["clinic", "catalog"]);
    const { formatDate } = useDateFormat();
    const answerBooking = useAnswerBooking();
    const { id: orderId, bookingAt } = booking;
    if (!bookingAt) return null;

    const isRequested = getBookingStatus(booking) === "requested";
    const buyerName = booking.buyerNickname ?? t("deletedBuyer");
    return (
        <View className="flex-row items-center">
            <Touchable
                feedback="fade"
                onPress={onPress}
                className="min-h-[58px] flex-1 flex-row items-center gap-2 py-2.5 pl-3.5 pr-3"
            >
                <View className="min-w-[50px]">
                    <AppText
                        variant="subhead"
                        weight={isRequested ? 600 : 500}
                        color={isRequested ? "label" : "labelSecondary"}
                    >
                        {formatDate(bookingAt, "time")}
                    </AppText>
                    {formatBeijingDate(bookingAt) !== listDate && (
                        <AppText variant="caption2" color="labelSecondary">
                            {formatDate(bookingAt, "day")}
                        </AppText>
                    )}
                </View>
                <View className="flex-1">
                    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
                        <AppText variant="subhead" weight={600} numberOfLines={1}>
                            {buyerName}
                        </AppText>
                        {booking.doctorName && (
                            <AppText variant="caption1" color="labelSecondary" numberOfLines={1}>
                                {t("catalog:doctor.name", { name: booking.doctorName })}
                            </AppText>
                        )}
                    </View>
                    <AppText variant="caption1" color="labelSecondary" numberOfLines={2}>
                        {booking.title}
                    </AppText>
                </View>
                {!isRequested && <BookingBadge booking={booking} />}
            </Touchable>
            {isRequested && (
                <Button
                    variant="tinted"
                    size="medium"
                    label={t("booking.confirm")}
                    accessibilityLabel={t("booking.confirmFor", { name: buyerName })}
                    isLoading={answerBooking.isPending}
                    onPress={() => answerBooking.mutate({ orderId, bookingAt, answer: "confirm" })}
                    className="mr-3.5"
                />
            )}
        </View>
    );
}
