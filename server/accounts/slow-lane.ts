import pLimit from "p-limit";
import { ProblemError } from "../problem";

const MAX_WAITING = 200;
const oneAtATime = pLimit(1);

/**
 * For what anyone can ask for and is costly: hashing a password, or counting an attempt on disk.
 * One at a time, a burst of it cannot take the processor or the store away from commands.
 */
export async function inSlowLane<Result>(work: () => Promise<Result>): Promise<Result> {
  if (oneAtATime.pendingCount < MAX_WAITING) return oneAtATime(work);
  const detail = "The server is busy with sign-ins. Try again in a few seconds.";
  throw new ProblemError("too_many_requests", { detail });
}
