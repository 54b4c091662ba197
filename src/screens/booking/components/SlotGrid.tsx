import { clsx } from "clsx";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/text/AppText";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { BookingDay } from "@/types/orders";
import { toBeijingCalendar } from "@/utils/time";

type Slot = BookingDay["slots"][number];

const PERIODS = [
    { name: "morning", startHour: 0, endHour: 12 },
    { name: "afternoon", startHour: 12, endHour: 18 },
    { name: "evening", startHour: 18, endHour: 24 },
] as const;

const SLOT_STYLES = {
    selected: { className: "bg-tintFill", color: "onTint", weight: 600, textDecorationLine: "none" },
    free: { className: "bg-surface", color: "label", weight: 500, textDecorationLine: "none" },
    taken: { className: "bg-fillStrong", color: "labelSecondary", weight: 400, textDecorationLine: "line-through" },
} as const;

function SlotButton({ slot, isSelected, onPress }: { slot: Slot; isSelected: boolean; onPress(): void }): ReactNode {
    const { formatDate } = useDateFormat();
    const availability = slot.isFree ? "free" : "taken";
    const { className, color, weight, textDecorationLine } = SLOT_STYLES[isSelected ? "selected" : availability];
    return (
        <View className="w-1/4 p-1">
            <Touchable
                role="radio"
                aria-checked={isSelected}
                disabled={!slot.isFree}
                onPress={onPress}
                className={clsx("min-h-11 items-center justify-center rounded-notice", className)}
            >
                <AppText
                    variant="subhead"
                    color={color}
                    weight={weight}
                    style={{ textDecorationLine }}
                    maxFontSizeMultiplier={1.4}
                >
                    {formatDate(slot.startsAt, "time")}
                </AppText>
            </Touchable>
        </View>
    );
}

interface SlotGridProps {
    slots: Slot[];
    value: string | undefined;
    onChange(startsAt: string): void;
}

export function SlotGrid({ slots, value, onChange }: SlotGridProps): ReactNode {
    const { t } = useTranslation("orders");
    return PERIODS.map(({ name, startHour, endHour }) => {
        const periodSlots = slots.filter(({ startsAt }) => {
            const hour = toBeijingCalendar(startsAt).hour();
            return hour >= startHour && hour < endHour;
        });
        if (periodSlots.length === 0) return null;
        return (
            <Fragment key={name}>
                <GroupLabel>{t(`booking.${name}`)}</GroupLabel>
                <View role="radiogroup" aria-label={t(`booking.${name}`)} className="-m-1 flex-row flex-wrap">
                    {periodSlots.map((slot) => (
                        <SlotButton
                            key={slot.startsAt}
                            slot={slot}
                            isSelected={slot.startsAt === value}
                            onPress={() => onChange(slot.startsAt)}
                        />
                    ))}
                </View>
            </Fragment>
        );
    });
}
