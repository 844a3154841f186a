import { DAY_MS, HOUR_MS } from "@kerbhound/domain/durations";

/** A formatter takes far longer to make than to use, so each zone's is kept. */
function timeWriter(options: Intl.DateTimeFormatOptions): (ms: number, timeZone: string) => string {
  const formats = new Map<string, Intl.DateTimeFormat>();
  return (ms, timeZone) => {
    const format =
      formats.get(timeZone) ?? new Intl.DateTimeFormat("en-GB", { ...options, timeZone });
    formats.set(timeZone, format);
    return format.format(ms);
  };
}

const CLOCK = { hour: "2-digit", minute: "2-digit" } as const;

/** "07:00" */
export const clockTime = timeWriter(CLOCK);

/** "Tue 5 Jan, 14:20" */
export const dayAndTime = timeWriter({
  ...CLOCK,
  weekday: "short",
  day: "numeric",
  month: "short",
});

/** "1 ride", "2 rides" */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Rounded down: "30 hours", "3 days". */
export function timeSpan(ms: number): string {
  return ms < 2 * DAY_MS
    ? counted(Math.floor(ms / HOUR_MS), "hour")
    : counted(Math.floor(ms / DAY_MS), "day");
}

/** Joins the sentences that apply. */
export function sentences(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" ");
}
