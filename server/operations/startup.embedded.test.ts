import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import http from "node:http";
import https from "node:https";
import path from "node:path";
import { json } from "node:stream/consumers";
import { setImmediate as nextTurn } from "node:timers/promises";
import { API_PREFIX } from "@svr/domain/server-info";
import { startUnit } from "@svr/simulator/unit";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { until } from "../../testing/until";
import { testWorld } from "../../testing/vitest";
import { PASSWORD } from "../../testing/world";
import { inSlowLane } from "../accounts/slow-lane";
import { refusePlainText } from "../network";
import { startServer } from "../server";
import { readSettings } from "../settings";

const PROXIED = { BEHIND_PROXY: "true", PUBLIC_URL: "https://scooter.example.com" };

function makeCertificate(folder) {
  const [tlsCert, tlsKey] = ["cert.pem", "key.pem"].map((name) => path.join(folder, name));
  const request = `req -x509 -nodes -days 2 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1
    -subj /CN=test -addext subjectAltName=IP:127.0.0.1`.split(/\s+/);
  execFileSync("openssl", [...request, "-out", tlsCert, "-keyout", tlsKey], { stdio: "pipe" });
  return { tlsCert, tlsKey };
}

/** Starts another server with the world's settings, on free ports unless `changes` name some. */
async function startBeside({ settings, clock }, changes) {
  const server = await startServer({
    settings: { ...settings, port: 0, mqttPort: 0, ...changes },
    clock,
  });
  onTestFinished(() => server.close());
  return server;
}

test("with a certificate both ports speak TLS, and unlock works over it", async () => {
  const world = await testWorld();
  const { owner, unit: plainUnit, at } = await world.pairedVehicle();
  plainUnit.close();
  await world.stop();
  const files = makeCertificate(world.dataDir);
  const { url, mqttUrl } = await startBeside(world, files);
  expect([url, mqttUrl].map((text) => new URL(text).protocol)).toEqual(["https:", "mqtts:"]);

  const ca = readFileSync(files.tlsCert);
  const { deviceId, secret } = plainUnit;
  const unit = startUnit({ brokerUrl: mqttUrl, clock: world.clock, deviceId, secret, ca });
  onTestFinished(() => unit.close());
  await unit.settled();
  async function call(method, route, body) {
    const headers = { authorization: `Bearer ${owner.token}`, "content-type": "application/json" };
    const request = https.request(url + API_PREFIX + route, { method, headers, ca });
    const [response] = await once(request.end(JSON.stringify(body)), "response");
    return json(response);
  }
  const { id } = await call("POST", `${at}/commands`, { type: "unlock" });
  await expect.poll(() => call("GET", `/commands/${id}`)).toMatchObject({ status: "succeeded" });
  expect(unit.state.locked).toBe(false);
  await expect(fetch(url.replace("https", "http"))).rejects.toThrow();
});

test("a key that is not a key is refused by the settings' names", async () => {
  const world = await testWorld();
  const { tlsCert } = makeCertificate(world.dataDir);
  await expect(startBeside(world, { tlsCert, tlsKey: tlsCert })).rejects.toThrow("TLS_KEY");
});

test("off loopback, plain text is refused unless a proxy ends TLS", async () => {
  const check = (env) => () => refusePlainText(readSettings(env));
  for (const HOST of ["0.0.0.0", "::", "192.0.2.1", "127.0.0.1.example.com"]) {
    expect(check({ HOST })).toThrow("needs TLS");
    expect(check({ HOST, ...PROXIED })).not.toThrow();
    expect(check({ HOST, TLS_CERT: "cert.pem", TLS_KEY: "key.pem" })).not.toThrow();
  }
  for (const HOST of ["127.0.0.1", "localhost", "::1"]) expect(check({ HOST })).not.toThrow();
  await expect(startBeside(await testWorld(), { host: "0.0.0.0" })).rejects.toThrow("needs TLS");
});

test.each([
  ["is ignored by default", {}, [200, 429, 429]],
  ["is believed behind a proxy, but only the proxy's own entry", PROXIED, [200, 200, 429]],
])("a forwarded address %s", async (_, env, expected) => {
  const { anonymous } = await testWorld({ env: { ...env, CALLS_PER_MINUTE: "1" } });
  const statuses = [];
  for (const address of ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]) {
    const headers = { "x-forwarded-for": address };
    statuses.push((await anonymous.call("GET", "/health", undefined, headers)).status);
  }
  expect(statuses).toEqual(expected);
});

test("a second server on one store is refused, and the first goes on", async () => {
  const world = await testWorld();
  const { run } = await world.pairedVehicle();
  await expect(startBeside(world)).rejects.toThrow("A server is already running");
  expect((await run("unlock")).status).toBe("succeeded");
});

test.each([
  ["port", "PORT"],
  ["mqttPort", "MQTT_PORT"],
])("a taken %s names %s, and the failed start lets go of its store", async (key, setting) => {
  const world = await testWorld();
  const [dataDir, port] = [path.join(world.dataDir, "other"), world.settings[key]];
  await expect(startBeside(world, { dataDir, [key]: port })).rejects.toThrow(
    `Port ${port} is already in use. Stop what uses it, or set ${setting}.`,
  );
  await startBeside(world, { dataDir });
});

test("a store from a newer release is refused", async () => {
  const world = await testWorld();
  await sql`insert into kysely_migration values ('999-later', '2999-01-01')`.execute(world.db);
  await world.stop();
  await expect(startBeside(world)).rejects.toThrow("from a newer release");
});

test("past CALLS_PER_MINUTE an account gets 429, and another does not", async () => {
  const world = await testWorld({ env: { CALLS_PER_MINUTE: "3" } });
  const [busy, other] = [await world.signUp(), await world.signUp()];
  for (let call = 0; call < 3; call++) await busy.read("/me");
  expect(await busy.get("/me")).toMatchObject({
    status: 429,
    body: { detail: "The limit is 3 calls a minute." },
    headers: { "retry-after": expect.stringMatching(/^\d+$/) },
  });
  expect((await other.get("/me")).status).toBe(200);
});

test("a stalled event stream is cut off, and does not stop another owner's unlock", async () => {
  const world = await testWorld();
  const { run } = await world.pairedVehicle();
  const { token, user } = await world.signUp();
  const headers = { authorization: `Bearer ${token}` };
  const request = http.get(`${world.url}${API_PREFIX}/events`, { headers }).on("error", () => {});
  onTestFinished(() => void request.destroy());
  const [stream] = await once(request, "response");
  expect(stream.statusCode).toBe(200);

  // 64 MB in all: more than the system's socket buffers take.
  const event = { name: "alert", data: "x".repeat(64_000) };
  for (let sent = 0; sent < 1000; sent++) {
    world.services.bus.publish("user", user.id, { kind: "event", event });
    await nextTurn();
  }
  expect((await run("unlock")).status).toBe("succeeded");
  stream.on("error", () => {}).resume();
  await until(() => stream.destroyed);
});

test("an unlock does not wait for a burst of sign-ins", async () => {
  const world = await testWorld();
  const { run } = await world.pairedVehicle();
  const signIns = Array.from({ length: 20 }, (_, index) =>
    world.anonymous.post("/auth/sign-in", { email: `no${index}@example.com`, password: PASSWORD }),
  );
  // Holding the sign-ins' lane stands for a burst of any length, whatever the machine's speed.
  await Promise.race(signIns);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  onTestFinished(() => release());
  const held = inSlowLane(() => released);
  const waiting = world.anonymous.post("/auth/sign-in", {
    email: "last@example.com",
    password: PASSWORD,
  });

  const unlock = await Promise.race([run("unlock"), waiting]);
  expect(unlock).toMatchObject({ type: "unlock", status: "succeeded" });
  release();
  await held;
  for (const { status } of await Promise.all([...signIns, waiting])) {
    expect([401, 429]).toContain(status);
  }
});
