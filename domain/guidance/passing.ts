import type { Manoeuvre } from "./frame";
import { isArrival } from "./manoeuvres";

/** Slower than this, a rider at a junction is waiting there, not turning. */
const WAITING_KMH = 10;
/** A position may be out by this much, so a waiting rider keeps the arrow this far beyond it. */
const WAITING_MARGIN_M = 12;

/** Whether a manoeuvre that begins `metres` ahead is done with. An arrival never is. */
export const isPassed = (
  { kind, throughM = 0 }: Pick<Manoeuvre, "kind" | "throughM">,
  metres: number,
  speedKmh: number,
): boolean =>
  !isArrival(kind) && metres + throughM < (speedKmh < WAITING_KMH ? -WAITING_MARGIN_M : 0);
