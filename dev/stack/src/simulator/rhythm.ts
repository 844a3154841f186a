import { HOUR_MS } from "@kerbhound/domain/durations";

import { CHICAGO_TIMEZONE } from "../fleets/chicago.ts";

// Riding in each hour from midnight, in tenths of an average hour's.
const WEEKDAY = [
  3, 2, 1, 1, 1, 2, 6, 14, 19, 11, 8, 10, 13, 12, 11, 13, 18, 24, 20, 14, 11, 8, 6, 4,
];
const WEEKEND = [
  8, 6, 4, 2, 1, 1, 2, 3, 6, 10, 15, 19, 21, 22, 22, 22, 21, 19, 17, 14, 12, 11, 10, 9,
];

const localHour = new Intl.DateTimeFormat("en-US", {
  timeZone: CHICAGO_TIMEZONE,
  hour: "numeric",
  hourCycle: "h23",
});
const localDay = new Intl.DateTimeFormat("en-US", { timeZone: CHICAGO_TIMEZONE, weekday: "short" });
const levelByHour = new Map<number, number>();

/** How busy Chicago's streets are at a moment, where 1 is the week's average. */
export function busyness(ms: number): number {
  const hour = Math.floor(ms / HOUR_MS);
  let level = levelByHour.get(hour);
  if (level === undefined) {
    const day = ["Sat", "Sun"].includes(localDay.format(ms)) ? WEEKEND : WEEKDAY;
    level = (day[Number(localHour.format(ms))] as number) / 10;
    levelByHour.set(hour, level);
  }
  return level;
}

/** The moment since which there has been as much riding as in so many average hours. */
export function busyHoursBefore(ms: number, hours: number): number {
  const hourStartMs = (Math.ceil(ms / HOUR_MS) - 1) * HOUR_MS;
  const level = busyness(hourStartMs);
  const inThisHour = ((ms - hourStartMs) / HOUR_MS) * level;
  return hours <= inThisHour
    ? ms - (hours / level) * HOUR_MS
    : busyHoursBefore(hourStartMs, hours - inThisHour);
}
