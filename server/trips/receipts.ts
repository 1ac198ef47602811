import { FRAME_EVERY_MS } from "@svr/domain/guidance/frame";
import { SECOND } from "@svr/domain/time";
import type { MirrorStatus } from "@svr/domain/trips";

/** Forgives one lost frame, and still ends before the last frame that arrived expires. */
const PATIENCE_MS = 2 * FRAME_EVERY_MS + SECOND;

/** Tells from a display's acknowledgements whether it shows the trip. */
export class Receipts {
  readonly #afterSeq: number;
  #heardAt: number;
  #hasAnswered = false;

  /** Only frames that come after `afterSeq` count. */
  constructor(afterSeq: number, now: number) {
    this.#afterSeq = afterSeq;
    this.#heardAt = now;
  }

  get deadline(): number {
    return this.#heardAt + PATIENCE_MS;
  }

  take(seq: number, now: number): void {
    if (seq <= this.#afterSeq) return;
    this.#hasAnswered = true;
    // `seq` follows the clock, so a delayed answer vouches only for the time of its frame.
    this.#heardAt = Math.max(this.#heardAt, Math.min(seq, now));
  }

  status(now: number): MirrorStatus {
    if (now >= this.deadline) return "not_responding";
    return this.#hasAnswered ? "mirroring" : "waiting";
  }
}
