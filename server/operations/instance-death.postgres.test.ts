import { SECOND } from "@svr/domain/time";
import { startUnit } from "@svr/simulator/unit";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { apiClient, succeeded } from "../../testing/client";
import { freePort } from "../../testing/daemons";
import { reconnected, reportSource } from "../../testing/operations";
import { buildProgram } from "../../testing/program";
import { until } from "../../testing/until";
import { testWorld } from "../../testing/vitest";

let program;
beforeAll(async () => void (program = await buildProgram()));
afterAll(() => program.remove());

test.each(["unit", "phone"])(
  "kill -9 of the %s's instance loses no report and runs no command twice",
  async (victim) => {
    const world = await testWorld({ running: true, start: Date.now() });
    const scooter = await world.pairedVehicle();
    scooter.unit.close();
    const env = {
      DATA_DIR: program.newFolder(),
      MQTT_PORT: String(await freePort()),
      DATABASE_URL: world.settings.databaseUrl,
      REDIS_URL: world.settings.redisUrl,
    };
    const mortal = program.start(["serve"], env);
    const url = await mortal.printed(/API +(\S+)/);
    const brokerUrl = victim === "unit" ? `mqtt://127.0.0.1:${env.MQTT_PORT}` : world.mqttUrl;
    const { deviceId, secret } = scooter.unit;
    const unit = startUnit({ brokerUrl, deviceId, secret, clock: world.clock });
    onTestFinished(() => unit.close());
    await unit.settled();

    unit.answer("lose_ack");
    const id = crypto.randomUUID();
    const phone = victim === "phone" ? apiClient(() => url, scooter.owner) : scooter.owner;
    succeeded(await scooter.send("unlock", { id }, phone));
    await until(() => unit.executed.length > 0);
    const reports = reportSource(unit);
    reports.send(2000);
    await until(() => unit.link.unsentReports < 1900);
    await mortal.stop("SIGKILL");

    expect((await scooter.send("unlock", { id })).body.id).toBe(id);
    await program.start(["serve"], env).printed(/API +(\S+)/);
    await reconnected(unit);
    expect(await reports.missingFrom(world.db)).toEqual([]);
    await world.clock.jump(21 * SECOND);
    await expect
      .poll(scooter.audit)
      .toEqual(["paired succeeded", "unlock pending", "unlock timeout"]);
    expect(unit.received).toHaveLength(1);
  },
);
