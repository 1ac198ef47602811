import { addIndex, key, partOf, required, type Migrate } from "./columns";

export const createRides: Migrate = async (db) => {
  await db.schema
    .createTable("rides")
    .addColumn("id", "text", key)
    .addColumn("vehicleId", "text", partOf("vehicles"))
    .addColumn("riderId", "text", partOf("users"))
    .addColumn("name", "text")
    .addColumn("status", "text", required)
    .addColumn("startedAt", "bigint", required)
    .addColumn("lastAt", "bigint", required)
    .addColumn("dueAt", "bigint")
    .addColumn("distanceM", "double precision", required)
    .addColumn("usedPct", "integer", required)
    .addColumn("parts", "integer", required)
    .addColumn("progress", "text", required)
    .addColumn("tail", "text", required)
    .execute();
  await addIndex(db, "rides", "vehicleId", "startedAt", "id");
  await addIndex(db, "rides", "riderId", "vehicleId", "startedAt", "id");
  await addIndex(db, "rides", "dueAt");

  await db.schema
    .createTable("ridePoints")
    .addColumn("rideId", "text", partOf("rides"))
    .addColumn("part", "integer", required)
    .addColumn("samples", "text", required)
    .addPrimaryKeyConstraint("ridePoints_key", ["rideId", "part"])
    .execute();

  await db.schema
    .createTable("lateSamples")
    .addColumn("id", "text", key)
    .addColumn("vehicleId", "text", partOf("vehicles"))
    .addColumn("at", "bigint", required)
    .addColumn("sample", "text", required)
    .execute();
  await addIndex(db, "lateSamples", "vehicleId", "at");
};
