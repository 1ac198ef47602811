import { once } from "node:events";
import { get } from "node:http";
import { fileURLToPath } from "node:url";
import { MINUTE, SECOND } from "@svr/domain/time";
import { EventSourceParserStream } from "eventsource-parser/stream";
import { expect, onTestFinished, test } from "vitest";
import { startBareBroker } from "../testing/bare-broker";
import { TestClock } from "../testing/clock";
import { startVehiclePage } from "./page-server";
import { startUnit } from "./unit";

const RUNNING = { locked: false, powerState: "on", engineState: "running" };

async function setUp({ lanToken, state } = {}) {
  const broker = await startBareBroker();
  const clock = new TestClock();
  const unit = startUnit({ brokerUrl: broker.url, deviceId: "SIM-1", secret: "s", clock, state });
  const root = fileURLToPath(new URL("page", import.meta.url));
  const page = await startVehiclePage({ units: [unit], clock, root, lanToken });
  onTestFinished(async () => {
    await page.close();
    unit.close();
  });
  await unit.settled();

  const { origin, search } = new URL(page.url);
  const press = (control, { headers, query = search, id = "SIM-1" } = {}) =>
    fetch(`${origin}/api/vehicles/${id}${query}`, {
      method: "POST",
      headers: { "content-type": "application/json", ...headers },
      body: JSON.stringify(control),
    });
  return { broker, clock, unit, origin, press };
}

const DRAIN = { control: "battery", pct: 7 };

test("the stream gives the dashboard at once, and again on a change", async () => {
  const { origin, press } = await setUp();
  const { body } = await fetch(`${origin}/api/dashboards`);
  const events = body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  const next = async () => JSON.parse((await events.read()).value.data);
  expect(await next()).toMatchObject([{ link: "up", state: { batteryPct: 80 } }]);
  await press(DRAIN);
  expect(await next()).toMatchObject([{ state: { batteryPct: 7 } }]);
  await events.cancel();
});

test("events, battery and power reach the server as reports", async () => {
  const { broker, unit, press } = await setUp({ state: RUNNING });
  await press({ control: "event", event: "collision" });
  await press(DRAIN);
  await press({ control: "power_off" });
  await unit.settled();
  expect(broker.on("telemetry").slice(1)).toMatchObject([
    { event: "collision" },
    { batteryPct: 7 },
    { powerState: "off", engineState: "stopped" },
  ]);
});

test("charging fills the battery until it is unplugged", async () => {
  const { clock, unit, press } = await setUp();
  await press({ control: "charge", on: true });
  await clock.advance(30 * SECOND);
  await press({ control: "charge", on: false });
  await clock.advance(MINUTE);
  expect(unit.state).toMatchObject({ batteryPct: 90, powerState: "standby" });
});

test("a control that cannot work, or is malformed, says why", async () => {
  const { press } = await setUp();
  const answerTo = async (...args) => {
    const response = await press(...args);
    return `${response.status} ${(await response.json()).message}`;
  };
  expect(await answerTo({ control: "ride", on: true })).toMatch(/^409 .*ignition/);
  expect(await answerTo({ control: "battery", pct: 101 })).toMatch(/^400 pct/);
  expect(await answerTo(DRAIN, { id: "SIM-2" })).toMatch(/^404/);
});

test.each([
  { origin: "https://example.com" },
  { origin: "null" },
  { "sec-fetch-site": "same-site" },
  { "content-type": "text/plain" },
])("a call from another site changes nothing (%o)", async (headers) => {
  const { unit, press } = await setUp();
  expect((await press(DRAIN, { headers })).ok).toBe(false);
  expect(unit.state.batteryPct).toBe(80);
});

test("it answers only to its own address and to localhost", async () => {
  const { origin } = await setUp();
  const statusFor = async (host) => {
    const [response] = await once(get(origin, { headers: { host } }), "response");
    return response.resume().statusCode;
  };
  expect(await statusFor("example.com")).toBe(403);
  expect(await statusFor("localhost:8090")).toBe(200);
});

test("open to the network, it shows and takes nothing without its token", async () => {
  const { unit, origin, press } = await setUp({ lanToken: "right" });
  for (const query of ["", "?token=", "?token=wrong"]) {
    expect((await press(DRAIN, { query })).status).toBe(403);
    expect((await fetch(`${origin}/api/dashboards${query}`)).status).toBe(403);
  }
  expect(unit.state.batteryPct).toBe(80);
  expect((await press(DRAIN)).status).toBe(204);
});
