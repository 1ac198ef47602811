import { bearingDeg, distanceM, type Point } from "../geo";
import type { Frame, FrameState, Manoeuvre } from "./frame";
import { secondsLeft, speedLimitAt, type Route, type Step } from "./route";
import type { Tracker } from "./tracker/tracker";

/** What a frame says about the way, with `fixAt` on the server's clock. */
export interface Guidance extends Omit<
  Frame,
  "tripId" | "seq" | "unit" | "language" | "fixAt" | "validUntil"
> {
  fixAt: number;
}

interface Situation {
  route: Route | null;
  routeRevision: number;
  to: Point;
  tracker: Tracker;
  /** The index of the step to show first. */
  next: number;
}

/** Enough for a frame's whole life, even through close turns. */
const MANOEUVRES_AHEAD = 5;

const beeline = (from: Point, to: Point): Frame["beeline"] => ({
  bearingDeg: Math.round(bearingDeg(from, to)) % 360,
  metres: Math.round(distanceM(from, to)),
});

// eslint-disable-next-line @typescript-eslint/no-unused-vars -- a frame has no use for `atS`
const seenFrom = (alongM: number, { atM, atS, ...manoeuvre }: Step): Manoeuvre => ({
  ...manoeuvre,
  metres: Math.round(atM - alongM),
});

export function guidanceOf(state: FrameState, situation: Situation): Guidance {
  const { route, routeRevision, to, tracker, next } = situation;
  const guidance: Guidance = {
    state,
    fixAt: tracker.at,
    routeRevision,
    speedKmh: Math.round(tracker.speedKmh),
    remainingM: state === "arrived" ? 0 : null,
    remainingS: state === "arrived" ? 0 : null,
    speedLimitKmh: null,
    manoeuvres: [],
  };
  if (state === "no_route") guidance.beeline = beeline(tracker.position, to);
  if (!route || (state !== "guiding" && state !== "proceed_to_route")) return guidance;

  const alongM = Math.max(0, tracker.alongM);
  guidance.remainingM = Math.max(0, Math.round(route.distanceM - alongM));
  guidance.remainingS = Math.round(secondsLeft(route, alongM));
  if (state === "proceed_to_route") guidance.beeline = beeline(tracker.position, route.line[0]!);
  else {
    const ahead = route.steps.slice(next, next + MANOEUVRES_AHEAD);
    guidance.manoeuvres = ahead.map((step) => seenFrom(alongM, step));
    guidance.speedLimitKmh = speedLimitAt(route, alongM);
  }
  return guidance;
}
