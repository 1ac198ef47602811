import { MINUTE } from "@svr/domain/time";
import type { Feature, Services } from "../feature";
import type { MailRow } from "../store/tables";
import { createDelivery } from "./delivery";

const SWEEP_MS = 500;
const MAILS_AT_ONCE = 10;
/** The waits double from a minute, so the last try comes about a day and a half after the first. */
const MAX_TRIES = 12;

export function mailFeature({ db, clock, log, settings }: Services): Feature {
  const deliver = createDelivery(settings);

  async function send(mail: MailRow): Promise<void> {
    // Moving the due time on claims the mail for this instance, and is also its retry.
    const claim = await db
      .updateTable("mail")
      .set({ tries: mail.tries + 1, dueAt: clock.now() + MINUTE * 2 ** mail.tries })
      .where("id", "=", mail.id)
      .where("tries", "=", mail.tries)
      .executeTakeFirst();
    if (claim.numUpdatedRows === 0n) return;
    try {
      await deliver(mail);
    } catch (error) {
      const willRetry = mail.tries + 1 < MAX_TRIES;
      log.warn({ reason: String(error), willRetry }, "could not send a mail");
      if (willRetry) return;
    }
    await db.deleteFrom("mail").where("id", "=", mail.id).execute();
  }

  async function sendDue(): Promise<void> {
    const due = db.selectFrom("mail").selectAll().where("dueAt", "<=", clock.now());
    await Promise.all((await due.orderBy("dueAt").limit(MAILS_AT_ONCE).execute()).map(send));
  }

  return { sweeps: [{ everyMs: SWEEP_MS, run: sendDue }] };
}
