import { concerns, THEFT_MAIL_PAUSE_MS, type Incident } from "@svr/domain/alerts/rules";
import { alertPath } from "@svr/domain/links";
import type { Services } from "../feature";
import { queueMail } from "../mail/queue";
import { newId } from "../store/ids";
import type { Tx } from "../store/transaction";
import { audienceOf } from "./audience";
import type { News } from "./detect";
import { alertLetter } from "./letters";
import type { AlertRow } from "./tables";
import { alertView, type Reader } from "./views";

const rowFor = (vehicleId: string, { type, at, position, batteryPct }: Incident): AlertRow => ({
  id: newId(),
  vehicleId,
  type,
  lat: position?.lat ?? null,
  lng: position?.lng ?? null,
  accuracyM: position?.accuracyM ?? null,
  positionAt: position?.at ?? null,
  batteryPct,
  createdAt: at,
  resolvedAt: null,
  resolvedBy: null,
});

/** A vehicle that is carried off raises an alert each minute. One mail tells of them all. */
async function continuesTheft(tx: Tx, alert: AlertRow): Promise<boolean> {
  if (alert.type !== "theft_motion") return false;
  const open = await tx.db
    .selectFrom("alerts")
    .select("id")
    .where("vehicleId", "=", alert.vehicleId)
    .where("createdAt", ">", alert.createdAt - THEFT_MAIL_PAUSE_MS)
    .where("type", "=", "theft_motion")
    .where("resolvedAt", "is", null)
    .where("id", "!=", alert.id)
    .limit(1)
    .execute();
  return open.length > 0;
}

async function mail(services: Services, tx: Tx, alert: AlertRow, to: Reader[]): Promise<void> {
  const { type, createdAt: at } = alert;
  if (type === "low_battery" || (await continuesTheft(tx, alert))) return;
  const link = services.linkTo(alertPath(alert.id));
  for (const { user, vehicle } of to) {
    if (user.mutedAlerts.includes(type)) continue;
    const letter = alertLetter(user.language, { type, vehicle: vehicle.nickname, at, link });
    await queueMail(tx, user.email, letter);
  }
}

/** Stores an alert for each incident, and tells those whom it concerns. */
export async function raiseAlerts(services: Services, tx: Tx, news: News): Promise<void> {
  const audience = await audienceOf(tx, news.vehicle);
  for (const incident of news.incidents) {
    const alert = rowFor(news.vehicle.id, incident);
    const told = audience.filter((one) =>
      concerns(incident, one.user.id, one.accessAt(incident.at)),
    );
    await tx.db.insertInto("alerts").values(alert).execute();
    await tx.db
      .insertInto("alertRecipients")
      .values(told.map(({ user }) => ({ userId: user.id, alertId: alert.id })))
      .execute();
    for (const reader of told) {
      const data = alertView(alert, reader, services.maps);
      const event = { name: "alert" as const, data, id: alert.id };
      tx.publish("user", reader.user.id, { kind: "event", event });
    }
    await mail(services, tx, alert, told);
  }
}
