import { sql } from "kysely";
import { addIndex, key, partOf, required, type Engine, type Migrate } from "./columns";

// An entry may go only past the horizon, or with its vehicle, which goes only with its owner.
const STILL_KEPT = `old."at" >= (select "at" from "auditHorizon")
  and exists (select 1 from "vehicles" where "id" = old."vehicleId")`;
const REFUSAL = "'the audit log is append-only'";

const GUARDS: Record<Engine, string[]> = {
  sqlite: [
    `create trigger "audit_no_update" before update on "audit"
      begin select raise(abort, ${REFUSAL}); end`,
    `create trigger "audit_no_delete" before delete on "audit" when ${STILL_KEPT}
      begin select raise(abort, ${REFUSAL}); end`,
  ],
  postgres: [
    `create function "guardAudit"() returns trigger language plpgsql as $$
      begin
        if tg_op = 'UPDATE' or (${STILL_KEPT}) then raise exception ${REFUSAL}; end if;
        return old;
      end $$`,
    `create trigger "audit_append_only" before update or delete on "audit"
      for each row execute function "guardAudit"()`,
  ],
};

export const createAudit: Migrate = async (db, engine) => {
  await db.schema
    .createTable("audit")
    .addColumn("id", "text", key)
    .addColumn("vehicleId", "text", partOf("vehicles"))
    .addColumn("actorId", "text", required)
    .addColumn("action", "text", required)
    .addColumn("commandId", "text")
    .addColumn("result", "text", required)
    .addColumn("detail", "text")
    .addColumn("at", "bigint", required)
    .execute();
  await addIndex(db, "audit", "vehicleId", "at", "id");
  await addIndex(db, "audit", "vehicleId", "actorId", "at", "id");
  await addIndex(db, "audit", "at");

  await db.schema.createTable("auditHorizon").addColumn("at", "bigint", required).execute();
  await sql`insert into "auditHorizon" values (0)`.execute(db);
  for (const guard of GUARDS[engine]) await sql.raw(guard).execute(db);
};
