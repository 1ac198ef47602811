import type { User } from "@svr/domain/accounts";
import type { Alert } from "@svr/domain/alerts";
import type { Maps } from "../maps/maps";
import type { Tx } from "../store/transaction";
import { audienceOf } from "./audience";
import { findAlert } from "./reading";
import { alertView } from "./views";

/** Whoever sees an alert may resolve it. The first to do so is the one on record. */
export async function resolveAlert(tx: Tx, maps: Maps, user: User, id: string): Promise<Alert> {
  const { reader } = await findAlert(tx.db, user, id, tx.now());
  const resolved = await tx.db
    .updateTable("alerts")
    .set({ resolvedAt: tx.now(), resolvedBy: user.id })
    .where("id", "=", id)
    .where("resolvedAt", "is", null)
    .returningAll()
    .executeTakeFirst();
  if (!resolved) return alertView((await findAlert(tx.db, user, id, tx.now())).alert, reader, maps);

  const told = await tx.db
    .selectFrom("alertRecipients")
    .select("userId")
    .where("alertId", "=", id)
    .execute();
  for (const listener of await audienceOf(tx, reader.vehicle)) {
    if (!told.some(({ userId }) => userId === listener.user.id)) continue;
    // With no ID, since an old alert's would set the phone's catch-up back.
    const event = { name: "alert" as const, data: alertView(resolved, listener, maps) };
    tx.publish("user", listener.user.id, { kind: "event", event });
  }
  return alertView(resolved, reader, maps);
}
