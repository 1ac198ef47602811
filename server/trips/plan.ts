import { distanceM, type Point } from "@svr/domain/geo";
import { setOff } from "@svr/domain/guidance/guide";
import { readRoute, type Route } from "@svr/domain/guidance/route";
import { livePin } from "@svr/domain/telemetry/snapshot";
import { WALK_WITHIN_M } from "@svr/domain/trips";
import type { RoutePreview, TravelMode, TripRequest, TripRoute } from "@svr/domain/trips";
import type { Services } from "../feature";
import type { Maps } from "../maps/maps";
import type { RouteFailure } from "../maps/route-request";
import { ProblemError } from "../problem";
import { requiring, standingOf } from "../vehicles/access";
import type { TripProgress } from "./records";
import { readSeat, rightsOf } from "./seat";

export interface Leg {
  from: Point;
  to: Point;
  mode: TravelMode;
  headingDeg?: number | null;
  /** For a trip under way. */
  urgent?: boolean;
}

export interface PlannedTrip {
  vehicleId: string | null;
  route: Route | null;
  progress: TripProgress;
}

export const routeView = (route: Route | null): TripRoute | null =>
  route && { distanceM: route.distanceM, durationS: route.durationS, line: route.line };

export async function findRoute(maps: Maps, leg: Leg): Promise<Route | RouteFailure> {
  const mode = leg.mode === "walk" ? "foot" : "scooter";
  const result = await maps.route({ ...leg, mode, headingDeg: leg.headingDeg ?? undefined });
  return result.ok ? readRoute(result.reply) : result;
}

/**
 * The route, or the caller's error. An error would tell something about a hidden start, so then
 * only the destination can cause one, and the display alone says that there is no route.
 */
export async function requireRoute(maps: Maps, leg: Leg, isHidden: boolean): Promise<Route | null> {
  const found = await findRoute(maps, isHidden ? { ...leg, from: leg.to, headingDeg: null } : leg);
  if ("code" in found) throw new ProblemError(found.code, { detail: found.detail });
  if (!isHidden) return found;
  const hidden = await findRoute(maps, leg);
  return "code" in hidden ? null : hidden;
}

export async function planTrip(
  { db, clock, maps }: Services,
  userId: string,
  request: TripRequest,
): Promise<PlannedTrip> {
  const [vehicleId = null, targetId] = [request.vehicleId, request.targetVehicleId].map((id) =>
    id?.trim().toLowerCase(),
  );
  for (const id of new Set([vehicleId, targetId])) {
    if (id) requiring("status", await standingOf(db, userId, id, clock.now()));
  }
  const isRidden = vehicleId && vehicleId !== targetId;
  const seat = isRidden ? await readSeat(db, userId, vehicleId) : null;
  const isHidden = !!isRidden && !rightsOf(seat, clock.now()).seesLocation;
  const pin = seat && livePin(seat.snapshot);
  const from = isHidden ? (pin ?? request.from) : (request.from ?? pin);
  if (!from) throw new ProblemError("no_position");

  const { to, mirror = false } = request;
  const mode = targetId && !isRidden && distanceM(from, to) <= WALK_WITHIN_M ? "walk" : "ride";
  const route = await requireRoute(maps, { from, to, mode }, isHidden);
  const guide = setOff(route, from, clock.now());
  return {
    vehicleId: vehicleId || null,
    route,
    progress: {
      status: "running",
      to,
      mode,
      seq: 0,
      guide,
      mirror,
      mirrorReason: null,
      lacksVehicle: isRidden ? null : targetId ? "target_vehicle" : "no_vehicle",
      isHidden,
      lastMove: { at: guide.at, point: guide.point },
    },
  };
}

export const previewOf = ({ route, progress }: PlannedTrip): RoutePreview => ({
  route: progress.isHidden ? null : routeView(route),
  mode: progress.mode,
});
