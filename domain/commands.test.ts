import fc from "fast-check";
import { expect, test } from "vitest";
import { cautionsFor, refusalOf } from "./commands";

const NOW = 1e12;
const state = (engineState, speedKmh, speedAgeS) => ({
  locked: false,
  engineState,
  speedKmh,
  speedAt: speedKmh === null ? null : NOW - speedAgeS * 1000,
  reportedAt: NOW,
});

test.each([
  ["ignition_off", "running", 5, 15, null],
  ["ignition_off", "running", 5.1, 0, "vehicle_moving"],
  ["ignition_off", "running", 0, 16, "speed_unknown"],
  ["ignition_off", "running", null, 0, "speed_unknown"],
  ["lock", "stopped", 20, 15, "vehicle_moving"],
  ["lock", "stopped", 20, 16, null],
  ["lock", "running", 0, 0, "engine_running"],
  ["antitheft_on", "running", 0, 0, "engine_running"],
  ["antitheft_off", "running", 40, 0, null],
  ["unlock", "running", 40, 0, null],
])("%s, engine %s, %s km/h, %d s ago: %s", (type, engine, speed, age, refusal) => {
  expect(refusalOf(type, state(engine, speed, age), NOW)).toBe(refusal);
});

test("the ignition needs a vehicle that is known to be unlocked", () => {
  const refusals = [true, null, false].map((locked) =>
    refusalOf("ignition_on", { ...state("stopped", 0, 0), locked }, NOW),
  );
  expect(refusals).toEqual(["unlock_first", "unlock_first", null]);
});

test("a running vehicle is switched off only on a fresh, low speed", () => {
  fc.assert(
    fc.property(fc.option(fc.nat(12)), fc.nat(30), (speed, age) => {
      const isAllowed = refusalOf("ignition_off", state("running", speed, age), NOW) === null;
      expect(isAllowed).toBe(speed !== null && speed <= 5 && age <= 15);
    }),
  );
});

test("it asks first from afar, during another's ride, and with anti-theft on", () => {
  const ask = (type, vehicle, phone) =>
    cautionsFor(type, vehicle, { awayM: null, isOwner: true, ...phone });
  expect(ask("unlock", {}, { awayM: 500 })).toEqual([]);
  expect(ask("ignition_on", {}, { awayM: 501 })).toEqual(["far_away"]);
  expect(ask("lock", {}, { awayM: 9000 })).toEqual([]);
  expect(ask("ignition_off", { riddenByOther: true })).toEqual(["someone_riding"]);
  expect(ask("unlock", { antiTheft: true })).toEqual(["anti_theft_on"]);
  expect(ask("unlock", { antiTheft: true }, { isOwner: false })).toEqual([]);
});
