import { setImmediate as nextTurn } from "node:timers/promises";
import type { Route } from "@svr/domain/guidance/route";
import type { Services } from "../feature";
import { ProblemError } from "../problem";
import { newId } from "../store/ids";
import { evictLapsedHolders, Lease } from "./lease";
import { LiveTrip, type Host } from "./live-trip";
import type { PlannedTrip } from "./plan";
import { readStoredRoute, storeRoute, type TripSummary } from "./records";
import { Saver } from "./saver";
import type { TripRow } from "./tables";

/** Instances that take over together each get a share, and none stalls its commands for it. */
const ADOPTED_AT_ONCE = 25;

/** The trips that this instance tracks. */
export class HeldTrips {
  readonly #host: Host;
  readonly #trips = new Map<string, LiveTrip>();
  /** Trips that are this instance's in the store, and are still being read from it. */
  readonly #opening = new Map<string, Promise<LiveTrip>>();
  #isClosed = false;

  constructor(services: Services) {
    const lease = new Lease(services, () => this.#trips.forEach((trip) => trip.close()));
    const forget = (trip: LiveTrip): void => {
      if (this.#trips.get(trip.id) === trip) this.#trips.delete(trip.id);
    };
    this.#host = { services, lease, saver: new Saver(services, lease.holderId), forget };
  }

  /** Null when the user already has a running trip. */
  async start(
    userId: string,
    { vehicleId, route, progress }: PlannedTrip,
  ): Promise<LiveTrip | null> {
    const holderId = await this.#holderId();
    const row = await this.#host.services.transact(async ({ db }) => {
      const before = await db
        .selectFrom("trips")
        .select("progress")
        .where("userId", "=", userId)
        .orderBy("endedAt", "desc")
        .limit(1)
        .executeTakeFirst();
      const seq = before ? (JSON.parse(before.progress) as TripSummary).seq : 0;
      const json = JSON.stringify({ ...progress, seq });
      const added = await db
        .insertInto("trips")
        .values({ id: newId(), userId, vehicleId, holderId, progress: json, endedAt: null })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (added) await storeRoute(db, added.id, route);
      return added;
    });
    return row ? this.#hold(row, route) : null;
  }

  /** The trip if it is this instance's, or nobody's until now. */
  async find({ id, holderId }: TripRow): Promise<LiveTrip | undefined> {
    const held = this.#opening.get(id) ?? this.#trips.get(id);
    if (held || holderId !== null) return held;
    return (await this.#adopt([id]))[0];
  }

  /** Renews the lease and stores what has changed. */
  async keep(): Promise<void> {
    if (this.#trips.size > 0) await this.#host.lease.renew();
    await this.#host.saver.flush();
  }

  /** Takes over the trips of instances that have stopped or died. */
  async adoptOrphans(): Promise<void> {
    const { services, lease } = this.#host;
    if (this.#trips.size > 0) await lease.ensure();
    await evictLapsedHolders(services);
    const orphans = services.db
      .selectFrom("trips")
      .select("id")
      .where("holderId", "is", null)
      .where("endedAt", "is", null)
      .limit(ADOPTED_AT_ONCE);
    for (let rows; (rows = await orphans.execute()).length > 0; await nextTurn()) {
      await this.#adopt(rows.map(({ id }) => id));
    }
  }

  /** Saves every trip and frees it, so that the next instance need not wait for the lease. */
  async close(): Promise<void> {
    this.#isClosed = true;
    await Promise.allSettled(this.#opening.values());
    await Promise.all([...this.#trips.values()].map((trip) => trip.drop()));
    try {
      await this.#host.saver.flush();
      await this.#host.lease.release();
    } catch (error) {
      this.#host.services.log.error({ err: error }, "trips will resume from their last save");
    }
  }

  async #holderId(): Promise<string> {
    if (this.#isClosed) throw new ProblemError("unavailable");
    await this.#host.lease.ensure();
    return this.#host.lease.holderId;
  }

  async #adopt(ids: string[]): Promise<LiveTrip[]> {
    const rows = await this.#host.services.db
      .updateTable("trips")
      .set({ holderId: await this.#holderId() })
      .where("id", "in", ids)
      .where("holderId", "is", null)
      .where("endedAt", "is", null)
      .returningAll()
      .execute();
    return Promise.all(rows.map((row) => this.#hold(row)));
  }

  #hold(row: TripRow, known?: Route | null): Promise<LiveTrip> {
    const open = async (): Promise<LiveTrip> => {
      const route = known ?? (await readStoredRoute(this.#host.services.db, row.id));
      if (this.#isClosed) throw new ProblemError("unavailable");
      const trip = new LiveTrip(this.#host, row, route);
      this.#trips.set(row.id, trip);
      await trip.open();
      return trip;
    };
    const opening = open()
      .catch((error: unknown) => this.#giveBack(row, error))
      .finally(() => this.#opening.delete(row.id));
    this.#opening.set(row.id, opening);
    return opening;
  }

  async #giveBack({ id, holderId }: TripRow, error: unknown): Promise<never> {
    this.#trips.get(id)?.close();
    const trips = this.#host.services.db.updateTable("trips").set({ holderId: null });
    await trips.where("id", "=", id).where("holderId", "=", holderId).execute();
    throw error;
  }
}
