import { addIndex, key, partOf, required, unique, type Migrate } from "./columns";

export const createAccounts: Migrate = async (db) => {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", key)
    .addColumn("email", "text", unique)
    .addColumn("passwordHash", "text", required)
    .addColumn("displayName", "text", required)
    .addColumn("unit", "text", required)
    .addColumn("language", "text", required)
    .addColumn("mutedAlerts", "text", required)
    .addColumn("pushTokens", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();

  for (const [table, time] of [
    ["sessions", "createdAt"],
    ["passwordResets", "expiresAt"],
  ] as const) {
    await db.schema
      .createTable(table)
      .addColumn("tokenDigest", "text", key)
      .addColumn("userId", "text", partOf("users"))
      .addColumn(time, "bigint", required)
      .execute();
    await addIndex(db, table, "userId");
  }

  await db.schema
    .createTable("attempts")
    .addColumn("id", "text", key)
    .addColumn("subject", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await addIndex(db, "attempts", "subject", "expiresAt");

  await db.schema
    .createTable("mail")
    .addColumn("id", "text", key)
    .addColumn("recipient", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("text", "text", required)
    .addColumn("tries", "integer", required)
    .addColumn("dueAt", "bigint", required)
    .execute();
  await addIndex(db, "mail", "dueAt");

  await db.schema
    .createTable("relayedNotices")
    .addColumn("id", "text", key)
    .addColumn("notice", "text", required)
    .execute();
};
