import { AUDIT_KEPT_MS } from "@svr/domain/audit";
import { SECOND } from "@svr/domain/time";
import type { Services, Sweep } from "../feature";

// Small steps keep commands from waiting on the store, and still add up to 17 million a day.
const STEP_EVERY_MS = 5 * SECOND;
const ENTRIES_PER_STEP = 1000;

async function purgeStep({ db, clock, transact }: Services): Promise<void> {
  const horizon = clock.now() - AUDIT_KEPT_MS;
  const old = db.selectFrom("audit").select("id").where("at", "<", horizon).orderBy("at");
  if (!(await old.limit(1).executeTakeFirst())) return;
  await transact(async (tx) => {
    // The store refuses to delete an entry from after the horizon.
    await tx.db.updateTable("auditHorizon").set({ at: horizon }).execute();
    await tx.db.deleteFrom("audit").where("id", "in", old.limit(ENTRIES_PER_STEP)).execute();
  });
}

export const auditPurge = (services: Services): Sweep => ({
  everyMs: STEP_EVERY_MS,
  run: () => purgeStep(services),
});
