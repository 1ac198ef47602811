import { expect, test } from "vitest";
import { useDemoMap } from "../../testing/demo-map";
import { distanceErrors, GPS_ERRORS } from "../../testing/road-rides";
import { testWorld } from "../../testing/vitest";

const errorsWith = async (gpsError) =>
  (await distanceErrors(await testWorld({ prepare: useDemoMap }), gpsError, 12)).map(Math.abs);

test("with 5 m of drifting GPS error and red lights, every ride is within 5% of the road", async () => {
  expect(Math.max(...(await errorsWith(GPS_ERRORS.drifting)))).toBeLessThan(0.05);
});

// Scatter lengthens every segment of a sum, so a short, slow ride can come out over 5% long.
test("with 5 m of white GPS error on each axis, rides are within 5% on average", async () => {
  const errors = await errorsWith(GPS_ERRORS.white);
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(0.05);
});
