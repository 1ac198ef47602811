import { pointSchema, type Point } from "@svr/domain/geo";
import type { Destination } from "@svr/domain/trips";
import type { Routes } from "types";

const MAX_NAME_LENGTH = 100;

export type NavigationParams = NonNullable<Routes["Navigation"]>;

/** Where the user wants to go, and on what. */
export interface Goal {
  to: Destination;
  /** The vehicle being ridden. Without one, the trip follows the phone. */
  vehicleId?: string;
  targetVehicleId?: string;
}

/** Null for a position that is unknown or withheld, or that a link has got wrong. */
export const pointOf = (
  place: { lat?: number | null; lng?: number | null } | null | undefined,
): Point | null => pointSchema.safeParse(place).data ?? null;

export function goalOf(params: NavigationParams): Goal | null {
  const { vehicleId, targetVehicleId } = params;
  const point = pointOf(params);
  const name = [...(params.name?.trim() ?? "")].slice(0, MAX_NAME_LENGTH).join("") || undefined;
  return (
    point && {
      to: { ...point, name },
      vehicleId: vehicleId === targetVehicleId ? undefined : vehicleId,
      targetVehicleId,
    }
  );
}
