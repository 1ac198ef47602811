import { OPERATOR_ID } from "@svr/domain/audit";
import { handedOver } from "@svr/domain/telemetry/snapshot";
import { recordAudit } from "../audit/record";
import { closePass } from "../passes/changes";
import { openPasses } from "../passes/queries";
import type { VehicleRow } from "../store/tables";
import type { Tx } from "../store/transaction";
import { announceAccess } from "../vehicles/access";
import { lockDevice, saveDeviceStates } from "../vehicles/device-state";
import { findDevice, issueCredentials, type DeviceCredentials } from "../vehicles/devices";

/** Ends the pairing and its passes. The history stays with the owner, and the unit keeps its code. */
export async function unpair(tx: Tx, vehicle: VehicleRow, actorId: string): Promise<void> {
  const { id: vehicleId, deviceId, ownerId } = vehicle;
  const device = await lockDevice(tx, deviceId);
  const now = tx.now();
  await tx.db
    .updateTable("vehicles")
    .set({ unpairedAt: now })
    .where("id", "=", vehicleId)
    .execute();
  for (const pass of await openPasses(tx.db, now).where("vehicleId", "=", vehicleId).execute()) {
    await closePass(tx, pass, "revoked", actorId);
  }
  await saveDeviceStates(tx, [{ ...device, snapshot: handedOver(device.snapshot) }]);
  await recordAudit(tx, { vehicleId, actorId, action: "unpaired" });
  announceAccess(tx, ownerId, { vehicleId, ended: "unpaired" });
}

/** Unpairs a unit, cuts its connection, and replaces its secret and pairing code. */
export async function resetDevice(tx: Tx, typedId: string): Promise<DeviceCredentials> {
  const device = await findDevice(tx.db, typedId);
  if (!device) throw new Error(`${typedId} is not registered. "device add" registers a unit.`);
  await lockDevice(tx, device.id);
  const vehicle = await tx.db
    .selectFrom("vehicles")
    .selectAll()
    .where("deviceId", "=", device.id)
    .where("unpairedAt", "is", null)
    .executeTakeFirst();
  if (vehicle) await unpair(tx, vehicle, OPERATOR_ID);

  const { credentials, digests } = issueCredentials(device.id);
  await tx.db.updateTable("devices").set(digests).where("id", "=", device.id).execute();
  tx.publish("unit", device.id, { kind: "disconnect", exceptConnection: null });
  return credentials;
}
