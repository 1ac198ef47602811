import { distanceM, movedBy } from "@svr/domain/geo";
import { MINUTE, SECOND } from "@svr/domain/time";
import { expect, onTestFinished, test } from "vitest";
import { startBareBroker } from "../../testing/bare-broker";
import { TestClock } from "../../testing/clock";
import { startUnit } from "../unit";
import { Rider } from "./rider";

const START = { lat: 47, lng: 9 };
const at = (east, north) => movedBy(START, { east, north });
const ROUND_A_CORNER = [at(0, 0), at(400, 0), at(400, 400)];

async function setUp(line, batteryPct = 80) {
  const broker = await startBareBroker();
  const clock = new TestClock();
  const state = { ...START, batteryPct, locked: false, powerState: "on", engineState: "running" };
  const unit = startUnit({ brokerUrl: broker.url, deviceId: "SIM-1", secret: "s", clock, state });
  onTestFinished(() => unit.close());
  await unit.settled();
  const guide = line && { routeOf: async () => line, wayBetween: async () => null };
  const rider = new Rider({ unit, clock, guide });
  const track = [];
  unit.onChange(() => track.push(unit.state));
  await rider.ride();
  return { broker, clock, unit, rider, track };
}

test("the rider slows for the corner, uses battery, and stops at the end", async () => {
  const { broker, clock, unit, rider, track } = await setUp(ROUND_A_CORNER);
  await clock.advance(2 * MINUTE);
  const speeds = (states) => states.map(({ speedKmh }) => speedKmh);
  const inCorner = track.filter((state) => distanceM(state, at(400, 0)) < 5);
  expect(Math.max(...speeds(track))).toBeCloseTo(42);
  expect(inCorner.length).toBeGreaterThan(0);
  expect(Math.max(...speeds(inCorner))).toBeLessThan(20);
  expect(rider.isRiding).toBe(false);
  expect(distanceM(unit.state, at(400, 400))).toBeLessThan(5);
  expect(broker.on("telemetry").at(-1)).toMatchObject({ speedKmh: 0, batteryPct: 79 });
});

test("a stop takes a moment, is reported at once, and the ride goes on from there", async () => {
  const { broker, clock, unit, rider } = await setUp(ROUND_A_CORNER);
  await clock.advance(20 * SECOND);
  rider.stop();
  await clock.advance(SECOND);
  expect(unit.state.speedKmh).toBeGreaterThan(20);
  await clock.advance(3 * SECOND);
  await unit.settled();
  expect(broker.on("telemetry").at(-1).speedKmh).toBe(0);
  await rider.ride();
  await clock.advance(80 * SECOND);
  expect(distanceM(unit.state, at(400, 400))).toBeLessThan(5);
});

test("in a tunnel the reports have a speed but no position", async () => {
  const { broker, clock, rider } = await setUp(ROUND_A_CORNER);
  rider.setTunnel(true);
  await clock.advance(10 * SECOND);
  expect(broker.on("telemetry").at(-1)).not.toHaveProperty("lat");
  expect(broker.on("telemetry").at(-1).speedKmh).toBe(42);
  rider.setTunnel(false);
  await clock.advance(5 * SECOND);
  expect(distanceM(broker.on("telemetry").at(-1), START)).toBeGreaterThan(100);
});

test("without a guide the rider keeps circling", async () => {
  const { clock, rider, track } = await setUp();
  await clock.advance(4 * MINUTE);
  const furthestM = Math.max(...track.map((state) => distanceM(state, START)));
  expect(rider.isRiding).toBe(true);
  expect(furthestM).toBeGreaterThan(250);
  expect(furthestM).toBeLessThan(400);
});

test("an empty battery ends the ride", async () => {
  const { clock, unit, rider } = await setUp(ROUND_A_CORNER, 0.2);
  await clock.advance(MINUTE);
  expect(unit.state).toMatchObject({ batteryPct: 0, speedKmh: 0 });
  expect(rider.isRiding).toBe(false);
});
