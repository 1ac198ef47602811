import type { AccessEnd } from "./access";
import { SECOND } from "./time";

/**
 * The names in `GET /events`. `state` carries a VehicleState, `command` a Command, `alert` an
 * Alert, `frame` a trip's update, and `access` an AccessEvent.
 */
export type EventName = "state" | "command" | "alert" | "frame" | "access";

/** The stream sends a comment this often, so a client can tell a quiet link from a dead one. */
export const STREAM_HEARTBEAT_MS = 15 * SECOND;

/** Something about a vehicle other than its state has changed: read it again. */
export interface AccessEvent {
  vehicleId: string;
  /** Set when the user's own access is gone. */
  ended: AccessEnd | null;
  /** For the owner: a guest's pass has ended while the vehicle is unlocked. */
  leftUnlocked?: boolean;
}
