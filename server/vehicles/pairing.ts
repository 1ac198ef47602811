import { handedOver } from "@svr/domain/telemetry/snapshot";
import { HOUR } from "@svr/domain/time";
import {
  DEFAULT_LOW_BATTERY_PCT,
  isOnline,
  type Pairing,
  type Vehicle,
} from "@svr/domain/vehicles";
import { countAttempt } from "../accounts/attempts";
import { recordAudit } from "../audit/record";
import type { Services } from "../feature";
import { ProblemError } from "../problem";
import { newId } from "../store/ids";
import type { VehicleRow } from "../store/tables";
import { announceAccess, standingFrom } from "./access";
import { lockDevice, saveDeviceStates } from "./device-state";
import { findDevice, pairingCodeDigest } from "./devices";
import { vehicleView } from "./views";

const WRONG_CODES = { most: 5, withinMs: HOUR };

export async function pair(services: Services, userId: string, pairing: Pairing): Promise<Vehicle> {
  const forgive = await countAttempt(services, "pairing_paused", [
    { subject: `pairing by ${userId}`, ...WRONG_CODES },
    { subject: `pairing of ${pairing.deviceId.toLowerCase()}`, ...WRONG_CODES },
  ]);
  // The code comes first, so that a wrong one learns nothing about the device, or if there is one.
  const device = await findDevice(services.db, pairing.deviceId);
  if (!device || device.pairingCodeDigest !== pairingCodeDigest(device.id, pairing.pairingCode)) {
    throw new ProblemError("code_wrong");
  }
  await forgive();

  return services.transact(async (tx) => {
    const state = await lockDevice(tx, device.id);
    const now = tx.now();
    const vehicle: VehicleRow = {
      id: newId(),
      deviceId: device.id,
      ownerId: userId,
      nickname: pairing.nickname,
      lowBatteryThreshold: DEFAULT_LOW_BATTERY_PCT,
      kmPerPct: null,
      pairedAt: now,
      unpairedAt: null,
    };
    const added = await tx.db
      .insertInto("vehicles")
      .values(vehicle)
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!added) throw new ProblemError("already_paired");
    if (!isOnline(state.snapshot.reportedAt, now)) throw new ProblemError("device_offline");

    const snapshot = handedOver(state.snapshot);
    await saveDeviceStates(tx, [{ ...state, snapshot }]);
    await recordAudit(tx, { vehicleId: vehicle.id, actorId: userId, action: "paired" });
    announceAccess(tx, userId, { vehicleId: vehicle.id, ended: null });
    return vehicleView(standingFrom(userId, { vehicle, passes: [] }, now), snapshot, now);
  });
}
