import fc from "fast-check";
import { expect, test } from "vitest";
import { anyTimeSchema } from "./time";

const NOON = Date.UTC(2027, 3, 17, 12);

test.each([
  "2027-04-17T12:00:00Z",
  " 2027-04-17t12:00:00.000z ",
  "2027-04-17T14:00:00+02:00",
  "2027-04-17 17:30:00 +0530",
  "2027-04-17T07:00-05",
  "2027-04-17T12:00:00,000000Z",
  "2027-04-17 12:00:00 UTC",
  "20270417T120000Z",
  NOON,
  NOON / 1000,
  `${NOON}`,
  `${NOON / 1000}.0`,
])("%j is noon", (spelling) => expect(anyTimeSchema.parse(spelling)).toBe(NOON));

test.each(["2027-04-17T12:00:00", "04/05/2027", "2027-02-30T12:00:00Z", "", -1, NOON * 1000, true])(
  "%j is refused, not guessed",
  (spelling) => expect(anyTimeSchema.safeParse(spelling).error.message).toContain("with an offset"),
);

test("any time reads back from ISO 8601, seconds and milliseconds", () => {
  const times = fc.integer({ min: Date.UTC(1980, 0), max: Date.UTC(2200, 0) });
  fc.assert(
    fc.property(times, (time) => {
      for (const spelling of [new Date(time).toISOString(), time, time / 1000]) {
        expect(anyTimeSchema.parse(spelling)).toBe(time);
      }
    }),
  );
});
