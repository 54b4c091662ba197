import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SkeletonBlock } from "@/components/feedback/Skeleton";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { ListGroup } from "@/components/layout/ListGroup";
import { PagedList } from "@/components/layout/PagedList";
import { AppText } from "@/components/text/AppText";
import { useCity } from "@/hooks/useCity";
import { useDayLabel } from "@/hooks/useDayLabel";
import { useRecoveryEntries, useRecoverySummary } from "@/hooks/useEvidence";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useTreatment } from "@/hooks/useTreatments";
import { getSentenceGap } from "@/utils/text";
import { RecoveryEntryCard, RecoveryEntrySkeleton } from "./RecoveryEntryCard";
import { TreatmentOption } from "./TreatmentOption";

const MILESTONE_DAYS = [0, 1, 3, 7, 14, 30, 60, 90];
const DEFAULT_DAY_NUMBER = 7;
/** About this many day chips fit on a small phone without scrolling. */
const VISIBLE_CHIP_COUNT = 4;

/** The milestones, and `initialDayNumber` too. A late one leads the row, where it is visible without scrolling. */
function listSelectableDays(initialDayNumber: number): number[] {
    const otherDays = MILESTONE_DAYS.filter((day) => day !== initialDayNumber);
    const days = [initialDayNumber, ...otherDays];
    const isLate = otherDays.filter((day) => day < initialDayNumber).length >= VISIBLE_CHIP_COUNT;
    return isLate ? days : days.sort((left, right) => left - right);
}

function DaySummary({ treatmentId, dayNumber }: { treatmentId: string; dayNumber: number }): ReactNode {
    const { t } = useTranslation("evidence");
    const { data: summary } = useRecoverySummary({ treatmentId, dayNumber });
    if (!summary || dayNumber === 0) return null;
    const { diaryCount, isDiaryCountCapped, fromDayNumber, toDayNumber } = summary;
    const dayRange = t("recovery.dayRange", { from: fromDayNumber, to: toDayNumber });
    return (
        <View className="gap-0.5 pb-3">
            <AppText variant="headline" role="heading">
                {isDiaryCountCapped
                    ? t("recovery.cappedDiaryCount", { diaryCount, dayNumber })
                    : t("recovery.diaryCount", { count: diaryCount, dayNumber })}
            </AppText>
            <AppText variant="footnote" color="labelSecondary">
                {dayRange + getSentenceGap(dayRange) + t("recovery.note")}
            </AppText>
        </View>
    );
}

interface RecoveryEntriesProps {
    treatmentId: string;
    initialDayNumber?: number;
    onChangeTreatment(): void;
}

export function RecoveryEntries(props: RecoveryEntriesProps): ReactNode {
    const { treatmentId, initialDayNumber = DEFAULT_DAY_NUMBER, onChangeTreatment } = props;
    const { t } = useTranslation("evidence");
    const getDayLabel = useDayLabel();
    const isNarrow = useIsNarrowScreen();
    const [dayNumber, setDayNumber] = useState(initialDayNumber);
    const { data: treatment, isLoading } = useTreatment(treatmentId, useCity().code);
    const entriesQuery = useRecoveryEntries({ treatmentId, dayNumber });
    return (
        <>
            <View className="px-4">
                {isLoading && <SkeletonBlock className="h-[60px] rounded-card" />}
                {treatment && (
                    <ListGroup>
                        <TreatmentOption
                            treatment={treatment}
                            value={isNarrow ? undefined : t("recovery.change")}
                            onPress={onChangeTreatment}
                        />
                    </ListGroup>
                )}
                <HorizontalScroller className="gap-2 py-3">
                    {listSelectableDays(initialDayNumber).map((day) => (
                        <Chip
                            key={day}
                            label={getDayLabel(day)}
                            isSelected={day === dayNumber}
                            onPress={() => setDayNumber(day)}
                        />
                    ))}
                </HorizontalScroller>
            </View>
            <PagedList
                key={dayNumber}
                query={entriesQuery}
                header={
                    entriesQuery.data?.length ? (
                        <DaySummary treatmentId={treatmentId} dayNumber={dayNumber} />
                    ) : undefined
                }
                skeleton={<RecoveryEntrySkeleton />}
                renderItem={(entry) => <RecoveryEntryCard entry={entry} />}
                empty={<EmptyState title={t("recovery.emptyTitle")} text={t("recovery.emptyText")} />}
            />
        </>
    );
}
