import { HOUR, MINUTE } from "@svr/domain/time";
import { expect, test } from "vitest";
import { testWorld } from "../../testing/vitest";

const pair = (client, { deviceId, pairingCode }) =>
  client.post("/vehicles", { deviceId, pairingCode, nickname: " Blue " });
const wrongCodeFor = ({ deviceId, pairingCode }) => ({
  deviceId,
  pairingCode: pairingCode === "000000" ? "000001" : "000000",
});

test("acceptance check 2: a paired vehicle is online at once, and audited", async () => {
  const world = await testWorld();
  const owner = await world.signUp();
  expect(await owner.read("/vehicles")).toEqual({ items: [], nextCursor: null });
  const unit = await world.addUnit({ state: { batteryPct: 64 } });

  const { status, body } = await pair(owner, unit);
  expect(status).toBe(201);
  expect(body).toMatchObject({
    nickname: "Blue",
    lowBatteryThreshold: 20,
    state: { online: true, locked: true, batteryPct: 64 },
  });
  expect((await owner.read("/vehicles")).items).toEqual([body]);
  expect((await owner.read(`/vehicles/${body.id}/audit`)).items).toMatchObject([
    { action: "paired", result: "succeeded", actorId: owner.user.id },
  ]);
});

test("the ID and code may be typed in any case and with spaces", async () => {
  const world = await testWorld();
  const { pairingCode } = await world.addUnit({ deviceId: "Scoot-7" });
  const typed = { deviceId: " sCOOT-7 ", pairingCode: pairingCode.replace(/^.../, "$& ") };
  expect((await pair(await world.signUp(), typed)).body.deviceId).toBe("Scoot-7");
});

test("a wrong code learns nothing about the device", async () => {
  const world = await testWorld();
  const { unit: paired } = await world.pairedVehicle();
  const silent = await world.addDevice();
  const stranger = await world.signUp();
  for (const device of [paired, silent, { deviceId: "NO-SUCH-UNIT" }]) {
    expect((await pair(stranger, wrongCodeFor(device))).body.code).toBe("code_wrong");
  }
  expect((await pair(stranger, paired)).body.code).toBe("already_paired");
  expect((await pair(stranger, silent)).body.code).toBe("device_offline");
});

test("a unit that has been silent for over 10 min cannot be paired", async () => {
  const world = await testWorld();
  const unit = await world.addUnit();
  unit.close();
  await world.clock.jump(11 * MINUTE);
  const owner = await world.signUp();
  expect((await pair(owner, unit)).body.code).toBe("device_offline");
  expect((await owner.read("/vehicles")).items).toEqual([]);
});

test("five wrong codes pause the device and the account for an hour", async () => {
  const world = await testWorld();
  const [guessed, other] = [await world.addUnit(), await world.addUnit()];
  const [guesser, owner] = [await world.signUp(), await world.signUp()];
  for (let guess = 0; guess < 5; guess++) {
    expect((await pair(guesser, wrongCodeFor(guessed))).body.code).toBe("code_wrong");
  }
  expect((await pair(owner, guessed)).body.code).toBe("pairing_paused");
  expect((await pair(guesser, other)).body.code).toBe("pairing_paused");
  expect((await pair(owner, other)).status).toBe(201);

  await world.clock.jump(HOUR);
  expect((await pair(owner, guessed)).status).toBe(201);
});

test("of several people who pair at once, one wins", async () => {
  const world = await testWorld();
  const unit = await world.addUnit();
  const people = await Promise.all([1, 2, 3, 4].map(() => world.signUp()));
  const answers = await Promise.all(people.map((person) => pair(person, unit)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

test("the garage is paged, newest first", async () => {
  const world = await testWorld();
  const owner = await world.signUp();
  for (const nickname of ["A", "B", "C"]) await world.pairedVehicle({ owner, nickname });
  const first = await owner.read("/vehicles?limit=2");
  const second = await owner.read(`/vehicles?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ nickname }) => nickname)).toEqual([
    "C",
    "B",
    "A",
  ]);
  expect(second.nextCursor).toBeNull();
});

test("the low-battery threshold stays within 5 to 50", async () => {
  const { owner, at } = await (await testWorld()).pairedVehicle();
  expect((await owner.patch(at, { lowBatteryThreshold: 51 })).body.detail).toMatch(/^lowBattery/);
  await owner.patch(at, { lowBatteryThreshold: 5 });
  expect(await owner.read(at)).toMatchObject({ nickname: "Scooter", lowBatteryThreshold: 5 });
});

test("a device is registered once, and its ID must fit in a topic", async () => {
  const world = await testWorld();
  await world.addDevice("SCOOT-1");
  await expect(world.addDevice("scoot-1")).rejects.toThrow("already registered");
  await expect(world.addDevice("a/#")).rejects.toThrow("A device ID must be");
});
