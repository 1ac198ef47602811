import { ARRIVAL_SHOWN_MS } from "@svr/domain/guidance/countdown";
import { FRAME_EVERY_MS, FRAME_LIFE_MS } from "@svr/domain/guidance/frame";
import type { Route } from "@svr/domain/guidance/route";
import { MINUTE, type Cancel } from "@svr/domain/time";
import { updateOf, type Trip, type TripChanges } from "@svr/domain/trips";
import type { Notices } from "../events/notices";
import type { Services } from "../feature";
import { ProblemError } from "../problem";
import { Audience } from "./audience";
import { serveCalls, type Answer, type TripCall } from "./calls";
import { Journey, type PhoneFixes } from "./journey";
import type { Lease } from "./lease";
import { findRoute, requireRoute, routeView } from "./plan";
import type { TripProgress } from "./records";
import type { Saveable, Saver } from "./saver";
import type { TripRow } from "./tables";

/** The bus may lose a notice, and that must not leave a revoked guest with the vehicle for long. */
const RELOAD_EVERY_MS = MINUTE;

export interface Host {
  services: Services;
  lease: Lease;
  saver: Saver;
  forget(trip: LiveTrip): void;
}

/** A trip on the instance that holds it. Whatever happens to it takes its turn, in order. */
export class LiveTrip implements Saveable {
  readonly id: string;
  readonly #host: Host;
  readonly #row: TripRow;
  readonly #journey: Journey;
  readonly #audience: Audience;
  readonly #subscriptions: Cancel[] = [];
  #status: Trip["status"];
  #queue: Promise<unknown> = Promise.resolve();
  #isClosed = false;
  #cancelWake: Cancel | undefined;
  #told = { at: 0, signature: "" };
  #reloadAt = 0;
  #clearsAt = Infinity;

  constructor(host: Host, row: TripRow, route: Route | null) {
    const progress = JSON.parse(row.progress) as TripProgress;
    this.id = row.id;
    this.#host = host;
    this.#row = row;
    this.#status = progress.status;
    this.#journey = new Journey(progress, route);
    this.#audience = new Audience(host.services, row, progress, () =>
      this.#soon(() => this.#tell()),
    );
  }

  get route(): Route | null {
    return this.#journey.guide.route;
  }

  get progress(): TripProgress {
    return { status: this.#status, ...this.#journey.way, ...this.#audience.terms };
  }

  get view(): Trip {
    const { guide, to, mode } = this.#journey;
    const { terms, toggle, frame } = this.#audience;
    const { routeRevision, position } = guide;
    const way = terms.isHidden
      ? { routeRevision: 0, route: null, frame: null, position: null }
      : { routeRevision, route: routeView(guide.route), frame, position };
    const { id, vehicleId } = this.#row;
    return { id, status: this.#status, vehicleId, to, mode, ...toggle, ...way };
  }

  /** Starts or resumes guiding. It listens before it reads, so that it misses nothing between. */
  open(): Promise<unknown> {
    const { services } = this.#host;
    const { userId, vehicleId } = this.#row;
    return this.#inTurn(async () => {
      const listening = await Promise.all([
        serveCalls(services, this.id, (call) => this.answer(call)),
        services.bus.subscribe("user", userId, (notice) => this.#onUser(notice)),
        vehicleId && services.bus.subscribe("vehicle", vehicleId, (each) => this.#onVehicle(each)),
      ]);
      this.#subscriptions.push(...listening.flatMap((cancel) => cancel || []));
      await this.#reload();
      const { seat, rights } = this.#audience;
      const fix = seat?.snapshot.whereabouts.recent.at(-1);
      if (seat && fix && rights.isFollowed && this.#now - fix.at < FRAME_LIFE_MS) {
        this.#journey.takeMovements([{ at: fix.at, fix, speedKmh: seat.snapshot.speedKmh }]);
      }
      await this.#tell({ always: true });
    });
  }

  /** Null once the trip has ended, or is no longer this instance's. */
  answer(call: TripCall): Promise<Answer | null> {
    if (call.kind === "change") return this.#change(call.changes);
    return this.#inTurn(async () => {
      if (call.kind === "fixes") await this.#takePhoneFixes(call.fixes);
      else if (call.kind === "end") await this.#finish();
      else {
        await this.#reload();
        await this.#tell({ always: call.kind === "repeat" });
      }
      return { trip: call.kind === "read" ? this.view : null };
    });
  }

  /** Stops tracking, after what is already under way, and leaves the trip to another instance. */
  async drop(): Promise<void> {
    await (this.#queue = this.#queue.then(() => this.close()));
  }

  close(): void {
    this.#isClosed = true;
    this.#cancelWake?.();
    for (const cancel of this.#subscriptions.splice(0)) cancel();
    this.#audience.leave();
    this.#host.forget(this);
  }

  get #now(): number {
    return this.#host.services.clock.now();
  }

  #inTurn<Result>(task: () => Promise<Result>): Promise<Result | null> {
    const turn = this.#queue.then(async () => {
      if (!this.#isClosed) await this.#host.lease.ensure();
      return this.#isClosed ? null : task();
    });
    this.#queue = turn.catch(() => {});
    return turn;
  }

  #soon(task: () => Promise<unknown>): Promise<unknown> {
    return this.#inTurn(task).catch((error: unknown) => {
      this.#host.services.log.error({ err: error, tripId: this.id }, "a trip failed to go on");
      this.#wakeAt(this.#now + FRAME_EVERY_MS);
    });
  }

  #wakeAt(time: number): void {
    this.#cancelWake?.();
    if (this.#isClosed) return;
    const wake = (): Promise<unknown> => this.#soon(() => this.#tell());
    this.#cancelWake = this.#host.services.clock.after(time - this.#now, wake);
  }

  #onUser({ kind }: Notices["user"]): void {
    if (kind === "event") return;
    void this.#soon(async () => {
      await this.#reload();
      await this.#tell();
    });
  }

  #onVehicle(notice: Notices["vehicle"]): void {
    if (notice.kind !== "state") return;
    void this.#soon(async () => {
      if (this.#now >= this.#reloadAt) await this.#reload();
      this.#audience.takeState(notice);
      const { isFollowed } = this.#audience.rights;
      if (isFollowed) this.#journey.takeMovements(notice.movements);
      await this.#tell({ always: isFollowed });
    });
  }

  async #takePhoneFixes(fixes: PhoneFixes): Promise<void> {
    // Whether a phone counts as aboard would tell a guest where the vehicle is.
    if (this.#audience.terms.isHidden) return;
    if (!this.#audience.rights.isFollowed) this.#journey.forgetVehicle();
    if (this.#journey.takePhoneFixes(fixes, this.#now)) await this.#tell({ always: true });
  }

  async #change({ mirror, to }: TripChanges): Promise<Answer | null> {
    const { services, saver } = this.#host;
    const leg = to && this.#journey.legTo(to);
    // Out of turn, so that a slow router holds up no frame.
    const route = leg && (await requireRoute(services.maps, leg, this.#audience.terms.isHidden));
    return this.#inTurn(async () => {
      await this.#reload();
      if (this.#status !== "running") throw new ProblemError("trip_ended");
      if (leg) this.#journey.redirect(leg, to, route ?? null);
      if (mirror) this.#audience.switchOn();
      if (mirror === false) await this.#audience.switchOff(null);
      await saver.saveNow(this);
      await this.#tell({ always: true });
      return { trip: this.view };
    });
  }

  async #reload(): Promise<void> {
    // Should the read fail, nothing more is sent until one succeeds.
    this.#reloadAt = 0;
    if (await this.#audience.reload()) this.#reloadAt = this.#now + RELOAD_EVERY_MS;
    else await this.#finish();
  }

  /** Sends a frame, if one is due or anything has changed. */
  async #tell({ always = false } = {}): Promise<void> {
    if (!this.#isClosed && this.#now >= this.#reloadAt) await this.#reload();
    if (this.#isClosed) return;
    const [journey, audience] = [this.#journey, this.#audience];
    if (this.#now >= this.#clearsAt || journey.isAbandoned(this.#now)) return this.#finish();
    if (await audience.enforce()) await this.#host.saver.saveNow(this);

    const now = this.#now;
    const { signature } = audience;
    if (always || signature !== this.#told.signature || now >= this.#told.at + FRAME_EVERY_MS) {
      const guidance = journey.guide.guidanceAt(now);
      // Else a guest could find a standing vehicle by trying destinations until one is reached.
      const mayArrive = journey.hasRolled || !audience.terms.isHidden;
      if (guidance.state === "arrived" && mayArrive) this.#status = "arrived";
      if (this.#status === "arrived") {
        this.#clearsAt = Math.min(this.#clearsAt, now + ARRIVAL_SHOWN_MS);
      }
      audience.show(guidance);
      this.#publish();
      this.#told = { at: now, signature };
      this.#host.saver.saveLater(this);
      void this.#reroute();
    }
    this.#wakeAt(Math.min(this.#told.at + FRAME_EVERY_MS, this.#clearsAt, audience.changesAt));
  }

  #publish(): void {
    const event = { name: "frame", data: updateOf(this.view) } as const;
    this.#host.services.bus.publish("user", this.#row.userId, { kind: "event", event });
  }

  async #reroute(): Promise<void> {
    const { services, saver } = this.#host;
    const request = this.#journey.askForRoute(this.#now);
    if (!request) return;
    const found = await findRoute(services.maps, request.leg).catch((error: unknown) => {
      services.log.error({ err: error, tripId: this.id }, "a route could not be read");
      return { ok: false, code: "routing_unavailable" } as const;
    });
    await this.#soon(async () => {
      if (request.answer(found)) await saver.saveNow(this);
      await this.#tell({ always: true });
    });
  }

  async #finish(): Promise<void> {
    await this.#audience.switchOff(null);
    const status = this.#status === "running" ? "ended" : this.#status;
    this.#audience.show(null);
    const { to, mode, seq } = this.progress;
    await this.#host.saver.finish(this, { status, to, mode, seq });
    this.#status = status;
    this.#publish();
    this.close();
  }
}
