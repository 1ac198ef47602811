import { FRAME_LIFE_MS } from "@svr/domain/guidance/frame";
import { DAY, MINUTE, SECOND, toIso } from "@svr/domain/time";
import { expect, onTestFinished, test } from "vitest";
import { startBareBroker } from "../testing/bare-broker";
import { TestClock } from "../testing/clock";
import { startUnit } from "./unit";

const turn = (step, kind, metres) => ({ step, kind, metres, street: "Im Riet" });

async function setUp(options = {}) {
  const broker = await startBareBroker();
  const clock = new TestClock();
  const state = { locked: false, powerState: "on", engineState: "running", speedKmh: 36 };
  const link = { brokerUrl: broker.url, deviceId: "SIM-1", secret: "s" };
  const unit = startUnit({ ...link, clock, state, ...options });
  onTestFinished(() => unit.close());
  await unit.settled();

  const frame = (seq, ...manoeuvres) => ({
    tripId: "trip",
    seq,
    routeRevision: 1,
    fixAt: toIso(unit.now()),
    validUntil: toIso(unit.now() + FRAME_LIFE_MS),
    state: "guiding",
    unit: "km",
    language: "en",
    speedKmh: 36,
    remainingM: 2000,
    remainingS: 200,
    speedLimitKmh: 50,
    manoeuvres,
  });
  async function deliver(...frames) {
    const expected = unit.display.frames.length + frames.length;
    for (const each of frames) await broker.send("SIM-1", "display", each);
    await expect.poll(() => unit.display.frames.length).toBe(expected);
    unit.report();
    await unit.settled();
  }
  const acknowledged = () => broker.on("display-acks").map(({ seq }) => seq);
  return { clock, unit, frame, deliver, acknowledged, view: () => unit.display.view() };
}

test("it counts down by its own wheel, on its own clock", async () => {
  const { clock, unit, frame, deliver, view } = await setUp({ clockOffsetMs: -7168 * DAY });
  await deliver(frame(1, turn(1, "turn_left", 200)));
  await clock.advance(4 * SECOND);
  expect(view().manoeuvre.metres).toBeCloseTo(160);
  unit.sense({ speedKmh: 0 });
  await clock.advance(6 * SECOND);
  expect(view().distance).toEqual({ value: 160, unit: "m" });
});

test("a dead link shows Signal lost within 12 s, and delayed frames bring no old arrow", async () => {
  const { clock, frame, deliver, acknowledged, view } = await setUp();
  await deliver(frame(1, turn(1, "turn_left", 200)));
  const delayed = [];
  for (let seq = 2; seq <= 4; seq++) {
    await clock.advance(4 * SECOND);
    delayed.push(frame(seq, turn(1, "turn_left", 240 - seq * 40)));
  }
  expect(view().state).toBe("signal_lost");

  await clock.advance(18 * SECOND);
  await deliver(...delayed);
  expect(view().state).toBe("signal_lost");
  await deliver(frame(5, turn(2, "turn_right", 400)));
  expect(view().manoeuvre.kind).toBe("turn_right");
  expect(acknowledged()).toEqual([1, 5]);
});

test("a frame out of order is neither shown nor acknowledged", async () => {
  const { frame, deliver, acknowledged, view } = await setUp();
  const turns = (metres) => [turn(1, "turn_right", metres), turn(2, "turn_left", metres + 30)];
  await deliver(frame(41, ...turns(90)), frame(43, ...turns(50)), frame(42, ...turns(70)));
  expect(view()).toMatchObject({ manoeuvre: { metres: 50 }, following: { kind: "turn_left" } });
  expect(acknowledged()).toEqual([41, 43]);
});

test("a hung display acknowledges nothing", async () => {
  const { unit, frame, deliver, acknowledged } = await setUp();
  unit.display.isHung = true;
  await deliver(frame(1, turn(1, "turn_left", 200)));
  expect(acknowledged()).toEqual([]);
});

test("Signal lost stays while the link is down, and clears when no trip is left after it", async () => {
  const { clock, unit, frame, deliver, view } = await setUp();
  await deliver(frame(1, turn(1, "turn_left", 200)));
  unit.cutLink();
  await clock.advance(5 * MINUTE);
  unit.restoreLink();
  await unit.settled();
  expect(view().state).toBe("signal_lost");
  await clock.advance(MINUTE + SECOND);
  expect(view().state).toBe("idle");
});
