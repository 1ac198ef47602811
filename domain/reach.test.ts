import { expect, test } from "vitest";
import { movedBy } from "./geo";
import { batteryAfter, isWithinReach, stopsOnTheWay } from "./reach";

const at = (east, north) => movedBy({ lat: 47, lng: 9 }, { east, north });

test.each([
  [10_000, { batteryPct: 80, rangeKm: 40 }, 60],
  [50_000, { batteryPct: 80, rangeKm: 40 }, 0],
  [0, { batteryPct: 3, rangeKm: 0 }, 0],
  [1000, { batteryPct: null, rangeKm: 40 }, null],
  [1000, { batteryPct: 80, rangeKm: null }, null],
])("after %i m, %o leaves %s", (metres, state, left) => {
  expect(batteryAfter(metres, state)).toBe(left);
});

test("the last tenth of the range is not counted on", () => {
  expect(isWithinReach(9000, 10)).toBe(true);
  expect(isWithinReach(9100, 10)).toBe(false);
});

test("a stop ahead comes before a nearer one behind, and one out of reach is left out", () => {
  const [behind, ahead, tooFar] = [at(-300, 0), at(2000, 100), at(4000, 0)];
  const trip = { from: at(0, 0), to: at(9000, 0), rangeKm: 3 };
  expect(stopsOnTheWay([behind, tooFar, ahead], trip)).toEqual([ahead, behind]);
});
