const FULL_RANGE_KM: Record<string, number> = {
  "Max G30": 40,
  ES400: 55,
  "Max Plus": 60,
  EB100: 70,
};

/** A model appears as often as the fleet bought it. */
export const MODEL_MIX = [
  ...Array<string>(4).fill("Max G30"),
  ...Array<string>(3).fill("ES400"),
  ...Array<string>(2).fill("EB100"),
  "Max Plus",
];

/** Null for a model of unknown range. */
export function rangeKmOf(model: string, batteryPct: number): number | null {
  const fullRangeKm = FULL_RANGE_KM[model];
  return fullRangeKm === undefined ? null : Math.round((fullRangeKm * batteryPct) / 10) / 10;
}
