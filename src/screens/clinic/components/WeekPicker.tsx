import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import { parseBeijingTime, toBeijingCalendar } from "@/utils/time";
import { addDays, listWeekDates } from "../calendar";
import { PeriodStepper } from "./PeriodStepper";

interface WeekPickerProps {
    date: string;
    currentDate: string;
    onChange(date: string): void;
}

export function WeekPicker({ date, currentDate, onChange }: WeekPickerProps): ReactNode {
    const { formatDate } = useDateFormat();

    function renderDay(weekDate: string): ReactNode {
        const instant = parseBeijingTime(weekDate);
        const isSelected = weekDate === date;
        const unselectedColor = weekDate === currentDate ? "tint" : "label";
        return (
            <Touchable
                key={weekDate}
                role="tab"
                aria-selected={isSelected}
                accessibilityLabel={formatDate(instant, "weekdayDate")}
                onPress={() => onChange(weekDate)}
                className={clsx("flex-1 items-center gap-0.5 rounded-image py-2", isSelected && "bg-tintFill")}
            >
                <AppText
                    variant="caption1"
                    color={isSelected ? "onTint" : "labelSecondary"}
                    maxFontSizeMultiplier={1.2}
                >
                    {formatDate(instant, "weekday")}
                </AppText>
                <AppText variant="title3" color={isSelected ? "onTint" : unselectedColor} maxFontSizeMultiplier={1.2}>
                    {toBeijingCalendar(instant).date()}
                </AppText>
            </Touchable>
        );
    }

    // On a narrow screen the picker spans the full width, so that each day keeps a 44-point target.
    return (
        <View className="rounded-card bg-surface pb-2 max-[359px]:-mx-4 max-[359px]:rounded-none">
            <PeriodStepper
                title={formatDate(parseBeijingTime(date), "monthYear")}
                unit="week"
                onStep={(direction) => onChange(addDays(date, direction * 7))}
            />
            <View role="tablist" className="flex-row px-2 max-[359px]:px-1.5">
                {listWeekDates(date).map(renderDay)}
            </View>
        </View>
    );
}
