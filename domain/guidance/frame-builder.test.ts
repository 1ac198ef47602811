import fc from "fast-check";
import { expect, test } from "vitest";
import { frameSchema, MAX_FRAME_BYTES } from "./frame";
import { buildFrame, endedFrame } from "./frame-builder";
import { turnSchema } from "./manoeuvres";

const now = Date.UTC(2027, 0, 1);
const HEADER = { tripId: crypto.randomUUID(), seq: now, now, unit: "km", language: "en" };
const frameOf = (manoeuvres, header) =>
  buildFrame(
    {
      ...{ state: "guiding", fixAt: now - 1000, routeRevision: 1, speedKmh: 38 },
      ...{ remainingM: 102_140, remainingS: 10_260, speedLimitKmh: 50 },
      manoeuvres: manoeuvres.map((each, step) => ({ step, kind: "turn_left", metres: 9, ...each })),
    },
    { ...HEADER, ...header },
  );

test.each([
  ["Křivoklátská", "utf8", 16, "Křivoklátská"],
  ["улица Сурганова", "utf8", 16, "улица Су"],
  ["中山北路二段", "utf8", 16, "中山北路二"],
  ["Křivoklátská", "ascii", 16, "Krivoklatska"],
  ["улица Сурганова", "ascii", 16, "ulitsa Surganova"],
  ["中山北路二段", "ascii", 16, "ZhongShanBeiLuEr"],
  ["Cafe\u0301", "utf8", 5, "Caf"],
  ["High Street", "utf8", 0, ""],
])("%s on a %s display of %d bytes reads '%s'", (street, charset, maxTextBytes, shown) => {
  const { manoeuvres } = frameOf([{ street }], { display: { charset, maxTextBytes } });
  expect(manoeuvres).toEqual([{ step: 0, kind: "turn_left", metres: 9, street: shown }]);
});

test("its times are on the unit's clock", () => {
  expect(frameOf([], { clockOffsetMs: -60_000 })).toMatchObject({
    fixAt: "2026-12-31T23:58:59.000Z",
    validUntil: "2026-12-31T23:59:12.000Z",
  });
  expect(frameSchema.parse(endedFrame(HEADER)).state).toBe("ended");
});

test("stays within 1 KiB, and keeps the first arrows and distances", () => {
  const lane = fc.record({ turns: fc.subarray([...turnSchema.options]), use: fc.boolean() });
  const manoeuvre = fc.record({
    street: fc.string({ unit: "binary", maxLength: 200, size: "max" }),
    lanes: fc.array(lane, { maxLength: 12 }),
  });
  const roundabout = { kind: "roundabout", exit: 2, exitAngle: 226, throughM: 120 };
  const fits = (manoeuvres) => {
    const frame = frameOf(manoeuvres.map((each) => ({ ...each, ...roundabout })));
    expect(Buffer.byteLength(JSON.stringify(frame))).toBeLessThanOrEqual(MAX_FRAME_BYTES);
    expect(frameSchema.parse(frame).manoeuvres.slice(0, 3)).toMatchObject(
      [0, 1, 2].map((step) => ({ step, metres: 9, ...roundabout })),
    );
  };
  fc.assert(fc.property(fc.array(manoeuvre, { minLength: 5, maxLength: 5 }), fits), { seed: 1 });
});
