import { allows } from "@svr/domain/access";
import { mirrorRefusal } from "@svr/domain/mirroring";
import { currentRider } from "@svr/domain/telemetry/snapshot";
import type { MirrorReason } from "@svr/domain/trips";
import { isOnline } from "@svr/domain/vehicles";
import type { Db } from "../store/store";
import { stakesIn, standingFrom, type Stake } from "../vehicles/access";
import { readDeviceState, type DeviceState } from "../vehicles/device-state";

/** A user on a vehicle: all that decides, with the time, what their trip may use of it. */
export interface Seat extends Stake, DeviceState {
  userId: string;
}

export interface SeatRights {
  /** Why the trip may not be mirrored, if it may not. */
  refusal: MirrorReason | null;
  /** Whether the vehicle's reports move the trip. */
  isFollowed: boolean;
  /** Null once access has ended: what was hidden then stays hidden. */
  seesLocation: boolean | null;
  endsAt: number;
}

const NO_ACCESS: SeatRights = {
  refusal: "access_ended",
  isFollowed: false,
  seesLocation: null,
  endsAt: Infinity,
};

export async function readSeat(db: Db, userId: string, vehicleId: string): Promise<Seat | null> {
  const vehicles = await db
    .selectFrom("vehicles")
    .selectAll()
    .where("id", "=", vehicleId)
    .execute();
  const [stake] = await stakesIn(db, userId, vehicles);
  return stake
    ? { userId, ...stake, ...(await readDeviceState(db, stake.vehicle.deviceId)) }
    : null;
}

export function rightsOf(seat: Seat | null, now: number): SeatRights {
  if (!seat) return NO_ACCESS;
  const { userId, vehicle, snapshot } = seat;
  const { access } = standingFrom(userId, seat, now);
  if (!allows(access, "status")) return NO_ACCESS;

  const isRider = currentRider(snapshot, vehicle.ownerId) === userId;
  const seesLocation = allows(access, "viewLocation");
  // Even an arrival tells where the vehicle is, so it takes the rider or the right to know.
  const mayFollow = isRider || (seesLocation && snapshot.engineState !== "running");
  const online = isOnline(snapshot.reportedAt, now);
  const refusal = mirrorRefusal({ online, powerState: snapshot.powerState, isRider });
  return {
    refusal,
    isFollowed: mayFollow && refusal !== "offline",
    seesLocation,
    endsAt: access.role === "guest" ? access.endsAt : Infinity,
  };
}
