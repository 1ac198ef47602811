import { commandTypeSchema } from "@svr/domain/commands";
import { toIso } from "@svr/domain/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { decide } from "./firmware";
import { PARKED } from "./state";

const NOW = Date.UTC(2027, 3, 17);

const states = fc
  .record({
    locked: fc.boolean(),
    engineState: fc.constantFrom("running", "stopped"),
    speedKmh: fc.constantFrom(0, 5, 5.1, 40),
  })
  .map((sensors) => ({ ...PARKED, ...sensors }));

const commands = fc.record({
  commandId: fc.constant("c"),
  deviceId: fc.constantFrom("A", "A", "A", "B"),
  type: fc.constantFrom(...commandTypeSchema.options),
  counter: fc.integer({ min: 9, max: 14 }),
  expiresAt: fc.constantFrom(-60_000, -1, 0, 15_000).map((ms) => toIso(NOW + ms)),
});

test("it answers exactly the commands that are its own, in time and new", () => {
  fc.assert(
    fc.property(states, commands, (state, command) => {
      const { verdict } = decide({ deviceId: "A", lastCounter: 10, state }, command, NOW);
      const isGood =
        command.deviceId === "A" && command.counter > 10 && Date.parse(command.expiresAt) >= NOW;
      expect(verdict !== "drop").toBe(isGood);
    }),
    { numRuns: 500 },
  );
});

test("no command locks or stops a moving vehicle, or leaves a running one locked", () => {
  fc.assert(
    fc.property(states, commands, (state, command) => {
      const decision = decide({ deviceId: "A", lastCounter: 0, state }, command, NOW);
      const { locked, engineState } = decision.changes ?? {};
      if (state.speedKmh > 5) expect(locked === true || engineState === "stopped").toBe(false);
      if (state.engineState === "running") expect(locked).not.toBe(true);
      if (state.locked) expect(engineState).not.toBe("running");
    }),
    { numRuns: 2000 },
  );
});
