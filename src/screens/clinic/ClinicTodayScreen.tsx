import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/button/Touchable";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";
import { FigureRow } from "@/components/layout/FigureRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Avatar } from "@/components/photo/Avatar";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useClinicBookings, useClinicToday, useRefreshConsole, useUnconfirmedBookings } from "@/hooks/useClinicConsole";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useOwnListings } from "@/hooks/useOwnListings";
import { useOwnClinic } from "@/hooks/useProviders";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import type { Schemas } from "@/types/api";
import { selectText } from "@/utils/bilingualText";
import { joinDetails } from "@/utils/text";
import { parseBeijingTime } from "@/utils/time";
import { getCurrentDate } from "./calendar";
import { BookingList } from "./components/BookingList";
import { ScanBanner } from "./components/ScanBanner";

function TodaySkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            <SkeletonBlock className="h-16 rounded-card" />
            <SkeletonBlock className="h-20 rounded-card" />
            <SkeletonBlock className="my-2 h-5 w-1/3 rounded-full" />
            <SkeletonBlock className="h-32 rounded-card" />
            <SkeletonBlock className="my-2 h-5 w-1/3 rounded-full" />
            <SkeletonBlock className="h-56 rounded-card" />
        </Skeleton>
    );
}

/** Renders nothing while the clinic has a listing on sale. */
function NothingOnSaleRow(): ReactNode {
    const { t } = useTranslation("clinic");
    const navigation = useNavigation();
    if (useOwnListings(true).data?.length !== 0) return null;
    return (
        <ListGroup>
            <ListRow
                icon="pricetags"
                iconColor="star"
                label={t("listings.empty.active.title")}
                detail={t("today.nothingOnSaleText")}
                onPress={() => navigation.navigate("Tabs", { screen: "ClinicListings" })}
            />
        </ListGroup>
    );
}

function TodayContent({ today }: { today: Schemas["ClinicToday"] }): ReactNode {
    const { t } = useTranslation("clinic");
    const navigation = useNavigation();
    const unconfirmedBookings = useUnconfirmedBookings();
    const todayBookings = useClinicBookings(today.date);
    return (
        <>
            <Card className="py-3">
                <FigureRow
                    figures={[
                        { value: today.bookingCount, label: t("today.bookings") },
                        { value: today.unconfirmedCount, label: t("today.toConfirm"), color: "warning" },
                        { value: today.redeemedCount, label: t("today.redeemed"), color: "success" },
                    ]}
                />
            </Card>
            <ScanBanner onPress={() => navigation.navigate("Tabs", { screen: "ClinicRedeem" })} />
            <NothingOnSaleRow />
            <SectionHeader title={t("today.toConfirm")} />
            <BookingList
                query={unconfirmedBookings}
                listDate={today.date}
                empty={
                    <ListGroup>
                        <ListRow
                            icon="checkmark-done"
                            iconColor="green"
                            label={t("today.allAnswered")}
                            detail={t("today.allAnsweredText")}
                        />
                    </ListGroup>
                }
            />
            <SectionHeader
                title={t("today.schedule")}
                action={{ label: t("today.allDays"), onPress: () => navigation.navigate("ClinicBookings") }}
            />
            <BookingList
                query={todayBookings}
                listDate={today.date}
                empty={
                    <ListGroup>
                        <ListRow
                            icon="calendar"
                            iconColor="gray"
                            label={t("today.noBookings")}
                            detail={t("today.noBookingsText")}
                        />
                    </ListGroup>
                }
            />
        </>
    );
}

export function ClinicTodayScreen(): ReactNode {
    const { t } = useTranslation(["clinic", "common"]);
    const navigation = useNavigation();
    const { formatDate } = useDateFormat();
    const today = useClinicToday();
    const clinic = useOwnClinic().data;
    const refreshConsole = useRefreshConsole();
    useRefetchOnFocus(refreshConsole);

    const clinicName = clinic && selectText(clinic.name, clinic.nameEn);
    return (
        <Screen
            title={t("common:tabs.ClinicToday")}
            subtitle={joinDetails(
                clinicName,
                formatDate(parseBeijingTime(today.data?.date ?? getCurrentDate()), "weekdayDate"),
            )}
            headerRight={
                clinic && (
                    <Touchable
                        accessibilityLabel={t("profile.title")}
                        onPress={() => navigation.navigate("ClinicProfileEditor")}
                    >
                        <Avatar name={clinic.name} photoKey={clinic.photoKeys[0]} />
                    </Touchable>
                )
            }
        >
            <ScrollContent onRefresh={refreshConsole}>
                <QueryBoundary query={today} skeleton={<TodaySkeleton />}>
                    {(data) => <TodayContent today={data} />}
                </QueryBoundary>
            </ScrollContent>
        </Screen>
    );
}
