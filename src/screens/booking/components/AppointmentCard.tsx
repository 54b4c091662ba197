import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/layout/Card";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Order } from "@/types/orders";
import { joinDetails, preventLineBreaks } from "@/utils/text";

export function AppointmentCard({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const { doctor, clinic } = order;
    return (
        <Card className="flex-row items-center gap-3 py-2.5">
            <Avatar name={(doctor ?? clinic).name} photoKey={doctor?.photoKey} />
            <View className="flex-1">
                <AppText variant="subhead" weight={600}>
                    {doctor ? t("doctor.name", { ns: "catalog", name: doctor.name }) : clinic.name}
                </AppText>
                <AppText variant="caption1" color="labelSecondary">
                    {joinDetails(
                        order.title,
                        preventLineBreaks(t("booking.duration", { minutes: order.durationMinutes })),
                    )}
                </AppText>
                {order.bookingAt && (
                    <AppText variant="caption1" weight={500} color="tint">
                        {t("booking.current", { time: formatDate(order.bookingAt, "dateTime") })}
                    </AppText>
                )}
            </View>
        </Card>
    );
}
