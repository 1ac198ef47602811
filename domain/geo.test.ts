import fc from "fast-check";
import { expect, test } from "vitest";
import { bearingDeg, distanceM, movedBy, offsetFrom } from "./geo";

test("a degree along the equator is 111.2 km due east, also across the date line", () => {
  const [from, to] = [179.5, -179.5].map((lng) => ({ lat: 0, lng }));
  expect(distanceM(from, to)).toBeCloseTo(111_195, -1);
  expect(bearingDeg(from, to)).toBeCloseTo(90);
  expect(offsetFrom(from, to).east).toBeCloseTo(111_195, -1);
});

test("within a town, the flat earth agrees with the round one", () => {
  const within = (size) => fc.double({ min: -size, max: size, noNaN: true });
  const origins = fc.record({ lat: within(70), lng: within(180) });
  fc.assert(
    fc.property(origins, within(1000), within(1000), (origin, east, north) => {
      const point = movedBy(origin, { east, north });
      expect(distanceM(origin, point)).toBeCloseTo(Math.hypot(east, north), 0);
      expect(offsetFrom(origin, point).east).toBeCloseTo(east, 3);
    }),
  );
});
