import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { RowsSkeleton } from "@/components/feedback/Skeleton";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow, RadioRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useEligibleOrders } from "@/hooks/useDiaries";
import { useTreatmentOptions } from "@/hooks/useTreatments";
import { CATEGORIES, type Category } from "@/types/category";
import type { DraftSubject } from "@/types/diaryDraft";
import { countDaysSince, toOrderSubject, toTreatmentSubject } from "@/utils/diaryDraft";
import { joinDetails, preventLineBreaks } from "@/utils/text";
import { TreatmentThumbnail } from "../components/TreatmentThumbnail";

interface SubjectOptionsProps {
    subject: DraftSubject;
    /** `dayNumber` is today's day number, where an order gives the date of the treatment. */
    onSelect(subject: DraftSubject, dayNumber?: number): void;
}

function OrderOptions({ subject, onSelect }: SubjectOptionsProps): ReactNode {
    const { t } = useTranslation("diaries");
    const { formatDate } = useDateFormat();
    return (
        <QueryBoundary query={useEligibleOrders()} skeleton={<RowsSkeleton rowCount={1} />}>
            {(orders) => (
                <ListGroup>
                    {orders.length === 0 && <ListRow label={t("editor.noOrders")} labelColor="labelSecondary" />}
                    {orders.map((order) => (
                        <RadioRow
                            key={order.id}
                            label={order.title}
                            detail={joinDetails(
                                order.clinicName,
                                preventLineBreaks(formatDate(order.redeemedAt, "day")),
                            )}
                            leading={<TreatmentThumbnail photoKey={order.treatmentPhotoKey} />}
                            isSelected={subject.orderId === order.id}
                            onPress={() => onSelect(toOrderSubject(order), countDaysSince(order.redeemedAt))}
                        />
                    ))}
                </ListGroup>
            )}
        </QueryBoundary>
    );
}

function TreatmentOptions({ subject, onSelect }: SubjectOptionsProps): ReactNode {
    const { t } = useTranslation();
    const query = useTreatmentOptions();
    const [chosenCategory, setChosenCategory] = useState<Category>();
    const category = chosenCategory ?? query.data?.find(({ id }) => id === subject.treatmentId)?.category ?? "eye";
    return (
        <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={2} />}>
            {(treatments) => (
                <View className="gap-2.5">
                    <HorizontalScroller className="gap-2">
                        {CATEGORIES.map((option) => (
                            <Chip
                                key={option}
                                label={t(`categories.${option}`)}
                                isSelected={option === category}
                                onPress={() => setChosenCategory(option)}
                            />
                        ))}
                    </HorizontalScroller>
                    <ListGroup>
                        {treatments
                            .filter((treatment) => treatment.category === category)
                            .map((treatment) => (
                                <RadioRow
                                    key={treatment.id}
                                    label={treatment.name}
                                    isSelected={!subject.orderId && subject.treatmentId === treatment.id}
                                    onPress={() => onSelect(toTreatmentSubject(treatment))}
                                />
                            ))}
                    </ListGroup>
                </View>
            )}
        </QueryBoundary>
    );
}

export function SubjectSheet({
    isOpen,
    onClose,
    ...optionProps
}: SubjectOptionsProps & { isOpen: boolean; onClose(): void }): ReactNode {
    const { t } = useTranslation("diaries");
    return (
        <Sheet title={t("editor.subjectLabel")} isOpen={isOpen} onClose={onClose}>
            <GroupLabel>{t("editor.ordersGroup")}</GroupLabel>
            <OrderOptions {...optionProps} />
            <GroupLabel>{t("editor.treatmentsGroup")}</GroupLabel>
            <TreatmentOptions {...optionProps} />
        </Sheet>
    );
}
