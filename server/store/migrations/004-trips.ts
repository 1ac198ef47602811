import { sql, type ColumnDefinitionBuilder } from "kysely";
import { addIndex, key, partOf, required, type Migrate } from "./columns";

const outliving = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.references(`${table}.id`).onDelete("set null");

export const createTrips: Migrate = async (db) => {
  await db.schema
    .createTable("tripHolders")
    .addColumn("id", "text", key)
    .addColumn("leaseUntil", "bigint", required)
    .execute();

  await db.schema
    .createTable("trips")
    .addColumn("id", "text", key)
    .addColumn("userId", "text", partOf("users"))
    .addColumn("vehicleId", "text", outliving("vehicles"))
    .addColumn("holderId", "text", outliving("tripHolders"))
    .addColumn("progress", "text", required)
    .addColumn("endedAt", "bigint")
    .execute();
  await addIndex(db, "trips", "userId");
  await addIndex(db, "trips", "vehicleId");
  await addIndex(db, "trips", "holderId", "endedAt");
  await sql`create unique index "trips_one_running" on "trips" ("userId")
    where "endedAt" is null`.execute(db);

  await db.schema
    .createTable("tripRoutes")
    .addColumn("tripId", "text", (column) => partOf("trips")(column).primaryKey())
    .addColumn("route", "text", required)
    .execute();

  await db.schema
    .createTable("displays")
    .addColumn("deviceId", "text", (column) => partOf("devices")(column).primaryKey())
    .addColumn("tripId", "text", (column) => outliving("trips")(column).unique())
    .addColumn("seq", "bigint", required)
    .execute();
};
