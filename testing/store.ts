import { randomUUID } from "node:crypto";
import pg from "pg";

/** True in the second run of the server's tests, which is on PostgreSQL and Redis. */
export const isOnPostgres = process.env.TEST_STORE === "postgres";

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for a test's own empty store, and a way to drop it. */
export async function testStore() {
  if (!isOnPostgres) return { env: {}, close: async () => {} };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  return {
    env: {
      DATABASE_URL: new URL(name, process.env.TEST_POSTGRES_URL).href,
      REDIS_URL: process.env.TEST_REDIS_URL,
    },
    close: () => administer(`drop database ${name} with (force)`),
  };
}
