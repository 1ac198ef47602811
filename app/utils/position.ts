import type { Point } from "@svr/domain/geo";
import type { VehicleState } from "@svr/domain/vehicles";

/** Where a vehicle is. Null when it has had no fix, or the user may not know. */
export const positionOf = ({ lat, lng }: VehicleState): Point | null =>
  lat === null || lng === null ? null : { lat, lng };
