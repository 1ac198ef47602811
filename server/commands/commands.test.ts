import { randomUUID } from "node:crypto";
import { DAY, MINUTE, SECOND, toIso } from "@svr/domain/time";
import { describe, expect, test } from "vitest";
import { rawUnit, testWorld } from "../../testing/vitest";

const RIDING = { locked: false, powerState: "on", engineState: "running" };

async function setUp(unitOptions) {
  const world = await testWorld();
  const scooter = await world.pairedVehicle(unitOptions);
  const statusOf = async ({ body }) => (await scooter.owner.read(`/commands/${body.id}`)).status;
  return { world, clock: world.clock, statusOf, ...scooter };
}

test("acceptance check 3: unlock is pending, then succeeds, on the stream and in the log", async () => {
  const { owner, send, state, audit } = await setUp();
  const stream = await owner.listen();
  expect(await send("unlock")).toMatchObject({ status: 202, body: { status: "pending" } });

  await expect
    .poll(() => stream.of("command").map(({ status }) => status))
    .toEqual(["pending", "succeeded"]);
  await expect.poll(() => stream.of("state").at(-1)?.locked).toBe(false);
  expect((await state()).locked).toBe(false);
  expect(await audit()).toEqual(["paired succeeded", "unlock pending", "unlock succeeded"]);
});

test("all six commands change the state", async () => {
  const { run, state } = await setUp();
  for (const [type, expected] of [
    ["antitheft_on", { antiTheft: true }],
    ["antitheft_off", { antiTheft: false }],
    ["unlock", { locked: false }],
    ["ignition_on", { engineState: "running", powerState: "on" }],
    ["ignition_off", { engineState: "stopped" }],
    ["lock", { locked: true }],
  ]) {
    expect((await run(type)).status).toBe("succeeded");
    expect(await state()).toMatchObject(expected);
  }
});

test("the unit's refusal fails the command with its reason", async () => {
  const { unit, run, state } = await setUp();
  unit.answer("refuse");
  expect(await run("unlock")).toMatchObject({ status: "failed", reason: "actuator fault" });
  expect((await state()).locked).toBe(true);
});

test("acceptance check 4: with no answer it times out at 20 s, also across a restart", async () => {
  const { world, clock, unit, send, state, statusOf, audit } = await setUp({
    state: { locked: false },
  });
  unit.answer("ignore");
  const sent = await send("lock");
  await expect.poll(() => unit.received).toHaveLength(1);
  await world.restart();
  await unit.settled();

  await clock.advance(19.5 * SECOND);
  expect(await statusOf(sent)).toBe("pending");
  await clock.advance(SECOND);
  expect(await statusOf(sent)).toBe("timeout");
  expect((await state()).locked).toBe(false);
  expect(await audit()).toEqual(["paired succeeded", "lock pending", "lock timeout"]);
  expect(unit.received).toHaveLength(1);
});

describe("a guard refuses, audits and sends nothing", () => {
  test.each([
    ["ignition_on", { locked: true }, 0, "unlock_first"],
    ["ignition_off", { ...RIDING, speedKmh: 6 }, 0, "vehicle_moving"],
    ["lock", { locked: false, speedKmh: 6 }, 0, "vehicle_moving"],
    ["ignition_off", RIDING, 16 * SECOND, "speed_unknown"],
    ["lock", RIDING, 0, "engine_running"],
    ["antitheft_on", RIDING, 0, "engine_running"],
    ["unlock", {}, 11 * MINUTE, "vehicle_offline"],
  ])("%s, %j, %d ms after the report: %s", async (type, state, silence, code) => {
    const { world, clock, unit, send, audit } = await setUp({ state });
    unit.close();
    const raw = await rawUnit(world, unit);
    await clock.jump(silence);
    expect(await send(type)).toMatchObject({ status: 409, body: { code } });
    expect((await audit()).at(-1)).toBe(`${type} refused`);
    await raw.publish("hello", { clock: clock.now() });
    expect(raw.commands).toEqual([]);
  });
});

test("of commands that come at once, one is sent", async () => {
  const { unit, send } = await setUp();
  unit.answer("ignore");
  const answers = await Promise.all(Array.from({ length: 10 }, () => send("unlock")));
  expect(answers.filter(({ status }) => status === 202)).toHaveLength(1);
  expect(answers.filter(({ body }) => body.code === "command_pending")).toHaveLength(9);
});

test("the same id gives the same command back, and only to its sender", async () => {
  const { world, unit, send, statusOf } = await setUp();
  const id = randomUUID();
  const answers = await Promise.all([id, id, id.toUpperCase()].map((id) => send("unlock", { id })));
  expect(answers.map(({ status, body }) => [status, body.id])).toEqual(Array(3).fill([202, id]));
  await expect.poll(() => statusOf(answers[0])).toBe("succeeded");
  expect((await send("unlock", { id })).body.status).toBe("succeeded");
  expect(unit.received).toHaveLength(1);

  const other = await world.pairedVehicle();
  expect((await other.send("unlock", { id })).body.code).toBe("command_id_taken");
});

test("a tap that reaches the server 10 min late is refused and audited", async () => {
  const { clock, unit, send, audit } = await setUp();
  const requestedAt = toIso(clock.now());
  await clock.jump(10 * MINUTE);
  expect((await send("unlock", { requestedAt })).body.code).toBe("request_late");
  expect((await audit()).at(-1)).toBe("unlock refused");
  expect(unit.received).toEqual([]);
});

test.each([
  ["ignition_off", RIDING, { speedKmh: 40 }],
  ["unlock", {}, {}],
])(
  "%s on a dead link times out, and is not delivered when it returns",
  async (type, state, later) => {
    const { clock, unit, send, statusOf, set } = await setUp({ state });
    unit.cutLink();
    const sent = await send(type);
    await clock.jump(5 * MINUTE);
    expect(await statusOf(sent)).toBe("timeout");
    unit.restoreLink();
    await set(later);
    expect(unit.received).toEqual([]);
  },
);

test("with its ack lost, the command times out and the report tells the truth", async () => {
  const { clock, unit, send, state, statusOf } = await setUp();
  unit.answer("lose_ack");
  const sent = await send("unlock");
  await expect.poll(async () => (await state()).locked).toBe(false);
  await clock.advance(21 * SECOND);
  expect(await statusOf(sent)).toBe("timeout");
  expect(unit.executed).toHaveLength(1);
});

test("a late ack is audited once, and changes neither outcome nor state", async () => {
  const { world, clock, unit, send, state, statusOf, audit } = await setUp();
  unit.close();
  const raw = await rawUnit(world, unit);
  const sent = await send("unlock");
  await clock.jump(21 * SECOND);
  await raw.publish("acks", { commandId: sent.body.id, ok: true });
  await raw.publish("acks", { commandId: sent.body.id, ok: true });
  expect(await statusOf(sent)).toBe("timeout");
  expect((await state()).locked).toBe(true);
  expect((await audit()).slice(-2)).toEqual(["unlock timeout", "unlock succeeded_late"]);
});

test("an ack changes the state at once, and a report from before it cannot undo that", async () => {
  const { world, clock, unit, send, state } = await setUp();
  unit.close();
  const raw = await rawUnit(world, unit);
  await clock.advance(5 * SECOND);
  const { body } = await send("unlock");
  await raw.publish("acks", { commandId: body.id, ok: "TRUE" });
  await raw.publish("telemetry", { ts: clock.now() - SECOND, locked: true, batteryPct: 50 });
  expect(await state()).toMatchObject({ locked: false, batteryPct: 50 });

  await clock.advance(SECOND);
  await raw.publish("telemetry", { ts: clock.now(), locked: true });
  expect((await state()).locked).toBe(true);
});

test("commands work when the unit's clock is 7,168 days slow", async () => {
  const { clock, unit, run, state } = await setUp({ clockOffsetMs: -7168 * DAY });
  expect(await state()).toMatchObject({ online: true, reportedAt: toIso(clock.now()) });
  expect((await run("unlock")).status).toBe("succeeded");
  expect(unit.received[0].expiresAt).toBe(toIso(unit.now() + 15 * SECOND));
});
