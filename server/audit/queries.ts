import type { AuditActor, AuditEntry } from "@svr/domain/audit";
import type { Page } from "@svr/domain/pages";
import { toIso } from "@svr/domain/time";
import { sql } from "kysely";
import { newestFirst, type PageQuery } from "../store/paging";
import type { Db } from "../store/store";

export async function listEntries(
  db: Db,
  vehicleId: string,
  { actorId, ...paging }: PageQuery & { actorId?: string },
): Promise<Page<AuditEntry>> {
  // Names and invitees are looked up as the log is read, so they go when their account does.
  let entries = db
    .selectFrom("audit")
    .leftJoin("users", "users.id", "audit.actorId")
    .leftJoin("passes", "passes.id", "audit.detail")
    .selectAll("audit")
    .select(["users.displayName as actorName", "passes.inviteeEmail"])
    .where("audit.vehicleId", "=", vehicleId);
  if (actorId) entries = entries.where("actorId", "=", actorId);
  const page = await newestFirst(entries, ["audit", "at"], paging);
  const items = page.items.map(({ inviteeEmail, ...entry }) => ({
    ...entry,
    detail: entry.action.startsWith("pass_") ? inviteeEmail : entry.detail,
    at: toIso(entry.at),
  }));
  return { ...page, items };
}

/** Hops from one actor to the next in the index; `select distinct` would read the whole log. */
export async function listActors(db: Db, vehicleId: string): Promise<AuditActor[]> {
  const { rows } = await sql<AuditActor>`
    with recursive "actors" ("id") as (
      select min("actorId") from "audit" where "vehicleId" = ${vehicleId}
      union all
      select (
        select min("actorId") from "audit"
        where "vehicleId" = ${vehicleId} and "actorId" > "actors"."id"
      ) from "actors" where "actors"."id" is not null
    )
    select "actors"."id" as "actorId", "displayName" as "actorName"
    from "actors" left join "users" on "users"."id" = "actors"."id"
    where "actors"."id" is not null
    order by "actors"."id"`.execute(db);
  return rows;
}
