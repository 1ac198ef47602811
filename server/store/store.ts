import { mkdirSync } from "node:fs";
import path from "node:path";
import { Kysely } from "kysely";
import type { Settings } from "../settings";
import { migrate } from "./migrate";
import type { Engine } from "./migrations/columns";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;

export interface Store {
  db: Db;
  engine: Engine;
  close(): Promise<void>;
}

/** Opens PostgreSQL when the settings name it, else the embedded store, and brings it up to date. */
export async function openStore({ dataDir, databaseUrl }: Settings): Promise<Store> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const location = databaseUrl ?? path.join(dataDir, "store.sqlite");
  const engine = /^postgres(ql)?:/i.test(location) ? "postgres" : "sqlite";
  const dialect = engine === "postgres" ? postgresDialect(location) : sqliteDialect(location);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, engine);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, engine, close: () => db.destroy() };
}
