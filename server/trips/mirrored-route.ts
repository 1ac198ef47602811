import type { Point } from "@svr/domain/geo";
import type { Db } from "../store/store";
import { readStoredRoute } from "./records";

/** The line of the route that a unit's display is guiding along, for a simulated rider to follow. */
export async function mirroredRouteLine(db: Db, deviceId: string): Promise<Point[] | null> {
  const query = db.selectFrom("displays").select("tripId").where("deviceId", "=", deviceId);
  const display = await query.executeTakeFirst();
  return display?.tripId ? ((await readStoredRoute(db, display.tripId))?.line ?? null) : null;
}
