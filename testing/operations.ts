import { toIso } from "@svr/domain/time";

/** Waits out the unit's reconnection to a server that has just started. */
export async function reconnected(unit) {
  unit.cutLink();
  unit.restoreLink();
  await unit.settled();
}

/** Sends reports that each have a time of their own, so that the store can be asked for them. */
export function reportSource(unit) {
  const sent = [];
  return {
    sent,
    send(count = 1) {
      for (let index = 0; index < count; index++) {
        sent.push(Math.max(unit.now(), sent.at(-1) ?? 0) + 1);
        unit.report({ ts: toIso(sent.at(-1)) });
      }
    },
    /** Those of `times` that the store does not hold. */
    async missingFrom(db, times = sent) {
      const own = db.selectFrom("seenReports").where("deviceId", "=", unit.deviceId);
      const stored = new Set((await own.select("ts").execute()).map(({ ts }) => ts));
      return times.filter((time) => !stored.has(time));
    },
  };
}
