/** The spec's figure for a vehicle with no rides to learn from. */
const DEFAULT_KM_PER_PCT = 0.6;
/** The estimate learns from this many of the last rides that used any battery. */
export const RIDES_TO_LEARN_FROM = 5;

/** The range that the vehicle reports, or else an estimate from what its rides used. */
export function rangeOf(
  { rangeKm, batteryPct }: { rangeKm: number | null; batteryPct: number | null },
  kmPerPct: number | null,
): { rangeKm: number | null; rangeEstimated: boolean } {
  if (rangeKm !== null || batteryPct === null) return { rangeKm, rangeEstimated: false };
  const estimate = batteryPct * (kmPerPct ?? DEFAULT_KM_PER_PCT);
  return { rangeKm: Math.round(estimate * 10) / 10, rangeEstimated: true };
}
