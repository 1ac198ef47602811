import { expect, test } from "vitest";
import { LANDMARKS, useDemoMap } from "../../testing/demo-map";
import { rawUnit, testWorld } from "../../testing/vitest";

test("an unlock does not wait for another unit's flood", async () => {
  const world = await testWorld();
  const { run } = await world.pairedVehicle();
  const flooder = await rawUnit(world, await world.addDevice());
  let unstored = 30_000;
  const flood = Array.from({ length: unstored }, (_, index) =>
    flooder
      .publish("telemetry", { ts: world.clock.now() - index, speedKmh: 1 })
      .then(() => unstored--),
  );
  await flood[0];

  expect((await run("unlock")).status).toBe("succeeded");
  expect(unstored).toBeGreaterThan(0);
  await Promise.all(flood);
});

test("an unlock does not wait for a burst of routes, and the excess is refused", async () => {
  const world = await testWorld({ prepare: useDemoMap });
  const { run } = await world.pairedVehicle();
  const { maps } = world.services;
  await maps.warm();
  // A paused router stands for a burst of any length, whatever the machine's speed.
  process.kill(maps.routerPid(), "SIGSTOP");
  const rider = await world.signUp();
  const leg = { from: LANDMARKS.home, to: LANDMARKS.station };
  const routes = Array.from({ length: 80 }, () => rider.post("/routes", leg));

  expect((await Promise.race(routes)).body.code).toBe("routing_unavailable");
  expect((await run("unlock")).status).toBe("succeeded");
  process.kill(maps.routerPid(), "SIGCONT");
  expect((await Promise.all(routes)).map(({ status }) => status)).toContain(200);
});
