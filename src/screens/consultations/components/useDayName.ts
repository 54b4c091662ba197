import { useTranslation } from "react-i18next";
import { DAY_MS, formatBeijingDate, type Instant } from "@/utils/time";

const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1 };

type DayName = keyof typeof DAY_OFFSETS;

/** Returns undefined for any other Beijing calendar day. */
export function getDayName(instant: Instant): DayName | undefined {
    const dayNames = Object.keys(DAY_OFFSETS) as DayName[];
    return dayNames.find(
        (dayName) => formatBeijingDate(Date.now() + DAY_OFFSETS[dayName] * DAY_MS) === formatBeijingDate(instant),
    );
}

/** Returns a function that gives "Yesterday", "Today" or "Tomorrow", or undefined for another day. */
export function useDayName(): (instant: Instant) => string | undefined {
    const { t } = useTranslation("consultations");
    return (instant) => {
        const dayName = getDayName(instant);
        return dayName && t(`days.${dayName}`);
    };
}
