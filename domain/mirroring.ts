import type { MirrorReason } from "./trips";
import type { VehicleState } from "./vehicles";

type Conditions = Pick<VehicleState, "online" | "powerState"> & { isRider: boolean };

/** Why a vehicle's display may not be mirrored to, or null when it may. */
export function mirrorRefusal({ online, powerState, isRider }: Conditions): MirrorReason | null {
  if (!online) return "offline";
  if (powerState !== "on") return "powered_off";
  return isRider ? null : "not_rider";
}
