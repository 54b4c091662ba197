import type { Clinic } from "@/types/catalog";
import { toBeijingCalendar, type Instant } from "./time";

type OpeningHours = Clinic["openingHours"];

type OpeningStatus = { state: "open" | "opensLater"; time: string } | { state: "closed" };

/** Consecutive weekdays (0 is Sunday) with the same hours. `hours` is undefined on closed days. */
interface WeekdayRange {
    firstWeekday: number;
    lastWeekday: number;
    hours: string | undefined;
}

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

/** Returns whether a clinic is open at `instant`, in Beijing time. */
export function getOpeningStatus(openingHours: OpeningHours, instant: Instant): OpeningStatus {
    const calendar = toBeijingCalendar(instant);
    const time = calendar.format("HH:mm");
    const today = openingHours.find(({ weekday }) => weekday === calendar.day());
    if (!today || time >= today.closesAt) return { state: "closed" };
    return time < today.opensAt
        ? { state: "opensLater", time: today.opensAt }
        : { state: "open", time: today.closesAt };
}

export function groupWeekdays(openingHours: OpeningHours): WeekdayRange[] {
    const ranges: WeekdayRange[] = [];
    for (const weekday of WEEKDAYS_FROM_MONDAY) {
        const entry = openingHours.find((candidate) => candidate.weekday === weekday);
        const hours = entry && `${entry.opensAt}–${entry.closesAt}`;
        const lastRange = ranges.at(-1);
        if (lastRange && lastRange.hours === hours) lastRange.lastWeekday = weekday;
        else ranges.push({ firstWeekday: weekday, lastWeekday: weekday, hours });
    }
    return ranges;
}
