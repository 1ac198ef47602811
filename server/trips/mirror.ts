import { FRAME_EVERY_MS, type Frame } from "@svr/domain/guidance/frame";
import { SECOND, type Cancel } from "@svr/domain/time";
import type { MirrorStatus } from "@svr/domain/trips";
import type { Services } from "../feature";

/** Forgives one lost frame, and still ends before the last frame that arrived expires. */
const PATIENCE_MS = 2 * FRAME_EVERY_MS + SECOND;

/** A trip's hold on a unit's display, and what its acknowledgements say about it. */
export class Mirror {
  readonly #services: Services;
  readonly #tripId: string;
  readonly #deviceId: string;
  #stopListening: Cancel | undefined;
  #sent: { first: number; last: number } | undefined;
  #heardAt: number;
  #hasAnswered = false;

  constructor(services: Services, tripId: string, deviceId: string) {
    this.#services = services;
    this.#tripId = tripId;
    this.#deviceId = deviceId;
    this.#heardAt = services.clock.now();
  }

  /** When the display will count as not responding, unless it answers first. */
  get deadline(): number {
    return this.#heardAt + PATIENCE_MS;
  }

  get status(): MirrorStatus {
    if (this.#services.clock.now() >= this.deadline) return "not_responding";
    return this.#hasAnswered ? "mirroring" : "waiting";
  }

  /** Takes the display from any earlier rider's trip, and gives the last `seq` that it was sent. */
  async claim(onStatus: () => void): Promise<number> {
    const { db, bus } = this.#services;
    const [tripId, deviceId] = [this.#tripId, this.#deviceId];
    const { seq } = await db
      .insertInto("displays")
      .values({ deviceId, tripId, seq: 0 })
      .onConflict((conflict) => conflict.column("deviceId").doUpdateSet({ tripId }))
      .returning("seq")
      .executeTakeFirstOrThrow();
    this.#stopListening = await bus.subscribe("display", deviceId, (ack) => {
      const before = this.status;
      if (ack.tripId === tripId) this.#hear(ack.seq);
      if (this.status !== before) onStatus();
    });
    return seq;
  }

  send(frame: Frame): void {
    this.#sent = { first: this.#sent?.first ?? frame.seq, last: frame.seq };
    this.#services.cloud.send(this.#deviceId, "display", frame);
  }

  /** Leaves the display as it is, for whichever instance goes on with the trip. */
  leave(): void {
    this.#stopListening?.();
  }

  async release(ended: Frame): Promise<void> {
    this.leave();
    this.send(ended);
    await this.#services.db
      .updateTable("displays")
      .set({ tripId: null, seq: ended.seq })
      .where("deviceId", "=", this.#deviceId)
      // A deleted account's trip is gone from the row already.
      .where((row) => row("tripId", "=", this.#tripId).or("tripId", "is", null))
      .where("seq", "<", ended.seq)
      .execute();
  }

  #hear(seq: number): void {
    if (!this.#sent || seq < this.#sent.first || seq > this.#sent.last) return;
    this.#hasAnswered = true;
    // `seq` follows the clock, so a delayed answer vouches only for the time of its frame.
    this.#heardAt = Math.max(this.#heardAt, Math.min(seq, this.#services.clock.now()));
  }
}
