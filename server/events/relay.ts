import type { Clock } from "@svr/domain/time";
import { newId } from "../store/ids";
import type { Db, Store } from "../store/store";
import { transactor, type Transact } from "../store/transaction";
import type { Publish } from "./bus";

/** Transactions for a command-line process. It has no bus, so its notices wait in the store. */
export function transactorWithoutBus(store: Store, clock: Clock): Transact {
  const transact = transactor(store, clock, () => {});
  return (work) =>
    transact(async (tx) => {
      const rows: { id: string; notice: string }[] = [];
      const publish: Publish = (...notice) =>
        rows.push({ id: newId(), notice: JSON.stringify(notice) });
      const result = await work({ ...tx, publish });
      if (rows.length > 0) await tx.db.insertInto("relayedNotices").values(rows).execute();
      return result;
    });
}

export async function relayNotices(db: Db, publish: Publish): Promise<void> {
  for (const row of await db.selectFrom("relayedNotices").selectAll().orderBy("id").execute()) {
    const taken = await db.deleteFrom("relayedNotices").where("id", "=", row.id).executeTakeFirst();
    if (taken.numDeletedRows > 0) publish(...(JSON.parse(row.notice) as Parameters<Publish>));
  }
}
