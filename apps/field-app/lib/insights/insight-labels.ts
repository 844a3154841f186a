import type { InsightKind } from "@kerbhound/domain/insight";

/** `chip` fits the feed's filter; `meaning` explains the kind in Settings. */
export const KIND_WORDS: Record<InsightKind, { chip: string; meaning: string }> = {
  demand_gap: { chip: "Demand", meaning: "An area will soon run short" },
  low_battery_cluster: { chip: "Battery", meaning: "Flat vehicles at one stop" },
  idle_too_long: { chip: "Idle", meaning: "Vehicles that no one rides" },
  damage_suspected: { chip: "Damage", meaning: "Riders avoid or report one" },
  misparked: { chip: "Parking", meaning: "Fallen, in the way or astray" },
};
