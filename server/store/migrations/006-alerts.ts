import { addIndex, key, partOf, required, type Migrate } from "./columns";

export const createAlerts: Migrate = async (db) => {
  await db.schema
    .createTable("alerts")
    .addColumn("id", "text", key)
    .addColumn("vehicleId", "text", partOf("vehicles"))
    .addColumn("type", "text", required)
    .addColumn("lat", "double precision")
    .addColumn("lng", "double precision")
    .addColumn("accuracyM", "double precision")
    .addColumn("positionAt", "bigint")
    .addColumn("batteryPct", "integer")
    .addColumn("createdAt", "bigint", required)
    .addColumn("resolvedAt", "bigint")
    .addColumn("resolvedBy", "text", (column) => column.references("users.id").onDelete("set null"))
    .execute();
  await addIndex(db, "alerts", "vehicleId", "createdAt", "id");
  await addIndex(db, "alerts", "resolvedBy");

  await db.schema
    .createTable("alertRecipients")
    .addColumn("userId", "text", partOf("users"))
    .addColumn("alertId", "text", partOf("alerts"))
    .addPrimaryKeyConstraint("alertRecipients_key", ["userId", "alertId"])
    .execute();
  await addIndex(db, "alertRecipients", "alertId");

  await db.schema
    .createTable("lowBatteries")
    .addColumn("vehicleId", "text", (column) => partOf("vehicles")(column).primaryKey())
    .execute();
};
