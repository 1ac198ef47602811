import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type Socket } from "node:net";
import { createServer as createTlsServer } from "node:tls";
import {
  DOWNLINKS,
  MAX_PACKET_BYTES,
  topicOf,
  UPLINKS,
  type Downlink,
  type UnitError,
} from "@svr/domain/protocol";
import { Aedes, type AuthenticateError, type Client, type PublishPacket } from "aedes";
import type { Logger } from "pino";
import type { Bus } from "../events/bus";
import { explainingPort, LISTEN_BACKLOG, urlOf, type Tls } from "../network";
import type { Settings } from "../settings";
import { outageIn } from "../store/outage";
import { packetLimit } from "./packet-limit";
import type { UnitGate, VehicleCloud } from "./vehicle-cloud";

const CONNECT_WITHIN_MS = 10_000;
/** Finds the dead links of units that asked for no MQTT keep-alive. */
const PROBE_AFTER_MS = 600_000;
const CONNACK = { unavailable: 3, wrongCredentials: 4 };
const QUOTED_TOPIC_LENGTH = 200;

const connackError = (returnCode: number): AuthenticateError =>
  Object.assign(new Error("connection refused"), { returnCode });

/** Always at QoS 0: the broker must never hold or resend anything for a unit. */
function deliver(client: Client, channel: Downlink, payload: string, done = (): void => {}): void {
  const topic = topicOf(client.id, channel);
  client.publish({ cmd: "publish", topic, payload, qos: 0, retain: false, dup: false }, done);
}

function explain(client: Client, error: UnitError, done?: () => void): void {
  deliver(client, "errors", JSON.stringify(error), done);
}

/** MQTT 3.1.1 can refuse a publish only by closing the connection, which an error does. */
async function refuse(client: Client, topic: string, message: string): Promise<never> {
  const error = { topic: topic.slice(0, QUOTED_TOPIC_LENGTH), message };
  await new Promise<void>((resolve) => explain(client, error, resolve));
  throw new Error(message);
}

interface CloudOptions {
  settings: Settings;
  tls: Tls | null;
  bus: Bus;
  log: Logger;
}

/** The vehicle cloud as an MQTT broker in this process. Instances reach each other's units by bus. */
export function createMqttCloud({ settings, tls, bus, log }: CloudOptions): VehicleCloud {
  const sockets = new Set<Socket>();
  const hasSpoken = new WeakSet<Client>();
  const overLimit = new WeakSet<Client>();
  let gate: UnitGate;

  async function admit(client: Client, secret: Buffer): Promise<boolean> {
    if (!(await gate.admits(client.id, secret))) return false;
    const connection = randomUUID();
    const cancel = await bus.subscribe("unit", client.id, (notice) => {
      if (notice.kind === "disconnect") {
        if (notice.exceptConnection !== connection) client.close();
      } else if (client.connected) deliver(client, notice.channel, notice.payload);
    });
    if (client.conn.destroyed) cancel();
    else client.conn.once("close", cancel);
    bus.publish("unit", client.id, { kind: "disconnect", exceptConnection: connection });
    return true;
  }

  async function take(client: Client, packet: PublishPacket): Promise<void> {
    const { topic } = packet;
    packet.retain = false;
    const channel = UPLINKS.find((name) => topic === topicOf(client.id, name));
    if (!channel) {
      const allowed = `vehicles/${client.id}/{${UPLINKS.join(",")}}`;
      return refuse(client, topic, `a unit may publish only on ${allowed}`);
    }
    const skippedHello = !hasSpoken.has(client) && channel !== "hello";
    hasSpoken.add(client);
    const [, faults] = await Promise.all([
      skippedHello && gate.receive(client.id, "hello", null),
      gate.receive(client.id, channel, packet.payload as Buffer),
    ]).catch((error: unknown) =>
      refuse(client, topic, `not stored; keep it and resend. ${outageIn(error) ?? ""}`.trim()),
    );
    if (faults.length > 0) explain(client, { topic, message: faults.join("; ") });
  }

  const broker = new Aedes({
    connectTimeout: CONNECT_WITHIN_MS,
    preConnect(_, packet, done) {
      // A kept session or a will would deliver something late.
      Object.assign(packet, { clean: true, will: undefined });
      done(null, true);
    },
    authenticate(client, username, password, done) {
      const refused = connackError(CONNACK.wrongCredentials);
      if (username !== client.id || !password) return done(refused, false);
      admit(client, password).then(
        (isAdmitted) => done(isAdmitted ? null : refused, isAdmitted),
        (error: unknown) => {
          if (!outageIn(error)) log.error({ err: error }, "could not check a unit's secret");
          done(connackError(CONNACK.unavailable), false);
        },
      );
    },
    authorizeSubscribe(client, subscription, done) {
      const isOwn = DOWNLINKS.some((name) => subscription.topic === topicOf(client.id, name));
      done(null, isOwn ? subscription : null);
    },
    // The broker holds the PUBACK until this calls back, so the PUBACK means "stored".
    authorizePublish(client, packet, done) {
      // An oversized packet can arrive whole in one chunk. Its connection is already closing.
      if (!client || overLimit.has(client)) return;
      take(client, packet).then(() => done(), done);
    },
    authorizeForward: (client, packet) =>
      packet.topic in (client as Client & { subscriptions: object }).subscriptions ? packet : null,
  });

  function accept(socket: Socket): void {
    const client = broker.handle(socket);
    const fits = packetLimit(MAX_PACKET_BYTES);
    socket.on("data", function checkSize(chunk: Buffer) {
      if (fits(chunk)) return;
      socket.off("data", checkSize);
      if (!client.connected) return void socket.destroy();
      overLimit.add(client);
      (client as Client & { pause(): void }).pause();
      const message = `a packet may be at most ${MAX_PACKET_BYTES} bytes`;
      explain(client, { topic: "", message }, () => socket.destroy());
    });
  }

  // Without TCP_NODELAY, a command's round trip waits tens of milliseconds on delayed acks.
  const tcp = { noDelay: true, keepAlive: true, keepAliveInitialDelay: PROBE_AFTER_MS };
  const server = tls
    ? createTlsServer({ ...tcp, ...tls, handshakeTimeout: CONNECT_WITHIN_MS }, accept)
    : createServer(tcp, accept);
  server.on("tlsClientError", (_, socket: Socket) => socket.destroy());
  server.on("connection", (socket: Socket) => {
    sockets.add(socket.once("close", () => sockets.delete(socket)));
  });

  return {
    async listen(unitGate) {
      gate = unitGate;
      await broker.listen();
      server.listen(settings.mqttPort, settings.host, LISTEN_BACKLOG);
      await explainingPort("MQTT_PORT", once(server, "listening"));
      return urlOf("mqtt", server, settings.host, tls);
    },
    send: (deviceId, channel, payload) =>
      bus.publish("unit", deviceId, { kind: "send", channel, payload: JSON.stringify(payload) }),
    disconnect: (deviceId) =>
      bus.publish("unit", deviceId, { kind: "disconnect", exceptConnection: null }),
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      await new Promise<void>((resolve) => broker.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
