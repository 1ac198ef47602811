import { setImmediate as nextTurn } from "node:timers/promises";
import type { Route } from "@svr/domain/guidance/route";
import { sql } from "kysely";
import type { Services } from "../feature";
import { storeRoute, type TripSummary } from "./records";

/** Small enough that a command never waits long behind one write. */
const GROUP_SIZE = 100;

export interface Saveable {
  readonly id: string;
  readonly route: Route | null;
  readonly progress: TripSummary;
  /** The store no longer has the trip in this instance's name. */
  drop(): Promise<void>;
}

/** Writes an instance's trips, one write after another, so that none overtakes a newer one. */
export class Saver {
  readonly #services: Services;
  readonly #holderId: string;
  readonly #moved = new Set<Saveable>();
  #last: Promise<unknown> = Promise.resolve();

  constructor(services: Services, holderId: string) {
    this.#services = services;
    this.#holderId = holderId;
  }

  /** The trip's progress goes into the next `flush`. */
  saveLater(trip: Saveable): void {
    this.#moved.add(trip);
  }

  async flush(): Promise<void> {
    const trips = [...this.#moved];
    for (let start = 0; start < trips.length; start += GROUP_SIZE) {
      await this.#inOrder(() => this.#saveGroup(trips.slice(start, start + GROUP_SIZE)));
      await nextTurn();
    }
  }

  /** Stores the progress and the route together, as each is wrong beside another of the other. */
  saveNow(trip: Saveable): Promise<void> {
    return this.#save(trip, () => ({ progress: trip.progress, route: trip.route }));
  }

  finish(trip: Saveable, summary: TripSummary): Promise<void> {
    const ending = { endedAt: this.#services.clock.now(), holderId: null };
    return this.#save(trip, () => ({ progress: summary, route: null }), ending);
  }

  #inOrder(write: () => Promise<void>): Promise<void> {
    const written = this.#last.then(write);
    this.#last = written.catch(() => {});
    return written;
  }

  #save(
    trip: Saveable,
    read: () => Pick<Saveable, "progress" | "route">,
    more = {},
  ): Promise<void> {
    this.#moved.delete(trip);
    return this.#inOrder(() =>
      this.#services.transact(async ({ db }) => {
        const { progress, route } = read();
        const { numUpdatedRows } = await db
          .updateTable("trips")
          .set({ progress: JSON.stringify(progress), ...more })
          .where("id", "=", trip.id)
          .where("holderId", "=", this.#holderId)
          .executeTakeFirst();
        if (numUpdatedRows > 0n) await storeRoute(db, trip.id, route);
        else void trip.drop();
      }),
    );
  }

  async #saveGroup(group: Saveable[]): Promise<void> {
    const trips = group.filter((trip) => this.#moved.delete(trip));
    if (trips.length === 0) return;
    const values = trips.map((trip) => sql`(${trip.id}, ${JSON.stringify(trip.progress)})`);
    const { rows } = await sql<{ id: string }>`
      with "moved" ("tripId", "json") as (values ${sql.join(values)})
      update "trips" set "progress" = "json" from "moved"
      where "id" = "tripId" and "holderId" = ${this.#holderId}
      returning "id"`.execute(this.#services.db);
    const saved = new Set(rows.map(({ id }) => id));
    for (const trip of trips) if (!saved.has(trip.id)) void trip.drop();
  }
}
