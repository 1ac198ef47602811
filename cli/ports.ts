import { once } from "node:events";
import { createServer } from "node:net";

export const VEHICLE_PAGE_PORT = 8090;

/** `port` if nothing listens on it, else 0, which has the system pick one. */
export async function orAnyFreePort(port: number): Promise<number> {
  // Some systems let a program take a port on one address that another holds on all of them.
  for (const host of ["127.0.0.1", "0.0.0.0"]) {
    const probe = createServer();
    try {
      await once(probe.listen(port, host), "listening");
    } catch {
      return 0;
    }
    await once(probe.close(), "close");
  }
  return port;
}
