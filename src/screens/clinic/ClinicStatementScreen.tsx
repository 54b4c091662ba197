import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { FigureRow } from "@/components/layout/FigureRow";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { Separator } from "@/components/layout/Separator";
import { AppText } from "@/components/text/AppText";
import { useStatement, useStatementOrders } from "@/hooks/useClinicConsole";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";
import { addMonths, getCurrentMonth, getMonthStart } from "./calendar";
import { PeriodStepper } from "./components/PeriodStepper";
import { StatementRow } from "./components/StatementRow";

/** Shows dashes until `statement` has loaded. The list below shows the loading and error states. */
function StatementTotals({ statement }: { statement: Schemas["ClinicStatement"] | undefined }): ReactNode {
    const { t } = useTranslation("clinic");
    const formatTotal = (field: "net" | "collected" | "refunded" | "compensated"): string =>
        statement ? formatYuan(statement[field]) : "–";
    return (
        <View className="gap-3 px-3.5 pb-3.5">
            <View accessible>
                <AppText variant="largeTitle" maxFontSizeMultiplier={1.3}>
                    {formatTotal("net")}
                </AppText>
                <AppText variant="footnote" color="labelSecondary">
                    {statement ? t("statement.netOfOrders", { count: statement.orderCount }) : t("statement.net")}
                </AppText>
            </View>
            <Separator />
            <FigureRow
                figures={(["collected", "refunded", "compensated"] as const).map((field) => ({
                    value: formatTotal(field),
                    label: t(`statement.${field}`),
                }))}
            />
        </View>
    );
}

export function ClinicStatementScreen(): ReactNode {
    const { t } = useTranslation("clinic");
    const { formatDate } = useDateFormat();
    const [currentMonth] = useState(getCurrentMonth);
    const [month, setMonth] = useState(currentMonth);
    const statement = useStatement(month);
    const orders = useStatementOrders(month);

    function refetchAll(): ReturnType<typeof orders.refetch> {
        void statement.refetch();
        return orders.refetch();
    }

    return (
        <Screen title={t("statement.title")}>
            <PagedList
                query={{ ...orders, refetch: refetchAll }}
                layout="grouped"
                skeleton={<ListRowsSkeleton rowCount={6} />}
                renderItem={(order) => <StatementRow order={order} />}
                empty={
                    <EmptyState
                        icon="receipt-outline"
                        title={t("statement.emptyTitle")}
                        text={t("statement.emptyText")}
                    />
                }
                header={
                    <View className="gap-1.5 pb-3.5">
                        <View className="rounded-card bg-surface">
                            <PeriodStepper
                                title={formatDate(getMonthStart(month), "monthYear")}
                                unit="month"
                                isLast={month === currentMonth}
                                onStep={(direction) => setMonth(addMonths(month, direction))}
                            />
                            <StatementTotals statement={statement.data} />
                        </View>
                        <AppText variant="caption1" color="labelSecondary" className="px-3.5">
                            {t("statement.basis")}
                        </AppText>
                    </View>
                }
            />
        </Screen>
    );
}
