import { EventEmitter, once } from "node:events";
import { SECOND } from "@svr/domain/time";
import type { FastifyInstance } from "fastify";

const PATIENCE_MS = 5 * SECOND;

/** Lets the calls in hand finish before closing cuts the connections. */
export function finishCallsOnClose(http: FastifyInstance): void {
  const calls = new EventEmitter();
  let inHand = 0;
  http.server.on("request", (_, response) => {
    inHand++;
    response.once("close", () => --inHand === 0 && calls.emit("none"));
  });
  http.addHook("preClose", async () => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    if (inHand > 0) await once(calls, "none", { signal }).catch(() => {});
  });
}
