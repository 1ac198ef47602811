import type { Frame } from "@svr/domain/guidance/frame";
import { buildFrame, endedFrame, type FrameHeader } from "@svr/domain/guidance/frame-builder";
import type { Guidance } from "@svr/domain/guidance/guide";
import { nextInSequence } from "@svr/domain/protocol";
import type { MirrorReason, Trip } from "@svr/domain/trips";
import type { Services } from "../feature";
import type { StateNotice } from "../events/notices";
import { Mirror } from "./mirror";
import type { TripProgress } from "./records";
import { readSeat, rightsOf, type Seat, type SeatRights } from "./seat";
import type { TripRow } from "./tables";

type Terms = Pick<TripProgress, "seq" | "mirror" | "mirrorReason" | "lacksVehicle" | "isHidden">;

/** Who a trip speaks to, the user's phones and perhaps a display, and what each may be told. */
export class Audience {
  readonly terms: Terms;
  seat: Seat | null = null;
  /** The last frame for the phones. */
  frame: Frame | null = null;
  readonly #services: Services;
  readonly #trip: TripRow;
  readonly #onStatus: () => void;
  #reader: Pick<Frame, "unit" | "language"> = { unit: "km", language: "en" };
  #mirror: Mirror | null = null;

  constructor(services: Services, trip: TripRow, stored: Terms, onStatus: () => void) {
    const { seq, mirror, mirrorReason, lacksVehicle, isHidden } = stored;
    this.terms = { seq, mirror, mirrorReason, lacksVehicle, isHidden };
    this.#services = services;
    this.#trip = trip;
    this.#onStatus = onStatus;
  }

  get rights(): SeatRights {
    return rightsOf(this.seat, this.#services.clock.now());
  }

  get toggle(): Pick<Trip, "mirror" | "mirrorStatus" | "mirrorReason"> {
    const { mirror, mirrorReason } = this.terms;
    return { mirror, mirrorStatus: this.#mirror?.status ?? "off", mirrorReason };
  }

  /** Differs whenever the phones must be told something, though the rider has not moved. */
  get signature(): string {
    return JSON.stringify([this.toggle, this.#reader, this.terms.isHidden]);
  }

  /** The next time at which the clock alone changes the toggle. */
  get changesAt(): number {
    const mirror = this.#mirror;
    const silentAt = mirror && mirror.status !== "not_responding" ? mirror.deadline : Infinity;
    return Math.min(silentAt, this.rights.endsAt);
  }

  /** Reads the user and their access anew. False when the account is gone. */
  async reload(): Promise<boolean> {
    const { db } = this.#services;
    const { userId, vehicleId } = this.#trip;
    const query = db.selectFrom("users").select(["unit", "language"]).where("id", "=", userId);
    const reader = await query.executeTakeFirst();
    if (!reader) return false;
    this.#reader = reader;
    if (vehicleId && !this.terms.lacksVehicle) {
      const seat = await readSeat(db, userId, vehicleId);
      // Without its vehicle the seat gives no rights, but still knows how to clear the display.
      this.seat = seat ?? (this.seat && { ...this.seat, passes: [] });
    }
    return true;
  }

  takeState({ snapshot, link }: StateNotice): void {
    const { seat } = this;
    if (seat && snapshot.revision >= seat.snapshot.revision)
      Object.assign(seat, { snapshot, link });
  }

  /** Holds the toggle and the phones' view to the user's rights. True if the toggle went off. */
  async enforce(): Promise<boolean> {
    const { terms, seat } = this;
    const { refusal, seesLocation } = this.rights;
    if (seesLocation !== null) terms.isHidden = !seesLocation;
    if (!terms.mirror) return false;
    if (refusal || !seat) {
      await this.switchOff(terms.lacksVehicle ?? refusal);
      return true;
    }
    if (!this.#mirror) {
      const mirror = new Mirror(this.#services, this.#trip.id, seat.deviceId);
      terms.seq = Math.max(terms.seq, await mirror.claim(this.#onStatus));
      this.#mirror = mirror;
    }
    return false;
  }

  /** Takes effect with the next `enforce`. */
  switchOn(): void {
    Object.assign(this.terms, { mirror: true, mirrorReason: null });
  }

  async switchOff(mirrorReason: MirrorReason | null): Promise<void> {
    Object.assign(this.terms, { mirror: false, mirrorReason });
    const mirror = this.#mirror;
    this.#mirror = null;
    await mirror?.release(endedFrame({ ...this.#nextHeader(), ...this.seat?.link }));
  }

  /** Makes the next frame, or without guidance the last, and sends the display its copy. */
  show(guidance: Guidance | null): void {
    const header = this.#nextHeader();
    this.frame = guidance ? buildFrame(guidance, header) : endedFrame(header);
    if (guidance) this.#mirror?.send(buildFrame(guidance, { ...header, ...this.seat?.link }));
  }

  leave(): void {
    this.#mirror?.leave();
  }

  #nextHeader(): FrameHeader {
    const now = this.#services.clock.now();
    const seq = (this.terms.seq = nextInSequence(this.terms.seq, now));
    return { tripId: this.#trip.id, seq, now, ...this.#reader };
  }
}
