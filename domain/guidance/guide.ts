import { distanceM, type Point } from "../geo";
import { SECOND } from "../time";
import type { TravelMode, TripPosition } from "../trips";
import { Escort } from "./escort";
import type { FrameState } from "./frame";
import { guidanceOf, type Guidance } from "./guidance";
import { nextStep } from "./passing";
import type { Route } from "./route";
import { Tracker, type GuideFix, type Start } from "./tracker/tracker";

export type { Guidance };

export interface Plan {
  /** Without one, the guide points at the destination and asks for a route as the rider moves. */
  route: Route | null;
  to: Point;
  mode: TravelMode;
}

/** Small plain data. Stored with the route, it lets another guide go on at the same step. */
export interface Progress extends Start {
  /** Manoeuvres before this step are done with. */
  step: number;
  routeRevision: number;
  /** Whether the rider has been on this route at all. */
  hasJoined: boolean;
  hasArrived: boolean;
}

export interface RerouteRequest {
  from: Point;
  headingDeg: number | null;
}

/** A fix that is less accurate than a city block cannot tell one street from the next. */
const USABLE_ACCURACY_M = 60;
/** Outlasts one lost report. */
const WEAK_AFTER_MS = 12 * SECOND;
/** A route that starts further away than this has to be reached first. */
const JOINED_WITHIN_M = 40;
const ARRIVED_WITHIN_M = { moving: 15, standing: 30 };
/** This near the end, coming close to it counts as arriving even from off the route. */
const LAST_STRETCH_M = 150;
/** Asking again from the same place would only give the same route. */
const ASK_AGAIN_AFTER_M = 50;
/** The wait doubles with each request, until a route has been followed for a while. */
const BACK_OFF_MS = { first: 10 * SECOND, longest: 30 * SECOND };
const SETTLED_AFTER_M = 150;

/** The progress of a trip that begins at `from`. */
export function setOff(route: Route | null, from: Point, at: number): Progress {
  const hasJoined = route !== null && distanceM(from, route.line[0]!) <= JOINED_WITHIN_M;
  const start = { at, point: { lat: from.lat, lng: from.lng }, speedKmh: null };
  const alongM = hasJoined ? 0 : null;
  return { ...start, alongM, step: 0, routeRevision: 1, hasJoined, hasArrived: false };
}

/** One trip's state machine. It does no I/O and has no clock: times are the server's, passed in. */
export class Guide {
  route: Route | null;
  routeRevision: number;
  private tracker: Tracker;
  /** An index into the route's steps. */
  private next: number;
  private hasJoined: boolean;
  private hasArrived: boolean;
  private hasNoRoute: boolean;
  private readonly escort: Escort;
  /** Where the vehicle last reported from, to go back to if the phone has misled since. */
  private vouched: Start;
  private readonly lastAt = { vehicle: -Infinity, phone: -Infinity };
  private asked: Start;
  private isAsking = false;
  private requests = 0;
  private mayAskAt = -Infinity;

  constructor(
    private readonly plan: Plan,
    progress: Progress,
  ) {
    this.route = plan.route;
    this.routeRevision = progress.routeRevision;
    this.tracker = new Tracker(plan.route, plan.mode, progress);
    this.next = Math.max(0, plan.route?.steps.findIndex(({ step }) => step >= progress.step) ?? 0);
    this.hasJoined = progress.hasJoined;
    this.hasArrived = progress.hasArrived;
    this.hasNoRoute = plan.route === null;
    this.asked = this.vouched = progress;
    this.escort = new Escort(progress);
  }

  get position(): TripPosition {
    return this.tracker.position;
  }

  get progress(): Progress {
    return {
      ...this.tracker.asStart,
      step: this.route?.steps[this.next]?.step ?? 0,
      routeRevision: this.routeRevision,
      hasJoined: this.hasJoined,
      hasArrived: this.hasArrived,
    };
  }

  /** False for a fix that is old, repeated, or from a phone that is not with the vehicle. */
  takeFix(given: GuideFix): boolean {
    if (this.hasArrived || given.at <= this.lastAt[given.source]) return false;
    this.lastAt[given.source] = given.at;
    const fix = (given.accuracyM ?? 0) > USABLE_ACCURACY_M ? { ...given, point: null } : given;
    if (this.escort.take(fix)) this.trackFrom(this.vouched);
    if (fix.source === "phone" && !this.escort.isPhoneAboard) return false;

    const { tracker } = this;
    tracker.take(fix);
    if (fix.source === "vehicle") this.vouched = tracker.asStart;
    if (!tracker.isOffRoute) this.followRoute();
    this.hasArrived = tracker.seenAt === fix.at && this.isAtEnd();
    return true;
  }

  /** Call it after each fix. Answer a request with `takeRoute` or `routingFailed`. */
  askForRoute(now: number): RerouteRequest | null {
    const { tracker } = this;
    const isNeeded = tracker.isOffRoute && tracker.isMoving && !this.hasArrived;
    if (!isNeeded || this.isAsking || now < this.mayAskAt || this.isWeak(now)) return null;
    const { headingDeg, ...from } = tracker.position;
    const mustMoveOn = this.requests > 0 || !this.hasJoined;
    if (mustMoveOn && distanceM(from, this.asked.point) < ASK_AGAIN_AFTER_M) return null;
    this.isAsking = true;
    this.asked = tracker.asStart;
    this.mayAskAt = now + Math.min(BACK_OFF_MS.longest, BACK_OFF_MS.first * 2 ** this.requests++);
    return { from, headingDeg };
  }

  /** False when the route is no longer wanted: the rider has arrived, or is back on the old one. */
  takeRoute(route: Route): boolean {
    this.isAsking = false;
    if (this.hasArrived || !this.tracker.isOffRoute) return false;
    const { alongM, hasJoined } = setOff(route, this.asked.point, this.asked.at);
    this.route = route;
    this.trackFrom({ ...this.asked, alongM });
    this.routeRevision++;
    this.next = 0;
    this.hasJoined = hasJoined;
    this.hasNoRoute = false;
    return true;
  }

  /** The old route stays. `no_route` is the router's own answer; `unavailable` is no answer. */
  routingFailed(cause: "no_route" | "unavailable"): void {
    this.isAsking = false;
    if (cause === "no_route" && this.tracker.isOffRoute) this.hasNoRoute = true;
  }

  stateAt(now: number): FrameState {
    if (this.hasArrived) return "arrived";
    if (this.isWeak(now)) return "weak_gps";
    if (!this.tracker.isOffRoute) return "guiding";
    if (this.hasNoRoute) return "no_route";
    return this.hasJoined ? "rerouting" : "proceed_to_route";
  }

  guidanceAt(now: number): Guidance {
    const { route, routeRevision, tracker, next, plan } = this;
    return guidanceOf(this.stateAt(now), { route, routeRevision, tracker, next, to: plan.to });
  }

  private trackFrom(start: Start): void {
    this.tracker = new Tracker(this.route, this.plan.mode, start, this.tracker);
    this.vouched = start;
  }

  private isWeak(now: number): boolean {
    return now - this.tracker.seenAt > WEAK_AFTER_MS;
  }

  private followRoute(): void {
    const { alongM, speedKmh } = this.tracker;
    this.next = nextStep(this.route?.steps ?? [], this.next, alongM, speedKmh);
    this.hasJoined = true;
    this.hasNoRoute = false;
    if (alongM > SETTLED_AFTER_M) this.requests = 0;
  }

  private isAtEnd(): boolean {
    const { route, tracker } = this;
    const withinM = ARRIVED_WITHIN_M[tracker.isMoving ? "moving" : "standing"];
    const leftM = route ? route.distanceM - tracker.alongM : 0;
    if (!tracker.isOffRoute) return leftM <= withinM;
    const end = route?.line.at(-1) ?? this.plan.to;
    return leftM <= LAST_STRETCH_M && distanceM(tracker.position, end) <= ARRIVED_WITHIN_M.standing;
  }
}
