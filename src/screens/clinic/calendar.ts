import { DAY_MS, formatBeijingDate, parseBeijingTime, toBeijingCalendar } from "@/utils/time";

// Dates are Beijing dates as YYYY-MM-DD, and months are YYYY-MM.

export function addDays(date: string, dayCount: number): string {
    return formatBeijingDate(parseBeijingTime(date).getTime() + dayCount * DAY_MS);
}

/** Returns the dates of the week that holds `date`, from Monday. */
export function listWeekDates(date: string): string[] {
    const daysSinceMonday = (toBeijingCalendar(parseBeijingTime(date)).day() + 6) % 7;
    return Array.from({ length: 7 }, (_, index) => addDays(date, index - daysSinceMonday));
}

export function getMonthStart(month: string): Date {
    return parseBeijingTime(`${month}-01`);
}

export function addMonths(month: string, monthCount: number): string {
    return toBeijingCalendar(getMonthStart(month)).add(monthCount, "month").format("YYYY-MM");
}

export function getCurrentDate(): string {
    return formatBeijingDate(Date.now());
}

export function getCurrentMonth(): string {
    return toBeijingCalendar(Date.now()).format("YYYY-MM");
}
