import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Badge } from "@/components/feedback/Badge";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Order } from "@/types/orders";
import { joinDetails } from "@/utils/text";

export function AppointmentRow({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const navigation = useNavigation();
    const { bookingAt, bookingStatus } = order;
    const isConfirmed = bookingStatus === "confirmed";
    return (
        <View className="flex-row items-center gap-3 px-4 pb-3.5">
            <View accessible className="flex-1 gap-0.5">
                <AppText variant="caption1" color="labelSecondary">
                    {joinDetails(t("detail.appointment"), bookingAt && t("beijingTime"))}
                </AppText>
                <AppText variant="headline">
                    {bookingAt ? formatDate(bookingAt, "dateTime") : t("detail.notBooked")}
                </AppText>
                {bookingStatus && (
                    <Badge
                        label={t(`detail.bookingStatus.${bookingStatus}`)}
                        tone={isConfirmed ? "success" : "info"}
                        icon={isConfirmed ? "checkmark-circle" : "hourglass"}
                    />
                )}
            </View>
            {bookingAt && order.canChangeBooking && (
                <Button
                    variant="tinted"
                    size="medium"
                    label={t("actions.reschedule")}
                    onPress={() => navigation.navigate("Booking", { orderId: order.id })}
                />
            )}
        </View>
    );
}
