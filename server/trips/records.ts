import type { Point } from "@svr/domain/geo";
import type { Progress } from "@svr/domain/guidance/guide";
import type { Route } from "@svr/domain/guidance/route";
import { HOUR } from "@svr/domain/time";
import type { Destination, MirrorReason, TravelMode, Trip } from "@svr/domain/trips";
import type { Db } from "../store/store";
import type { TripRow } from "./tables";

/** Long enough for a phone that comes out of a pocket to learn how its trip ended. */
const KEEP_FINISHED_MS = HOUR;

/** All that is stored of a finished trip: nothing of where the rider or the vehicle was. */
export interface TripSummary {
  status: Trip["status"];
  to: Destination;
  mode: TravelMode;
  seq: number;
}

/** With its route, all that another instance needs to go on with a trip. */
export interface TripProgress extends TripSummary {
  guide: Progress;
  mirror: boolean;
  mirrorReason: MirrorReason | null;
  /** Why the trip has no vehicle to follow or mirror to, if it never had one. */
  lacksVehicle: "no_vehicle" | "target_vehicle" | null;
  /** The user may not see where the vehicle is, and so gets no route, frame or position. */
  isHidden: boolean;
  lastMove: { at: number; point: Point };
}

export function finishedView({ id, vehicleId, progress }: TripRow): Trip {
  const { status, to, mode } = JSON.parse(progress) as TripSummary;
  const mirroring = { mirror: false, mirrorStatus: "off", mirrorReason: null } as const;
  const way = { routeRevision: 0, route: null, frame: null, position: null };
  return { id, status, vehicleId, to, mode, ...mirroring, ...way };
}

export const findRunningTrip = (db: Db, userId: string): Promise<TripRow | undefined> =>
  db
    .selectFrom("trips")
    .selectAll()
    .where("userId", "=", userId)
    .where("endedAt", "is", null)
    .executeTakeFirst();

export async function readStoredRoute(db: Db, tripId: string): Promise<Route | null> {
  const query = db.selectFrom("tripRoutes").select("route").where("tripId", "=", tripId);
  const row = await query.executeTakeFirst();
  return row ? (JSON.parse(row.route) as Route) : null;
}

export async function storeRoute(db: Db, tripId: string, route: Route | null): Promise<void> {
  await db.deleteFrom("tripRoutes").where("tripId", "=", tripId).execute();
  if (!route) return;
  const row = { tripId, route: JSON.stringify(route) };
  await db.insertInto("tripRoutes").values(row).execute();
}

export const forgetFinishedTrips = (db: Db, now: number): Promise<unknown> =>
  db
    .deleteFrom("trips")
    .where("holderId", "is", null)
    .where("endedAt", "<=", now - KEEP_FINISHED_MS)
    .execute();
