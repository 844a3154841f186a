import { serialOfCode } from "../fleets/fleet-vehicle.ts";

/**
 * What is odd about a vehicle of the Chicago fleet. It follows from the code, so every run agrees
 * with the last and the docs can name examples. The first row that matches wins. Whatever raises a
 * finding has a fixed count, so that a larger fleet does not flood the feed.
 */
const CAST = [
  { trait: "landmark", first: 42, every: 1, count: 1 },
  { trait: "stray", first: 99, every: 1, count: 1 },
  { trait: "stacked", first: 3, every: 7, count: 14 },
  { trait: "tipped", first: 16, every: 613, count: 3 },
  { trait: "badly_parked", first: 25, every: 911, count: 2 },
  { trait: "faulty", first: 34, every: 727, count: 3 },
  { trait: "jammed", first: 57, every: 1, count: 1 },
  { trait: "forgotten", first: 61, every: 283, count: 7 },
  { trait: "never_seen", first: 90, every: 379, count: 5 },
  { trait: "depot", first: 70, every: 41, count: 200 },
  { trait: "alarming", first: 11, every: 164, count: Infinity },
  { trait: "offline", first: 20, every: 47, count: Infinity },
  { trait: "deaf", first: 13, every: 101, count: Infinity },
  { trait: "slow", first: 7, every: 29, count: Infinity },
] as const;

/** `still` is for a vehicle that only reports and answers, as those from a snapshot do. */
export type Trait = (typeof CAST)[number]["trait"] | "ordinary" | "still";

export function traitOf(code: string): Trait {
  const serial = serialOfCode(code);
  if (serial === 0) return "still";
  const row = CAST.find(({ first, every, count }) => {
    const place = (serial - first) / every;
    return Number.isInteger(place) && place >= 0 && place < count;
  });
  return row?.trait ?? "ordinary";
}

/** Riders and battery crews leave the others alone, so that each stays what it is there to show. */
export function circulates(trait: Trait): boolean {
  return trait === "ordinary" || trait === "slow" || trait === "deaf" || trait === "depot";
}
