import type { Bus } from "../events/bus";
import { ProblemError } from "../problem";

/** Without Redis a command might not reach its unit, and a stream might miss a revocation. */
export function requireWholeBus(bus: Bus): void {
  if (bus.isWhole()) return;
  throw new ProblemError("unavailable", { detail: "The server cannot reach Redis." });
}
