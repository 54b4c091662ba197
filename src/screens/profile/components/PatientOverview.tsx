import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { FigureRow } from "@/components/layout/FigureRow";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useProfileSummary } from "@/hooks/useProfile";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import type { Schemas, User } from "@/types/api";
import { joinDetails } from "@/utils/text";
import { toBeijingCalendar } from "@/utils/time";
import { AccountCard } from "./AccountCard";

const UNKNOWN_FIGURE = "–";

function NextVisitCard({ visit }: { visit: NonNullable<Schemas["ProfileSummary"]["nextVisit"]> }): ReactNode {
    const { t } = useTranslation("profile");
    const { formatDate } = useDateFormat();
    const navigation = useNavigation();
    const weekdayAndTime = `${formatDate(visit.bookingAt, "weekday")} ${formatDate(visit.bookingAt, "time")}`;
    return (
        <Touchable
            onPress={() => navigation.navigate("OrderDetail", { orderId: visit.orderId })}
            className="flex-row items-center gap-3 rounded-card bg-surface p-3"
        >
            <View className="min-h-[52px] min-w-12 items-center justify-center rounded-notice bg-tintSoft px-1">
                <AppText variant="caption2" weight={600} color="tint">
                    {formatDate(visit.bookingAt, "month").toUpperCase()}
                </AppText>
                <AppText variant="title3" color="tint">
                    {toBeijingCalendar(visit.bookingAt).date()}
                </AppText>
            </View>
            <View className="flex-1">
                <AppText variant="caption1" color="labelSecondary">
                    {joinDetails(t("nextVisit"), weekdayAndTime)}
                </AppText>
                <AppText variant="subhead" weight={600} numberOfLines={2}>
                    {visit.title}
                </AppText>
                <AppText variant="caption1" color="labelSecondary" numberOfLines={1}>
                    {visit.clinicName}
                </AppText>
            </View>
            <View className="h-10 w-10 items-center justify-center rounded-full bg-tintFill">
                <Icon name="qr-code" color="onTint" />
            </View>
        </Touchable>
    );
}

export function PatientOverview({ user }: { user: User }): ReactNode {
    const { t } = useTranslation("profile");
    const { data: summary, refetch } = useProfileSummary();
    useRefetchOnFocus(refetch);
    const figures = (["orderCount", "diaryCount", "activePolicyCount"] as const).map((name) => ({
        value: summary?.[name] ?? UNKNOWN_FIGURE,
        label: t(`figures.${name}`),
    }));
    return (
        <>
            <AccountCard user={user}>
                <View className="py-2.5">
                    <FigureRow figures={figures} />
                </View>
            </AccountCard>
            {summary?.nextVisit && <NextVisitCard visit={summary.nextVisit} />}
        </>
    );
}
