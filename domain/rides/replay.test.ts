import { expect, test } from "vitest";
import { toIso } from "../time";
import { momentAt, seriesOf, timelineOf } from "./replay";

const timeline = (...points) =>
  timelineOf(
    points.map(([seconds, lng, more]) => ({
      t: toIso(seconds * 1000),
      lat: 0,
      lng,
      accuracyM: 3,
      speedKmh: seconds,
      batteryPct: 50,
      ...more,
    })),
    toIso(0),
  );

test("the marker moves evenly, skips poor fixes, and rests at both ends", () => {
  const ride = timeline([5, 1], [10, 9, { accuracyM: 80 }], [15, 1.001], [15, 1.002]);
  const lngs = [0, 10, 15, 99].map((atS) => Number(momentAt(ride, atS).lng.toFixed(6)));
  expect(lngs).toEqual([1, 1.0005, 1.002, 1.002]);
});

test("it takes the short way over the date line", () => {
  expect(momentAt(timeline([0, 179.999], [4, -179.999]), 3).lng).toBeCloseTo(-179.9995, 6);
});

test("a chart's series is bounded, and takes no missing value for zero", () => {
  const ride = timeline([2, 0], [3, 0, { speedKmh: null }], [4, 0], [6, 0], [8, 0]);
  expect(seriesOf(ride, "speedKmh", 2)).toEqual([
    { atS: 3, value: 3 },
    { atS: 7, value: 7 },
  ]);
  expect(seriesOf([], "speedKmh", 2)).toEqual([]);
});
