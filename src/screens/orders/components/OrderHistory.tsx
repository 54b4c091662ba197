import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Order } from "@/types/orders";
import { joinDetails } from "@/utils/text";

/** Lists `events` newest first. */
export function OrderHistory({ events }: { events: Order["timeline"] }): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    return (
        <>
            <GroupLabel>{t("detail.history")}</GroupLabel>
            <Card>
                {[...events].reverse().map(({ id, type, bookingAt, reason, createdAt }, index) => {
                    const isOldest = index === events.length - 1;
                    return (
                        <View key={id} accessible className="flex-row gap-3">
                            <View className="items-center">
                                <View
                                    className={clsx(
                                        "mt-[5px] h-2.5 w-2.5 rounded-full",
                                        index === 0 ? "bg-tint" : "bg-gray",
                                    )}
                                />
                                {!isOldest && <View className="mt-1 w-px flex-1 bg-separator" />}
                            </View>
                            <View className={clsx("flex-1", !isOldest && "pb-3")}>
                                <AppText variant="subhead" weight={index === 0 ? 600 : 400}>
                                    {t(`events.${type}`, { time: bookingAt && formatDate(bookingAt, "dateTime") })}
                                </AppText>
                                <AppText variant="caption1" color="labelSecondary">
                                    {joinDetails(formatDate(createdAt, "dateTime"), reason)}
                                </AppText>
                            </View>
                        </View>
                    );
                })}
            </Card>
        </>
    );
}
