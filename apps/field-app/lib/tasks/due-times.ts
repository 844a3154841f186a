import { TZDate } from "@date-fns/tz";
import { HOUR_MS, MINUTE_MS } from "@kerbhound/domain/durations";
import { addDays } from "date-fns/addDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getISODay } from "date-fns/getISODay";
import { startOfMonth } from "date-fns/startOfMonth";

export const MINUTE_STEP = 5;
const MORNING_HOUR = 7;

/** Rounded up to a time that the picker offers. */
export function hoursFrom(nowMs: number, hours: number): number {
  const step = MINUTE_STEP * MINUTE_MS;
  return Math.ceil((nowMs + hours * HOUR_MS) / step) * step;
}

/** That day at that time, on the day's own clock. */
export function atTime(day: TZDate, hours: number, minutes: number): TZDate {
  return new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes, day.timeZone);
}

function nextMorning(nowMs: number, timezone: string): number {
  const now = new TZDate(nowMs, timezone);
  return atTime(addDays(now, now.getHours() < MORNING_HOUR ? 0 : 1), MORNING_HOUR, 0).getTime();
}

export const QUICK_DUE_TIMES = [
  ...[1, 2, 4].map((hours) => ({
    label: `In ${hours} h`,
    after: (nowMs: number) => hoursFrom(nowMs, hours),
  })),
  { label: "By 07:00", after: nextMorning },
];

/** Six weeks, each from Monday. Other months' days are null. */
export function weeksOfMonth(month: TZDate): (TZDate | null)[][] {
  const first = startOfMonth(month);
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const offset = week * 7 + weekday - (getISODay(first) - 1);
      return offset >= 0 && offset < getDaysInMonth(first) ? addDays(first, offset) : null;
    }),
  );
}
