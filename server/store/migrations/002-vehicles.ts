import { sql } from "kysely";
import { addIndex, key, partOf, required, unique, type Migrate } from "./columns";

export const createVehicles: Migrate = async (db, engine) => {
  await db.schema
    .createTable("devices")
    .addColumn("id", "text", key)
    .addColumn("lookupKey", "text", unique)
    .addColumn("secretDigest", "text", required)
    .addColumn("pairingCodeDigest", "text", required)
    .execute();

  await db.schema
    .createTable("deviceStates")
    .addColumn("deviceId", "text", (column) => partOf("devices")(column).primaryKey())
    .addColumn("snapshot", "text", required)
    .addColumn("link", "text", required)
    .execute();

  await db.schema
    .createTable("seenReports")
    .addColumn("ts", "bigint", required)
    .addColumn("deviceId", "text", required)
    .addColumn("digest", "bigint", required)
    .addColumn("expiresAt", "bigint", required)
    // Time leads the key, so that a batch from many units lands on a few pages.
    .addPrimaryKeyConstraint("seenReports_key", ["ts", "deviceId", "digest"])
    .$call((table) => (engine === "sqlite" ? table.modifyEnd(sql`without rowid`) : table))
    .execute();
  await addIndex(db, "seenReports", "expiresAt");

  await db.schema
    .createTable("vehicles")
    .addColumn("id", "text", key)
    .addColumn("deviceId", "text", partOf("devices"))
    .addColumn("ownerId", "text", partOf("users"))
    .addColumn("nickname", "text", required)
    .addColumn("lowBatteryThreshold", "integer", required)
    .addColumn("kmPerPct", "double precision")
    .addColumn("pairedAt", "bigint", required)
    .addColumn("unpairedAt", "bigint")
    .execute();
  await addIndex(db, "vehicles", "ownerId");
  await sql`create unique index "vehicles_one_pairing" on "vehicles" ("deviceId")
    where "unpairedAt" is null`.execute(db);

  await db.schema
    .createTable("commands")
    .addColumn("id", "text", key)
    .addColumn("vehicleId", "text", partOf("vehicles"))
    .addColumn("actorId", "text", required)
    .addColumn("type", "text", required)
    .addColumn("status", "text", required)
    .addColumn("reason", "text")
    .addColumn("createdAt", "bigint", required)
    .addColumn("resolvedAt", "bigint")
    .execute();
  await addIndex(db, "commands", "vehicleId", "createdAt");
  await sql`create unique index "commands_one_pending" on "commands" ("vehicleId")
    where "resolvedAt" is null`.execute(db);

  await db.schema
    .createTable("passes")
    .addColumn("id", "text", key)
    .addColumn("vehicleId", "text", partOf("vehicles"))
    .addColumn("inviteeEmail", "text", required)
    .addColumn("inviteCode", "text", unique)
    .addColumn("holderId", "text", (column) => column.references("users.id").onDelete("cascade"))
    .addColumn("permissions", "text", required)
    .addColumn("startsAt", "bigint", required)
    .addColumn("endsAt", "bigint", required)
    .addColumn("closedAs", "text")
    .addColumn("createdAt", "bigint", required)
    .addColumn("announceAt", "bigint")
    .execute();
  await addIndex(db, "passes", "vehicleId", "createdAt");
  await addIndex(db, "passes", "holderId", "vehicleId");
  await addIndex(db, "passes", "announceAt");
};
