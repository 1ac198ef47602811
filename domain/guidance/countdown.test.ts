import fc from "fast-check";
import { expect, test } from "vitest";
import { toIso } from "../time";
import { ARRIVAL_SHOWN_MS, Countdown } from "./countdown";
import { roundDistance } from "./rounding";

const turn = (step, metres, more) => ({ step, kind: "turn_left", metres, street: "", ...more });
const frameAt = (at, manoeuvres, more) => ({
  ...{ tripId: "trip", seq: at, fixAt: toIso(at), validUntil: toIso(at + 12_000) },
  ...{ state: "guiding", unit: "km", language: "en", routeRevision: 1, speedKmh: 36 },
  ...{ remainingM: 2000, remainingS: 200, speedLimitKmh: null, manoeuvres, ...more },
});

function showing(frame, now = 0) {
  const countdown = new Countdown();
  countdown.take(frame, now);
  return countdown;
}

test("counts down by the wheel, and moves on to the next manoeuvre", () => {
  const countdown = showing(frameAt(0, [turn(1, 22), turn(2, 300)]));
  const seen = [0, 1, 2, 3, 4, 5].map((second) => countdown.viewAt(second * 1000, 18).manoeuvre);
  expect(seen.map(({ step }) => step)).toEqual([1, 1, 1, 1, 1, 2]);
  expect(seen.map(({ metres }) => Math.round(metres))).toEqual([22, 17, 12, 7, 2, 275]);
});

test("takes what was ridden during the link's delay off a late frame", () => {
  const countdown = new Countdown();
  [36, 36, 0, 0].forEach((kmh, second) => countdown.viewAt(second * 1000, kmh));
  countdown.take(frameAt(0, [turn(1, 200)]), 3000);
  expect(countdown.viewAt(3000, 0).manoeuvre.metres).toBeCloseTo(185);
});

test("without a wheel it goes by the frame's speed, and slows for the turn", () => {
  expect(showing(frameAt(0, [turn(1, 200)])).viewAt(3000).manoeuvre.metres).toBeCloseTo(170);
  const close = showing(frameAt(0, [turn(1, 38), turn(2, 300)]));
  expect(close.viewAt(4000).manoeuvre.step).toBe(1);
});

test("keeps the arrow for a rider who waits at the junction, and through a roundabout", () => {
  expect(showing(frameAt(0, [turn(1, -6), turn(2, 90)])).viewAt(0, 0).manoeuvre.step).toBe(1);
  const roundabout = turn(1, 5, { kind: "roundabout", throughM: 40 });
  const countdown = showing(frameAt(0, [roundabout, turn(3, 400)]));
  expect(countdown.viewAt(4000, 36).manoeuvre).toMatchObject({ step: 1, metres: 0 });
  expect(countdown.viewAt(5000, 36).manoeuvre.step).toBe(3);
});

test("does not go back to a turn for drift, but does on a new route", () => {
  const countdown = showing(frameAt(0, [turn(1, -1), turn(2, 300)]));
  expect(countdown.viewAt(0, 36).manoeuvre.step).toBe(2);
  countdown.take(frameAt(1000, [turn(1, 9), turn(2, 310)]), 1000);
  expect(countdown.viewAt(1000, 36).manoeuvre.step).toBe(2);
  countdown.take(frameAt(2000, [turn(1, 9), turn(2, 80)], { routeRevision: 2 }), 2000);
  expect(countdown.viewAt(2000, 36).manoeuvre.step).toBe(1);
});

test("previews a turn 30 m after the first, and drops frame 42 after 43", () => {
  const countdown = new Countdown();
  const take = (seq, metres) =>
    countdown.take(frameAt(0, [turn(1, metres), turn(2, metres + 30), turn(3, 900)], { seq }), 0);
  expect([take(41, 150), take(43, 50), take(42, 100), take(43, 50)]).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect(countdown.viewAt(0, 36)).toMatchObject({
    manoeuvre: { step: 1, metres: 50 },
    following: { step: 2 },
  });
  expect(countdown.viewAt(6000, 36)).toMatchObject({ manoeuvre: { step: 2 }, following: null });
});

test("loses the signal after 12 s, and then shows only a current frame", () => {
  const countdown = showing(frameAt(0, [turn(1, 200)]));
  expect(countdown.viewAt(11_999, 0).state).toBe("guiding");
  expect(countdown.viewAt(12_000, 0).state).toBe("signal_lost");
  for (const at of [5000, 10_000, 15_000]) {
    countdown.take(frameAt(at, [turn(1, 100)]), 30_000);
    expect(countdown.viewAt(30_000, 0).state).toBe("signal_lost");
  }
  countdown.take(frameAt(30_000, [turn(2, 70)]), 30_000);
  expect(countdown.viewAt(30_000, 0).manoeuvre).toMatchObject({ step: 2, metres: 70 });
});

test("a frame from a clock that runs ahead still lives only 12 s", () => {
  expect(showing(frameAt(60_000, [turn(1, 200)])).viewAt(12_000, 0).state).toBe("signal_lost");
});

test("shows an arrival once and clears, as it does for a trip that ends", () => {
  const countdown = showing(frameAt(0, [], { state: "arrived" }));
  expect(countdown.viewAt(0).state).toBe("arrived");
  countdown.take(frameAt(ARRIVAL_SHOWN_MS, [], { state: "arrived" }), ARRIVAL_SHOWN_MS);
  expect(countdown.viewAt(ARRIVAL_SHOWN_MS).state).toBe("idle");
  expect(showing(frameAt(0, [], { state: "ended" })).viewAt(60_000).state).toBe("idle");
});

test("no order, loss or repetition of frames goes back to an older one, or shows an expired one", () => {
  const delivery = fc.record({ index: fc.nat(20), waitMs: fc.nat(6000) });
  const deliver = (deliveries) => {
    const countdown = new Countdown();
    let [now, newest, step] = [0, -1, 0];
    for (const { index, waitMs } of deliveries) {
      const at = index * 5000;
      now = Math.max(now, at) + waitMs;
      const ahead = [1, 2, 3, 4, 5, 6, 7].map((each) => turn(each, 200 * each - 50 * index));
      const frame = frameAt(
        at,
        ahead.filter(({ metres }) => metres >= 0),
      );
      expect(countdown.take(frame, now)).toBe(at > newest);
      newest = Math.max(newest, at);
      const view = countdown.viewAt(now, 36);
      expect(view.frame.seq).toBe(newest);
      expect(view.state).toBe(now < newest + 12_000 ? "guiding" : "signal_lost");
      expect(view.manoeuvre?.step ?? step).toBeGreaterThanOrEqual(step);
      step = view.manoeuvre?.step ?? step;
    }
  };
  fc.assert(fc.property(fc.array(delivery, { minLength: 1, maxLength: 40 }), deliver), { seed: 1 });
});

test("a rounded distance never flickers upwards", () => {
  const wobble = (errors, unit) => {
    const countdown = new Countdown();
    const inMetres = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };
    const shown = errors.map((errorM, second) => {
      const now = second * 1000;
      countdown.take(frameAt(now, [turn(1, 1100 - 10 * second + errorM)], { unit }), now);
      const { distance } = countdown.viewAt(now, 36);
      return distance.value * inMetres[distance.unit];
    });
    expect(shown).toEqual(shown.toSorted((a, b) => b - a));
  };
  const errors = fc.array(fc.integer({ min: -25, max: 25 }), { minLength: 100, maxLength: 100 });
  fc.assert(fc.property(errors, fc.constantFrom("km", "mi"), wobble), { seed: 1, numRuns: 30 });
});

test.each([
  [4, "km", 0, "m"],
  [124, "km", 120, "m"],
  [430, "km", 450, "m"],
  [980, "km", 1, "km"],
  [2140, "km", 2.1, "km"],
  [12_600, "km", 13, "km"],
  [100, "mi", 350, "ft"],
  [800, "mi", 0.5, "mi"],
])("%d m in %s reads %d %s", (metres, system, value, unit) => {
  expect(roundDistance(metres, system)).toEqual({ value, unit });
});
