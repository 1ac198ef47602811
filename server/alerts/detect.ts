import { eventIncident, REPEAT_WITHIN_MS, watchBattery } from "@svr/domain/alerts/rules";
import { withoutRepeats, type Incident } from "@svr/domain/alerts/rules";
import type { Reading } from "@svr/domain/telemetry/snapshot";
import type { VehicleReadings } from "../feature";
import type { VehicleRow } from "../store/tables";
import type { Tx } from "../store/transaction";

export interface News {
  vehicle: VehicleRow;
  incidents: Incident[];
}

/** The snapshot tells how things are now. For a late report, the commands tell how they were. */
async function wasArmed(tx: Tx, vehicleId: string, reading: Reading): Promise<boolean> {
  if (!reading.late || reading.event !== "motion") return reading.after.antiTheft;
  const lastSwitch = await tx.db
    .selectFrom("commands")
    .select("type")
    .where("vehicleId", "=", vehicleId)
    .where("createdAt", "<=", reading.at)
    .where("type", "in", ["antitheft_on", "antitheft_off"])
    .where("status", "=", "succeeded")
    .orderBy("createdAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return lastSwitch?.type === "antitheft_on";
}

async function newEvents(tx: Tx, vehicleId: string, eventful: Reading[]): Promise<Incident[]> {
  const incidents: Incident[] = [];
  for (const reading of eventful) {
    const incident = eventIncident(reading, await wasArmed(tx, vehicleId, reading));
    if (incident) incidents.push(incident);
  }
  if (incidents.length === 0) return [];
  const times = incidents.map(({ at }) => at);
  const known = await tx.db
    .selectFrom("alerts")
    .select(["type", "createdAt as at"])
    .where("vehicleId", "=", vehicleId)
    .where("createdAt", ">=", Math.min(...times) - REPEAT_WITHIN_MS)
    .where("createdAt", "<=", Math.max(...times) + REPEAT_WITHIN_MS)
    .execute();
  return withoutRepeats(incidents, known);
}

/** What in a batch calls for an alert. A batch in which nothing happens costs one statement. */
export async function detectIncidents(tx: Tx, batch: VehicleReadings[]): Promise<News[]> {
  const vehicleIds = batch.map(({ vehicle }) => vehicle.id);
  const latches = tx.db.selectFrom("lowBatteries").selectAll().where("vehicleId", "in", vehicleIds);
  const tripped = new Set((await latches.execute()).map(({ vehicleId }) => vehicleId));

  const news: News[] = [];
  for (const { vehicle, readings } of batch) {
    const { id: vehicleId, lowBatteryThreshold } = vehicle;
    const wasTripped = tripped.has(vehicleId);
    const { isTripped, incidents } = watchBattery(wasTripped, readings, lowBatteryThreshold);
    if (isTripped && !wasTripped) {
      await tx.db.insertInto("lowBatteries").values({ vehicleId }).execute();
    } else if (wasTripped && !isTripped) {
      await tx.db.deleteFrom("lowBatteries").where("vehicleId", "=", vehicleId).execute();
    }
    const eventful = readings.filter(({ event }) => event !== null);
    if (eventful.length > 0) incidents.push(...(await newEvents(tx, vehicleId, eventful)));
    if (incidents.length > 0) news.push({ vehicle, incidents });
  }
  return news;
}
