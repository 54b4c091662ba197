import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Notice } from "@/components/feedback/Notice";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AppText } from "@/components/text/AppText";
import { useCompareColumns, type CompareColumn } from "@/hooks/useCompareColumns";
import {
    clearCompareItems,
    MAX_COMPARE_COUNT,
    MIN_COMPARE_COUNT,
    useCompareStore,
    type CompareItem,
} from "@/stores/compare";
import { joinDetails } from "@/utils/text";
import { findSharedTitle, haveSameTreatment } from "./compareRows";
import { CompareColumnAction } from "./components/CompareColumnAction";
import { CompareColumnHeader } from "./components/CompareColumnHeader";
import { CompareSkeleton } from "./components/CompareSkeleton";
import { CompareTable } from "./components/CompareTable";

function AddAnotherButton({ columns }: { columns: CompareColumn[] }): ReactNode {
    const { t } = useTranslation("discovery");
    const navigation = useNavigation();
    const treatmentName = columns[0]?.record?.listing?.treatment.name;

    function openCandidateList(): void {
        if (columns[0]?.item.kind === "clinic") navigation.navigate("ClinicList");
        else navigation.navigate("Search", { query: treatmentName });
    }

    const label = t(columns.length < MIN_COMPARE_COUNT ? "compare.addOneMore" : "compare.add");
    return <Button variant="tinted" icon="add" label={label} onPress={openCandidateList} />;
}

function Comparison({ items, kind }: { items: CompareItem[]; kind: CompareItem["kind"] }): ReactNode {
    const { t } = useTranslation(["discovery", "common"]);
    const query = useCompareColumns(items);
    const footer = query.data && (
        <ActionBar>
            {query.data.map((column) => (
                <CompareColumnAction key={column.item.id} column={column} />
            ))}
        </ActionBar>
    );

    function renderColumns(columns: CompareColumn[]): ReactNode {
        const isIncomplete = columns.length < MIN_COMPARE_COUNT;
        const countLabel = t(`compare.count.${kind}`, { itemCount: columns.length, max: MAX_COMPARE_COUNT });
        return (
            <>
                <AppText
                    variant="footnote"
                    color="labelSecondary"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.2}
                    className="-mt-1.5 px-4 pb-1.5 text-center"
                >
                    {joinDetails(findSharedTitle(columns), countLabel)}
                </AppText>
                <View className="flex-row gap-1 px-[22px] pb-2.5 pt-1">
                    {columns.map((column) => (
                        <CompareColumnHeader key={column.item.id} column={column} />
                    ))}
                </View>
                <ScrollContent onRefresh={query.refetch}>
                    {isIncomplete && <AddAnotherButton columns={columns} />}
                    {!haveSameTreatment(columns) && <Notice text={t("compare.differentTreatments")} />}
                    <CompareTable columns={columns} />
                    <AppText variant="caption1" color="labelSecondary" className="px-3.5 text-center">
                        {t("compare.note")}
                    </AppText>
                    {!isIncomplete && columns.length < MAX_COMPARE_COUNT && <AddAnotherButton columns={columns} />}
                </ScrollContent>
            </>
        );
    }

    return (
        <Screen
            title={t("compare.title")}
            headerRight={
                <Button
                    variant="plain"
                    size="medium"
                    label={t("common:actions.clear")}
                    onPress={clearCompareItems}
                    className="-mr-3.5"
                />
            }
            footer={footer}
        >
            <QueryBoundary query={query} skeleton={<CompareSkeleton columnCount={items.length} />}>
                {renderColumns}
            </QueryBoundary>
        </Screen>
    );
}

export function CompareScreen(): ReactNode {
    const { t } = useTranslation("discovery");
    const navigation = useNavigation();
    const items = useCompareStore((state) => state.items);
    const kind = items[0]?.kind;
    if (kind) return <Comparison key={kind} items={items} kind={kind} />;
    return (
        <Screen title={t("compare.title")}>
            <EmptyState
                artworkName="clinic"
                title={t("compare.emptyTitle")}
                text={t("compare.emptyText")}
                action={{
                    label: t("compare.emptyAction"),
                    onPress: () => navigation.navigate("Search", undefined, { pop: true }),
                }}
            />
        </Screen>
    );
}
