import { connectAsync } from "mqtt";
import { onTestFinished } from "vitest";
import { startWorld } from "./world";

/** A world that closes when the current test ends. */
export async function testWorld(options) {
  const world = await startWorld(options);
  onTestFinished(() => world.close());
  return world;
}

/** A bare MQTT client with a unit's credentials, for what the simulator would never do. */
export async function rawUnit(world, { deviceId, secret }, options = {}) {
  const client = await connectAsync(world.mqttUrl, {
    clientId: deviceId,
    username: deviceId,
    password: secret,
    protocolVersion: 4,
    reconnectPeriod: 0,
    ...options,
  });
  onTestFinished(() => void client.end(true));
  client.on("error", () => {});
  const heard = { commands: [], display: [], errors: [] };
  client.on("message", (topic, payload) => heard[topic.split("/")[2]].push(JSON.parse(payload)));
  await client.subscribeAsync(
    Object.keys(heard).map((channel) => `vehicles/${deviceId}/${channel}`),
    { qos: 1 },
  );
  const publish = (channel, payload) =>
    client.publishAsync(
      `vehicles/${deviceId}/${channel}`,
      typeof payload === "string" ? payload : JSON.stringify(payload),
      { qos: 1 },
    );
  return { client, publish, ...heard };
}
