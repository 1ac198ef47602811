import type { Manoeuvre } from "./frame";
import { isArrival } from "./manoeuvres";
import type { Step } from "./route";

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

/** Drift never takes a step back, but a manoeuvre that proves to be this far ahead is still to do. */
export const STILL_AHEAD_M = 30;

/** The index of the step to show at `alongM`, given the one that was shown last. */
export function nextStep(steps: Step[], last: number, alongM: number, speedKmh: number): number {
  let next = last;
  while (next > 0 && steps[next - 1]!.atM - alongM > STILL_AHEAD_M) next--;
  while (steps[next] && isPassed(steps[next]!, steps[next]!.atM - alongM, speedKmh)) next++;
  return next;
}
