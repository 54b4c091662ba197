import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/text/AppText";
import type { BookingDay } from "@/types/orders";
import { SlotGrid } from "./SlotGrid";
import { WeekStrip } from "./WeekStrip";

interface SlotPickerProps {
    days: BookingDay[];
    /** The selected start time, in ISO 8601. */
    value: string | undefined;
    onChange(startsAt: string | undefined): void;
}

export function SlotPicker({ days, value, onChange }: SlotPickerProps): ReactNode {
    const { t } = useTranslation("orders");
    // Opens on the first free day after today, because a booking for today forgoes the automatic refund.
    const [dayIndex, setDayIndex] = useState(() =>
        Math.max(
            0,
            days.findIndex((day, index) => index > 0 && day.slots.some(({ isFree }) => isFree)),
        ),
    );
    const slots = days[dayIndex]?.slots ?? [];

    function selectDay(index: number): void {
        setDayIndex(index);
        onChange(undefined);
    }

    return (
        <>
            <WeekStrip days={days} selectedIndex={dayIndex} onSelect={selectDay} />
            {slots.length > 0 ? (
                <SlotGrid slots={slots} value={value} onChange={onChange} />
            ) : (
                <AppText variant="subhead" color="labelSecondary" className="px-6 py-8 text-center">
                    {t("booking.noSlots")}
                </AppText>
            )}
        </>
    );
}
