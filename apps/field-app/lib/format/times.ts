import { tzOffset } from "@date-fns/tz";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@kerbhound/domain/durations";

/** "8 s", "42 min", "3 h", "2 days". Never negative. */
export function formatSpan(ms: number): string {
  if (ms < MINUTE_MS) return `${Math.max(0, Math.floor(ms / SECOND_MS))} s`;
  if (ms < HOUR_MS) return `${Math.floor(ms / MINUTE_MS)} min`;
  return ms < 2 * DAY_MS ? `${Math.floor(ms / HOUR_MS)} h` : `${Math.floor(ms / DAY_MS)} days`;
}

export function formatAge(atMs: number, nowMs: number): string {
  return nowMs - atMs < 2 * SECOND_MS ? "just now" : `${formatSpan(nowMs - atMs)} ago`;
}

/** "4:07". */
export function formatCountdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

const NEARBY_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

const inUtc = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat("en-GB", { timeZone: "UTC", ...options });
const weekdayAndDate = inUtc({ weekday: "short", day: "numeric", month: "short" });
const dateAndYear = inUtc({ day: "numeric", month: "short", year: "numeric" });

/** The time that reads in UTC as `atMs` does in the zone. */
function wallClockMs(atMs: number, timezone: string): number {
  return atMs + tzOffset(timezone, new Date(atMs)) * MINUTE_MS;
}

/** "Today 02:14" or "Mon 4 Jan 02:14", on the fleet's clock whatever the phone's is set to. */
export function formatMoment(atMs: number, nowMs: number, timezone: string): string {
  const wallMs = wallClockMs(atMs, timezone);
  const days = Math.floor(wallMs / DAY_MS) - Math.floor(wallClockMs(nowMs, timezone) / DAY_MS);
  const day =
    NEARBY_DAYS[days] ?? (Math.abs(days) < 180 ? weekdayAndDate : dateAndYear).format(wallMs);
  return `${day} ${new Date(wallMs).toISOString().slice(11, 16)}`;
}

/** "America/New_York" is "New York". */
export function cityOfZone(timezone: string): string {
  return timezone.replace(/.*\//, "").replaceAll("_", " ");
}
