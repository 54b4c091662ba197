import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ColorName } from "@/theme/tokens";
import type { BookingDay } from "@/types/orders";
import { parseBeijingTime, toBeijingCalendar } from "@/utils/time";

const DAYS_PER_WEEK = 7;

function DayButton({ day, isSelected, onPress }: { day: BookingDay; isSelected: boolean; onPress(): void }): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const date = parseBeijingTime(day.date);
    const freeCount = day.slots.filter(({ isFree }) => isFree).length;
    const unavailableText = t(day.slots.length > 0 ? "booking.full" : "booking.closed");
    const availability = freeCount > 0 ? t("booking.freeCount", { count: freeCount }) : unavailableText;

    function selectColor(availableColor: ColorName): ColorName {
        if (isSelected) return "onTint";
        return freeCount > 0 ? availableColor : "labelSecondary";
    }

    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={`${formatDate(date, "weekdayDate")}, ${availability}`}
            onPress={onPress}
            className={clsx("flex-1 items-center gap-0.5 rounded-image py-2", isSelected && "bg-tintFill")}
        >
            <AppText variant="caption1" color={selectColor("labelSecondary")} maxFontSizeMultiplier={1.2}>
                {formatDate(date, "weekday")}
            </AppText>
            <AppText variant="title3" color={selectColor("label")} maxFontSizeMultiplier={1.2}>
                {toBeijingCalendar(date).date()}
            </AppText>
            <AppText variant="caption2" weight={500} color={selectColor("success")} maxFontSizeMultiplier={1.1}>
                {availability}
            </AppText>
        </Touchable>
    );
}

interface WeekStripProps {
    days: BookingDay[];
    selectedIndex: number;
    onSelect(index: number): void;
}

/** Shows the seven days of `days` that include the selected one. */
export function WeekStrip({ days, selectedIndex, onSelect }: WeekStripProps): ReactNode {
    const { t } = useTranslation("orders");
    const { formatDate } = useDateFormat();
    const startIndex = selectedIndex - (selectedIndex % DAYS_PER_WEEK);
    const endIndex = startIndex + DAYS_PER_WEEK;
    const selectedDay = days[selectedIndex];
    return (
        <View>
            <View className="flex-row items-center">
                <AppText variant="headline" role="heading" className="flex-1">
                    {selectedDay && formatDate(parseBeijingTime(selectedDay.date), "monthYear")}
                </AppText>
                <IconButton
                    icon="chevron-back"
                    label={t("booking.previousWeek")}
                    variant="plain"
                    color="tint"
                    disabled={startIndex === 0}
                    onPress={() => onSelect(startIndex - DAYS_PER_WEEK)}
                />
                <IconButton
                    icon="chevron-forward"
                    label={t("booking.nextWeek")}
                    variant="plain"
                    color="tint"
                    disabled={endIndex >= days.length}
                    onPress={() => onSelect(endIndex)}
                />
            </View>
            <View role="tablist" className="flex-row max-[359px]:-mx-2.5">
                {days.slice(startIndex, endIndex).map((day, offset) => (
                    <DayButton
                        key={day.date}
                        day={day}
                        isSelected={day === selectedDay}
                        onPress={() => onSelect(startIndex + offset)}
                    />
                ))}
            </View>
        </View>
    );
}
