import { HOUR, MINUTE, SECOND, toIso } from "@svr/domain/time";
import { expect, test } from "vitest";
import { testWorld } from "../../testing/vitest";

async function setUp(unitOptions) {
  const world = await testWorld();
  const scooter = await world.pairedVehicle(unitOptions);
  const alerts = async (query = "") =>
    (await scooter.owner.read(`${scooter.at}/alerts${query}`)).items;
  const batteryReads = async (...readings) => {
    for (const batteryPct of readings) {
      await world.clock.jump(5 * SECOND);
      await scooter.report({ batteryPct });
    }
  };
  return { ...scooter, world, clock: world.clock, alerts, batteryReads };
}

test.each(["collision", "fall"])(
  "acceptance check 7: a %s reaches each of the owner's phones, and their mailbox",
  async (type) => {
    const { world, clock, owner, unit, report, alerts } = await setUp({ nickname: "Zoë <3" });
    const phones = [await owner.listen(), await owner.listen()];
    await report({ event: type });
    const [alert, ...others] = await alerts();
    expect(others).toEqual([]);
    const { lat, lng } = unit.state;
    const createdAt = toIso(clock.now());
    expect(alert).toMatchObject({
      type,
      severity: "critical",
      status: "open",
      lat,
      lng,
      createdAt,
    });
    for (const phone of phones) await expect.poll(() => phone.of("alert")).toEqual([alert]);

    const [mail, ...more] = await world.mails();
    expect(more).toEqual([]);
    expect(mail).toMatchObject({
      to: owner.user.email,
      subject: expect.stringContaining("Zoë <3"),
    });
    expect(mail.text).toContain(`${world.url}/alerts/${alert.id}`);
    expect(mail.text).not.toMatch(/47\.1|9\.5/);
  },
);

test("acceptance check 8: 22, 19, 18 and 17 raise one alert, also across a restart", async () => {
  const { world, alerts, batteryReads } = await setUp();
  await batteryReads(22, 20, 19, 18);
  await world.restart();
  await batteryReads(17);
  expect(await alerts()).toMatchObject([{ type: "low_battery", severity: "info", batteryPct: 19 }]);
  expect(await world.mails()).toEqual([]);
});

test("the battery alert re-arms above the threshold plus 5, and follows the setting", async () => {
  const { owner, at, alerts, batteryReads } = await setUp();
  await batteryReads(19, 25, 19);
  expect(await alerts()).toHaveLength(1);
  await batteryReads(26, 19, 60);
  expect(await alerts()).toHaveLength(2);
  await owner.patch(at, { lowBatteryThreshold: 50 });
  await batteryReads(49);
  expect(await alerts()).toHaveLength(3);
});

test("a battery that reads 64, 0, 64 and then nothing raises no alert; two zeros do", async () => {
  const { alerts, batteryReads, state } = await setUp();
  for (const pct of [64, 0, 64, undefined]) {
    await batteryReads(pct);
    expect((await state()).batteryPct).toBe(64);
  }
  expect(await alerts()).toEqual([]);
  await batteryReads(0, 0);
  expect(await alerts()).toMatchObject([{ batteryPct: 0 }]);
});

test.each([
  { armed: true, engineState: "stopped", raised: ["theft_motion critical"] },
  { armed: true, engineState: "running", raised: [] },
  { armed: false, engineState: "stopped", raised: [] },
  { armed: false, engineState: "running", raised: [] },
])("motion, armed $armed and engine $engineState", async ({ armed, engineState, raised }) => {
  const { run, report, alerts } = await setUp();
  if (armed) await run("antitheft_on");
  await report({ event: "motion", engineState });
  expect((await alerts()).map(({ type, severity }) => `${type} ${severity}`)).toEqual(raised);
});

test("late motion is judged by whether anti-theft was on at its time", async () => {
  const { clock, run, report, alerts } = await setUp();
  const times = [];
  for (const command of ["antitheft_on", "antitheft_off", "antitheft_on"]) {
    await clock.jump(2 * MINUTE);
    times.push(clock.now() - SECOND);
    await run(command);
  }
  for (const ts of times) await report({ ts, event: "motion" });
  expect(await alerts()).toMatchObject([{ createdAt: toIso(times[1]) }]);
});

test("a theft is mailed once while its alert is open and the moving goes on", async () => {
  const { world, clock, owner, run, report, alerts } = await setUp();
  await run("antitheft_on");
  const moveAfter = async (ms) => {
    await clock.jump(ms);
    await report({ event: "motion" });
    return [(await alerts()).length, (await world.mails()).length];
  };
  expect(await moveAfter(0)).toEqual([1, 1]);
  expect(await moveAfter(50 * SECOND)).toEqual([1, 1]);
  expect(await moveAfter(MINUTE)).toEqual([2, 1]);
  for (const { id } of await alerts()) await owner.patch(`/alerts/${id}`, { status: "resolved" });
  expect(await moveAfter(2 * MINUTE)).toEqual([3, 2]);
  expect(await moveAfter(2 * HOUR)).toEqual([4, 3]);
});

test("an alert without a fix takes the last position, with its time", async () => {
  const { clock, unit, report, alerts } = await setUp();
  const positionAt = toIso(clock.now());
  await clock.jump(2 * MINUTE);
  await report({ event: "fall", lat: 0, lng: 0 });
  expect(await alerts()).toMatchObject([{ lat: unit.state.lat, positionAt }]);
});

test.each([
  [{ EVENT: " Collision ", ts: "yesterday" }, "ts: "],
  [{ event: "COLLISION", lat: "north", batteryPct: 140 }, "lat: "],
  [{ event: "collision", engineState: 7, speedKmh: {} }, "engineState: "],
  [{ event: "collision", deviceId: "ANOTHER" }, "deviceId: "],
])("a bad field is named, and never loses the collision (%#)", async (fields, named) => {
  const { unit, report, alerts } = await setUp();
  await report(fields);
  expect(await alerts()).toMatchObject([{ type: "collision", lat: unit.state.lat }]);
  await expect.poll(() => unit.errors.map(({ message }) => message).join()).toContain(named);
});

test("a muted type is recorded and marked, and is not mailed", async () => {
  const { world, owner, report, alerts } = await setUp();
  await owner.patch("/me", { mutedAlerts: ["fall"], language: "de" });
  await report({ event: "fall" });
  await report({ event: "collision" });
  expect(await alerts()).toMatchObject([{ muted: false }, { type: "fall", muted: true }]);
  expect(await world.mails()).toMatchObject([{ subject: "Kollision erkannt: Scooter" }]);
});

test("resolving is final, reaches the stream, and the list filters by it", async () => {
  const { clock, owner, report, alerts } = await setUp();
  await report({ event: "fall" });
  await report({ event: "collision" });
  const stream = await owner.listen();
  const [{ id }] = await alerts("?type=fall");
  const { body } = await owner.patch(`/alerts/${id}`, { status: "resolved" });
  expect(body).toMatchObject({ type: "fall", status: "resolved", resolvedBy: owner.user.id });
  await expect.poll(() => stream.events).toEqual([{ name: "alert", data: body, id: undefined }]);

  await clock.jump(MINUTE);
  expect((await owner.patch(`/alerts/${id}`, { status: "Resolved" })).body).toEqual(body);
  expect((await owner.patch(`/alerts/${id}`, { status: "open" })).status).toBe(400);
  expect(await alerts("?status=open")).toMatchObject([{ type: "collision" }]);
  expect(await alerts("?status=resolved")).toEqual([body]);
});

test("a stream catches up on the alerts after its last one, even on one dated earlier", async () => {
  const { world, clock, owner, report } = await setUp();
  const first = await owner.listen();
  await clock.jump(4 * MINUTE);
  await report({ event: "fall" });
  await expect.poll(() => first.of("alert")).toHaveLength(1);
  await world.restart();
  await report({ event: "collision", ts: clock.now() - 3 * MINUTE });
  await report({ batteryPct: 9 });

  const second = await owner.listen({ lastEventId: first.events.find(({ id }) => id).id });
  const types = () => second.of("alert").map(({ type }) => type);
  await expect.poll(types).toEqual(["collision", "low_battery"]);
});
