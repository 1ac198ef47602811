import type { DistanceUnit } from "../accounts";
import { METRES_PER_MILE } from "../units";

export interface RoundedDistance {
  value: number;
  unit: "m" | "km" | "ft" | "mi";
}

const METRES_IN = { m: 1, km: 1000, ft: 0.3048, mi: METRES_PER_MILE };

/** The first row whose rounded value stays below its limit is used. */
const SCALES: Record<DistanceUnit, [unit: RoundedDistance["unit"], step: number, below: number][]> =
  {
    km: [
      ["m", 10, 300],
      ["m", 50, 1000],
      ["km", 0.1, 10],
      ["km", 1, Infinity],
    ],
    mi: [
      ["ft", 50, 1000],
      ["mi", 0.1, 10],
      ["mi", 1, Infinity],
    ],
  };

/** No finer than a rider can read at a glance. */
export function roundDistance(metres: number, system: DistanceUnit): RoundedDistance {
  for (const [unit, step, below] of SCALES[system]) {
    const steps = Math.round(Math.max(0, metres) / METRES_IN[unit] / step);
    const value = Math.round(steps * step * 10) / 10;
    if (value < below) return { value, unit };
  }
  throw new RangeError(`${metres} is not a distance`);
}
