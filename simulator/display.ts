import { Countdown, type View } from "@svr/domain/guidance/countdown";
import type { Frame } from "@svr/domain/guidance/frame";
import type { Cancel, Clock } from "@svr/domain/time";
import { log } from "./log";

const READ_WHEEL_EVERY_MS = 500;

/** The navigation display. Between frames it counts down by the vehicle's own wheel. */
export class Display {
  /** The newest frames that arrived, also those that it dropped. */
  readonly frames: Frame[] = [];
  /** While set, it acts like a display that has crashed: it takes and acknowledges nothing. */
  isHung = false;

  readonly #countdown = new Countdown();
  readonly #clock: Clock;
  readonly #wheelKmh: () => number;
  #stopReading: Cancel | undefined;

  /** `clock` is the unit's own, on which frames are dated. */
  constructor(clock: Clock, wheelKmh: () => number) {
    this.#clock = clock;
    this.#wheelKmh = wheelKmh;
  }

  /** Whether to acknowledge the frame: only then may the rider's phone say "Mirroring". */
  take(frame: Frame): boolean {
    log(this.frames, frame);
    const now = this.#clock.now();
    if (this.isHung || !this.#countdown.take(frame, now)) return false;
    this.#stopReading ??= this.#clock.every(READ_WHEEL_EVERY_MS, () => this.readWheel());
    return now < Date.parse(frame.validUntil);
  }

  /** What it shows at this moment. */
  view(): View {
    return this.#countdown.viewAt(this.#clock.now(), this.#wheelKmh());
  }

  readWheel(): void {
    const { state } = this.view();
    if (state === "idle" || state === "signal_lost") this.close();
  }

  close(): void {
    this.#stopReading?.();
    this.#stopReading = undefined;
  }
}
