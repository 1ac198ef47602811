import { AUDIT_KEPT_MS, withOutcomesMerged } from "@svr/domain/audit";
import { DAY, SECOND } from "@svr/domain/time";
import { expect, test } from "vitest";
import { invite, lend } from "../../testing/passes";
import { testWorld } from "../../testing/vitest";

test("the log pages newest first, names its people and filters by one", async () => {
  const world = await testWorld();
  const scooter = await world.pairedVehicle();
  const { owner, at } = scooter;
  const guest = await lend(world, scooter);
  const decliner = await invite(world, scooter);
  await decliner.decline();
  await scooter.run("unlock", guest);
  await lend(world, await world.pairedVehicle({ owner }));

  expect((await owner.read(`${at}/audit/actors`)).items).toEqual(
    [owner, guest, decliner].map(({ user }) => ({ actorId: user.id, actorName: user.displayName })),
  );
  const filtered = `${at}/audit?limit=2&actorId=${guest.user.id}`;
  const first = await owner.read(filtered);
  const second = await owner.read(`${filtered}&cursor=${first.nextCursor}`);
  expect(second.nextCursor).toBeNull();
  expect(withOutcomesMerged([...first.items, ...second.items])).toMatchObject([
    { action: "unlock", result: "succeeded", actorName: guest.user.displayName },
    { action: "pass_accepted", detail: guest.user.email },
  ]);
});

test("an entry cannot be changed or deleted, and goes by itself after a year", async () => {
  const world = await testWorld();
  const scooter = await world.pairedVehicle();
  const { db, clock } = world;
  const paired = await db.selectFrom("audit").selectAll().executeTakeFirstOrThrow();
  const copies = Array.from({ length: 1500 }, (_, n) => ({ ...paired, id: `copy-${n}` }));
  await db.insertInto("audit").values(copies).execute();
  const count = async () => (await db.selectFrom("audit").select("id").execute()).length;
  scooter.unit.close();
  await clock.jump(DAY);
  await invite(world, scooter);

  await clock.jump(AUDIT_KEPT_MS - DAY);
  expect(await count()).toBe(1502);
  await clock.jump(5 * SECOND);
  expect(await count()).toBe(502);
  await clock.jump(5 * SECOND);
  expect(await scooter.audit()).toEqual(["pass_created succeeded"]);

  await expect(db.deleteFrom("audit").execute()).rejects.toThrow("append-only");
  await expect(db.updateTable("audit").set({ at: 0 }).execute()).rejects.toThrow("append-only");
});
