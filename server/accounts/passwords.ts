import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import { ProblemError } from "../problem";

// Hashing is slow on purpose. One at a time leaves a core free for commands during a burst.
const inTurn = pLimit(1);
const MAX_WAITING = 200;

function queued<Result>(work: () => Promise<Result>): Promise<Result> {
  if (inTurn.pendingCount >= MAX_WAITING) throw new ProblemError("too_many_requests");
  return inTurn(work);
}

/** The library's defaults are argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => queued(() => hash(password));

/** With no hash it takes as long, so that the time does not tell which accounts exist. */
export const isPassword = (passwordHash: string | undefined, password: string): Promise<boolean> =>
  queued(() => (passwordHash ? verify(passwordHash, password) : hash(password).then(() => false)));
