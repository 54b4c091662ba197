import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const BEIJING_OFFSET_HOURS = 8;

export interface Clock {
    now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function addMilliseconds(instant: Date, milliseconds: number): Date {
    return new Date(instant.getTime() + milliseconds);
}

/** Returns a UTC-mode Dayjs whose calendar fields equal the Beijing time of `instant`. For reading and formatting only. */
export function toBeijingCalendar(instant: Date): Dayjs {
    return dayjs.utc(instant).add(BEIJING_OFFSET_HOURS, "hour");
}

/** Returns the Beijing calendar date of `instant` as YYYY-MM-DD. */
export function formatBeijingDate(instant: Date): string {
    return toBeijingCalendar(instant).format("YYYY-MM-DD");
}

/** Returns the instant of `time` (HH:mm) on `date` (YYYY-MM-DD) in Beijing. */
export function parseBeijingTime(date: string, time = "00:00"): Date {
    return new Date(`${date}T${time}:00+08:00`);
}
