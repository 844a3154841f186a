export type Units = "metric" | "imperial";

const METRES_A_MILE = 1609.344;
const METRES_A_FOOT = 0.3048;
const wholeNumber = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });

/** Stands for a value that was never reported. */
export const NO_VALUE = "–";

export function formatCount(count: number): string {
  return wholeNumber.format(count);
}

/** "1 vehicle", "1,204 vehicles". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatBattery(batteryPct: number | null): string {
  return batteryPct === null ? NO_VALUE : `${batteryPct}%`;
}

export function distanceParts(metres: number, units: Units): { figure: string; unit: string } {
  const metric = units === "metric";
  const short = metric ? metres : metres / METRES_A_FOOT;
  // GPS is not good to the metre, and a figure that keeps changing is hard to read.
  const rounded = short < 100 ? Math.round(short) : Math.round(short / 10) * 10;
  if (rounded < 1000) return { figure: String(rounded), unit: metric ? "m" : "ft" };
  const long = metres / (metric ? 1000 : METRES_A_MILE);
  return { figure: long < 9.95 ? long.toFixed(1) : formatCount(long), unit: metric ? "km" : "mi" };
}

export function formatDistance(metres: number, units: Units): string {
  const { figure, unit } = distanceParts(metres, units);
  return `${figure} ${unit}`;
}

/** Only where a sentence measures something, so that a spot named "5 km Road" keeps its name. */
const STATED_DISTANCE = /\b(?:within|over|min and) \d+ m\b|[\d.]+ k?m away/g;

/** The server words its distances in metres, for everyone alike. */
export function inUnits(sentence: string, units: Units): string {
  if (units === "metric") return sentence;
  return sentence.replace(STATED_DISTANCE, (phrase) =>
    phrase.replace(/([\d.]+) (k?)m/, (_, figure: string, kilo: string) =>
      formatDistance(Number(figure) * (kilo ? 1000 : 1), units),
    ),
  );
}

/** "V-0042, V-0566, V-0871 +21". */
export function firstFew(names: readonly string[], most: number): string {
  const rest = names.length - most;
  return names.slice(0, most).join(", ") + (rest > 0 ? ` +${formatCount(rest)}` : "");
}

/** Joins the facts that are known with middle dots. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
