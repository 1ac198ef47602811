import { randomUUID } from "node:crypto";
import { COMMAND_LIFE_MS } from "@svr/domain/commands";
import { DAY, MINUTE, SECOND, toIso } from "@svr/domain/time";
import { describe, expect, onTestFinished, test } from "vitest";
import { startBareBroker } from "../testing/bare-broker";
import { TestClock } from "../testing/clock";
import { startUnit } from "./unit";

const RUNNING = { locked: false, powerState: "on", engineState: "running" };

async function setUp(options = {}) {
  const broker = await startBareBroker();
  const clock = new TestClock();
  const deviceId = "SIM-1";
  const unit = startUnit({ brokerUrl: broker.url, deviceId, secret: "s", clock, ...options });
  onTestFinished(() => unit.close());
  await unit.settled();

  let counter = 0;
  const command = (type) => ({
    commandId: randomUUID(),
    deviceId,
    type,
    counter: ++counter,
    expiresAt: toIso(unit.now() + COMMAND_LIFE_MS),
  });
  /** Ends with a report, which the broker hears after any acknowledgement. */
  async function deliver(message) {
    const before = unit.received.length;
    await broker.send(deviceId, "commands", message);
    await expect.poll(() => unit.received.length).toBe(before + 1);
    unit.report();
    await unit.settled();
  }
  return { broker, clock, unit, command, deliver };
}

describe("reports", () => {
  test("the hello comes first, with the unit's own clock and its display", async () => {
    const display = { maxTextBytes: 16, charset: "ascii" };
    const { broker, clock } = await setUp({ clockOffsetMs: -7168 * DAY, display });
    const own = toIso(clock.now() - 7168 * DAY);
    expect(broker.heard).toMatchObject([
      { channel: "hello", message: { clock: own, display } },
      { channel: "telemetry", message: { deviceId: "SIM-1", ts: own, locked: true } },
    ]);
  });

  test("come every 5 min while off, every 5 s while on, and at once on a change", async () => {
    const { broker, clock, unit } = await setUp();
    const start = clock.now();
    await clock.advance(11 * MINUTE);
    unit.set(RUNNING);
    await clock.advance(11 * SECOND);
    unit.raise("fall");
    await unit.settled();
    const seconds = broker.on("telemetry").map(({ ts }) => (Date.parse(ts) - start) / SECOND);
    expect(seconds).toEqual([0, 300, 600, 660, 665, 670, 671]);
    expect(broker.on("telemetry").at(-1).event).toBe("fall");
  });

  test("those made without a link follow the next hello, oldest first", async () => {
    const { broker, clock, unit } = await setUp({ state: RUNNING });
    unit.cutLink();
    await clock.advance(MINUTE);
    broker.heard.length = 0;
    unit.restoreLink();
    await unit.settled();
    const times = broker.on("telemetry").map(({ ts }) => ts);
    expect(broker.heard[0].channel).toBe("hello");
    expect(times).toHaveLength(12);
    expect(times).toEqual(times.toSorted());
  });

  test("one that was not acknowledged is sent again unchanged, and no other", async () => {
    const { broker, clock, unit } = await setUp();
    broker.holding = true;
    unit.raise("collision");
    await expect.poll(() => broker.on("telemetry")).toHaveLength(2);
    await clock.advance(SECOND);
    broker.holding = false;
    broker.dropConnections();
    await unit.settled();
    const [, first, ...resent] = broker.on("telemetry");
    expect(resent).toEqual([first]);
  });
});

describe("commands", () => {
  test("it acts, acknowledges and reports the change", async () => {
    const { broker, command, deliver } = await setUp();
    const unlock = command("unlock");
    await deliver(unlock);
    expect(broker.on("acks")).toEqual([{ commandId: unlock.commandId, ok: true }]);
    expect(broker.on("telemetry")[1].locked).toBe(false);
  });

  test("a copy of ignition_off that arrives 5 min late, at 40 km/h, does nothing", async () => {
    const { broker, clock, unit, command, deliver } = await setUp({ state: RUNNING });
    const off = command("ignition_off");
    await clock.advance(5 * MINUTE);
    unit.set({ speedKmh: 40 });
    await deliver(off);
    expect(unit.state.engineState).toBe("running");
    expect(broker.on("acks")).toEqual([]);
  });

  test("a command whose acknowledgement was lost acts once when it comes again", async () => {
    const { broker, unit, command, deliver } = await setUp();
    const unlock = command("unlock");
    unit.answer("lose_ack");
    await deliver(unlock);
    expect(unit.state.locked).toBe(false);
    unit.set({ locked: true });
    unit.answer("acknowledge");
    await deliver(unlock);
    expect(unit.executed).toEqual([unlock]);
    expect(unit.state.locked).toBe(true);
    expect(broker.on("acks")).toEqual([]);
  });

  test("a command sent while the link is dead is not delivered on reconnecting", async () => {
    const { broker, unit, command, deliver } = await setUp();
    unit.cutLink();
    await broker.send("SIM-1", "commands", command("unlock"));
    unit.restoreLink();
    await unit.settled();
    await deliver(command("antitheft_on"));
    expect(unit.received.map(({ type }) => type)).toEqual(["antitheft_on"]);
  });

  test("the guards read the sensors when it acts, not when the command arrived", async () => {
    const { broker, clock, unit, command, deliver } = await setUp({ state: RUNNING });
    unit.answer("delay", { delayMs: 3 * SECOND });
    await deliver(command("ignition_off"));
    unit.sense({ speedKmh: 20 });
    await clock.advance(3 * SECOND);
    await unit.settled();
    expect(broker.on("acks")).toMatchObject([{ ok: false, reason: "vehicle_moving" }]);
    expect(unit.state.engineState).toBe("running");
  });

  test("an acknowledgement that falls due without a link is never sent", async () => {
    const { broker, clock, unit, command, deliver } = await setUp();
    unit.answer("delay_ack", { delayMs: SECOND });
    await deliver(command("unlock"));
    unit.cutLink();
    await clock.advance(SECOND);
    unit.restoreLink();
    await unit.settled();
    expect(unit.state.locked).toBe(false);
    expect(broker.on("acks")).toEqual([]);
  });

  test.each([
    ["refuse", [{ ok: false }]],
    ["ignore", []],
  ])("told to %s, it stays locked", async (mode, acks) => {
    const { broker, unit, command, deliver } = await setUp();
    unit.answer(mode);
    await deliver(command("unlock"));
    expect(broker.on("acks")).toMatchObject(acks);
    expect(unit.state.locked).toBe(true);
  });

  test("garbage and another unit's command change nothing", async () => {
    const { broker, unit, command, deliver } = await setUp();
    await broker.send("SIM-1", "commands", "{not json");
    await deliver({ ...command("unlock"), deviceId: "SIM-2" });
    expect(unit.executed).toEqual([]);
  });
});
