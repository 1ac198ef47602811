import { spawn } from "node:child_process";
import { once } from "node:events";
import { expect, it, onTestFinished } from "vitest";
import { TestClock } from "../../testing/clock";
import { LANDMARKS, useDemoMap } from "../../testing/demo-map";
import { isRunning, silentLog, testFolder } from "../../testing/small-maps";
import { currentMapId, mapFiles } from "./map-folder";
import { toValhallaRequest } from "./route-request";
import { Router } from "./router";

const REQUEST = toValhallaRequest({ from: LANDMARKS.home, to: LANDMARKS.station, mode: "scooter" });
const ROUTE = { json: expect.stringContaining("Station Road") };

async function startRouter(options) {
  const dataDir = testFolder();
  await useDemoMap(dataDir);
  const { tiles } = mapFiles(dataDir, currentMapId(dataDir));
  const settings = { tiles, clock: new TestClock(), log: silentLog, ...options };
  const router = new Router(settings);
  onTestFinished(() => router.close());
  expect(await router.ask(REQUEST)).toEqual(ROUTE);
  return { router, settings };
}

it("answers the routes that were under way when the router was killed", async () => {
  const { router } = await startRouter();
  process.kill(router.pid, "SIGSTOP");
  const answers = [router.ask(REQUEST), router.ask(REQUEST)];
  process.kill(router.pid, "SIGKILL");
  expect(await Promise.all(answers)).toEqual([ROUTE, ROUTE]);
});

it("restarts an idle router without being asked", async () => {
  const { router } = await startRouter();
  const { pid } = router;
  process.kill(pid, "SIGKILL");
  await expect.poll(() => router.pid !== pid && isRunning(router.pid)).toBe(true);
});

it("replaces a router that hangs, and fails only the route that it hung on", async () => {
  const { router, settings } = await startRouter();
  const { pid } = router;
  process.kill(pid, "SIGSTOP");
  settings.patienceMs = 20;
  const hung = router.ask(REQUEST);
  settings.patienceMs = undefined;
  expect(await Promise.all([hung, router.ask(REQUEST)])).toEqual([
    { message: "The router gave no answer." },
    ROUTE,
  ]);
  expect(isRunning(pid)).toBe(false);
});

it("rests a router that keeps dying, then tries again", async () => {
  const { router, settings } = await startRouter();
  while (router.pid) {
    const { pid } = router;
    process.kill(pid, "SIGKILL");
    await expect.poll(() => router.pid).not.toBe(pid);
  }
  expect(await router.ask(REQUEST)).toEqual({ message: "The router has stopped." });
  await settings.clock.advance(5000);
  expect(await router.ask(REQUEST)).toEqual(ROUTE);
});

it("refuses a flood at once, and lets a reroute go ahead of the queue", async () => {
  const { router } = await startRouter();
  const order = [];
  const ask = (name, isUrgent) =>
    router.ask(REQUEST, isUrgent).then(({ message }) => order.push(message ?? name));
  await Promise.all([...Array.from({ length: 66 }, () => ask("new trip")), ask("reroute", true)]);
  expect(order).toEqual([
    "The router is busy.",
    "new trip",
    "reroute",
    ...Array(64).fill("new trip"),
  ]);
});

it("fails what is waiting and ends its process when it closes", async () => {
  const { router } = await startRouter();
  const [{ pid }, answer] = [router, router.ask(REQUEST)];
  await router.close();
  expect([await answer, isRunning(pid)]).toEqual([{ message: "The router has stopped." }, false]);
});

it("does not outlive a server that is killed", async () => {
  const { settings } = await startRouter();
  const script = `
    import { Router } from ${JSON.stringify(new URL("router.ts", import.meta.url))};
    const router = new Router({ tiles: process.argv[1], clock: Date, log: console });
    await router.ask(process.argv[2]);
    process.send(router.pid);`;
  const server = spawn(
    process.execPath,
    ["--import", "tsx", "--input-type=module", "--eval", script, settings.tiles, REQUEST],
    { stdio: ["ignore", "inherit", "inherit", "ipc"] },
  );
  onTestFinished(() => void server.kill("SIGKILL"));
  const [pid] = await once(server, "message");
  expect(isRunning(pid)).toBe(true);
  server.kill("SIGKILL");
  await expect.poll(() => isRunning(pid)).toBe(false);
});
