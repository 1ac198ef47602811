import { isIPv6, type AddressInfo } from "node:net";
import type { Clock } from "@svr/domain/time";
import { pino } from "pino";
import { createMqttCloud } from "./cloud/mqtt-cloud";
import { openBus } from "./events/bus";
import type { Services } from "./feature";
import { createFeatures } from "./features";
import { createHttp, type HttpOptions } from "./http/http";
import { openMaps } from "./maps/maps";
import type { Settings } from "./settings";
import { openStore } from "./store/store";
import { transactor } from "./store/transaction";
import { startSweeps } from "./sweeper";
import { createIntake } from "./telemetry/intake";
import { isDeviceSecret } from "./vehicles/devices";

export interface ServerOptions extends HttpOptions {
  settings: Settings;
  clock: Clock;
}

export interface RunningServer {
  url: string;
  mqttUrl: string;
  services: Services;
  /** Finishes the work in hand, then lets go of ports and store. */
  close(): Promise<void>;
}

function urlOf(scheme: string, host: string, port: number): string {
  const reachable = host === "0.0.0.0" || host === "::" ? "127.0.0.1" : host;
  return `${scheme}://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, clock } = options;
  const log = pino({ level: settings.logLevel });
  const closers: (() => unknown)[] = [];
  const close = async (): Promise<void> => {
    while (closers.length > 0) await closers.pop()?.();
  };

  try {
    const store = await openStore(settings);
    closers.push(() => store.close());
    const bus = await openBus(log);
    closers.push(() => bus.close());
    const maps = openMaps({ dataDir: settings.dataDir, clock, log });
    closers.push(() => maps.close());

    let url = "";
    const cloud = createMqttCloud(settings, bus, log);
    const services: Services = {
      settings,
      clock,
      log,
      db: store.db,
      transact: transactor(store, clock, bus.publish),
      bus,
      cloud,
      maps,
      linkTo: (path) => `${settings.publicUrl ?? url}/${path}`,
    };
    const features = createFeatures(services);

    // Units connect first, so that an answer from /health means that both ports are open.
    const intake = createIntake(services, features);
    closers.push(intake.drain, () => cloud.close());
    const mqttPort = await cloud.listen({
      admits: (deviceId, secret) => isDeviceSecret(store.db, deviceId, secret),
      receive: intake.receive,
    });

    const http = await createHttp(services, features, options);
    closers.push(() => http.close());
    closers.push(() => Promise.all(features.map((feature) => feature.close?.())));
    await http.listen({ host: settings.host, port: settings.port });
    url = urlOf("http", settings.host, (http.server.address() as AddressInfo).port);

    const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
    closers.push(startSweeps(services, sweeps));
    return { url, mqttUrl: urlOf("mqtt", settings.host, mqttPort), services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
