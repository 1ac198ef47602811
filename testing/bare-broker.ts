import { once } from "node:events";
import { createServer } from "node:net";
import { Aedes } from "aedes";
import { onTestFinished } from "vitest";

/**
 * A broker with no server behind it, so that a test can send a unit what the server never would.
 * While `holding` is set, it hears reports but does not acknowledge them.
 */
export async function startBareBroker() {
  const heard = [];
  const broker = {
    holding: false,
    heard,
    on: (channel) => heard.filter((each) => each.channel === channel).map((each) => each.message),
  };
  const aedes = await Aedes.createBroker({
    authorizePublish(_client, { topic, payload }, done) {
      const channel = topic.split("/")[2];
      heard.push({ channel, message: JSON.parse(payload) });
      if (channel !== "telemetry" || !broker.holding) done(null);
    },
  });
  const server = createServer({ noDelay: true }, aedes.handle).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(async () => {
    await new Promise((done) => aedes.close(done));
    server.close();
  });

  return Object.assign(broker, {
    url: `mqtt://127.0.0.1:${server.address().port}`,
    send(deviceId, channel, message) {
      const payload = typeof message === "string" ? message : JSON.stringify(message);
      const topic = `vehicles/${deviceId}/${channel}`;
      return new Promise((done) => aedes.publish({ topic, payload, qos: 0 }, done));
    },
    dropConnections() {
      for (const client of Object.values(aedes.clients)) client.close();
    },
  });
}
