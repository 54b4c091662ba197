import dayjs, { type Dayjs } from "dayjs";
import "dayjs/locale/zh-cn";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const BEIJING_OFFSET_HOURS = 8;

export type Instant = Date | string | number;

/** Returns a UTC-mode Dayjs whose calendar fields equal the Beijing time of `instant`. For reading and formatting only. */
export function toBeijingCalendar(instant: Instant): Dayjs {
    return dayjs.utc(instant).add(BEIJING_OFFSET_HOURS, "hour");
}

/** Returns the Beijing calendar date of `instant` as YYYY-MM-DD. */
export function formatBeijingDate(instant: Instant): string {
    return toBeijingCalendar(instant).format("YYYY-MM-DD");
}

/** Returns the instant of `time` (HH:mm) on `date` (YYYY-MM-DD) in Beijing. */
export function parseBeijingTime(date: string, time = "00:00"): Date {
    return new Date(`${date}T${time}:00+08:00`);
}
