import { distanceM } from "@svr/domain/geo";
import { Guide, setOff } from "@svr/domain/guidance/guide";
import type { Route } from "@svr/domain/guidance/route";
import { HOUR } from "@svr/domain/time";
import type { Destination, phoneFixesSchema, TravelMode } from "@svr/domain/trips";
import type { z } from "zod";
import type { Movement } from "../events/notices";
import type { RouteFailure } from "../maps/route-request";
import type { Leg } from "./plan";
import type { TripProgress } from "./records";

export type PhoneFixes = z.output<typeof phoneFixesSchema>["fixes"];
type Way = Pick<TripProgress, "to" | "mode" | "guide" | "lastMove">;

/** Outlasts a lunch or a stop at a charger. */
export const ABANDONED_AFTER_MS = 3 * HOUR;
/** More than a parked vehicle's position drifts. */
const MOVE_M = 100;

/** A trip's way: its guide, fed with what vehicles and phones send. */
export class Journey {
  guide: Guide;
  to: Destination;
  readonly mode: TravelMode;
  /** Whether the vehicle has been seen to move. */
  hasRolled = false;
  #followsVehicle = false;
  #lastMove: Way["lastMove"];

  constructor({ to, mode, guide, lastMove }: Way, route: Route | null) {
    this.guide = new Guide({ route, to, mode }, guide);
    this.to = to;
    this.mode = mode;
    this.#lastMove = lastMove;
  }

  get way(): Way {
    return { to: this.to, mode: this.mode, guide: this.guide.progress, lastMove: this.#lastMove };
  }

  isAbandoned(now: number): boolean {
    return now - this.#lastMove.at >= ABANDONED_AFTER_MS;
  }

  takeMovements(movements: Movement[]): void {
    for (const { at, fix, speedKmh } of movements) {
      const accuracyM = fix?.accuracyM ?? null;
      this.guide.takeFix({ source: "vehicle", at, point: fix, accuracyM, speedKmh });
      this.#followsVehicle = true;
      if (speedKmh) this.hasRolled = true;
    }
    this.#noteMove();
  }

  /** A guide that knows a vehicle takes only a phone that is with it, so it starts afresh. */
  forgetVehicle(): void {
    if (!this.#followsVehicle) return;
    this.#followsVehicle = false;
    const { guide, to, mode } = this;
    this.guide = new Guide({ route: guide.route, to, mode }, guide.progress);
  }

  /** False when none of them told anything new. */
  takePhoneFixes(fixes: PhoneFixes, now: number): boolean {
    // Of fixes with one time, as those without any have, the last is the newest.
    const byTime = new Map(fixes.map((fix) => [Math.min(fix.ts ?? now, now), fix]));
    let isTaken = false;
    for (const [at, { lat, lng, accuracyM, speedKmh }] of [...byTime].sort(([a], [b]) => a - b)) {
      const point = lat === 0 && lng === 0 ? null : { lat, lng };
      if (this.guide.takeFix({ source: "phone", at, point, accuracyM, speedKmh })) isTaken = true;
    }
    this.#noteMove();
    return isTaken;
  }

  /** From here, the way the rider is going. */
  legTo(to: Destination): Leg {
    const { headingDeg, ...from } = this.guide.position;
    const isMoving = (this.guide.progress.speedKmh ?? 0) >= 1;
    return { from, to, mode: this.mode, headingDeg: isMoving ? headingDeg : null, urgent: true };
  }

  redirect({ from }: Leg, to: Destination, route: Route | null): void {
    const { at, speedKmh, routeRevision } = this.guide.progress;
    const start = { ...setOff(route, from, at), speedKmh, routeRevision: routeRevision + 1 };
    this.guide = new Guide({ route, to, mode: this.mode }, start);
    this.to = to;
  }

  /** Null unless the guide wants a new route now. Its `answer` tells whether the route changed. */
  askForRoute(now: number): { leg: Leg; answer(found: Route | RouteFailure): boolean } | null {
    const { guide } = this;
    const request = guide.askForRoute(now);
    if (!request) return null;
    return {
      leg: { ...request, to: this.to, mode: this.mode, urgent: true },
      answer(found) {
        if (!("code" in found)) return guide.takeRoute(found);
        const isRefusal = found.code === "no_route" || found.code === "outside_map";
        guide.routingFailed(isRefusal ? "no_route" : "unavailable");
        return false;
      },
    };
  }

  #noteMove(): void {
    const { at, point } = this.guide.progress;
    if (distanceM(point, this.#lastMove.point) > MOVE_M) this.#lastMove = { at, point };
  }
}
