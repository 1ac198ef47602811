import { mkdirSync } from "node:fs";
import { Kysely } from "kysely";
import { isPostgresUrl, type Settings } from "../settings";
import { migrate } from "./migrate";
import type { Engine } from "./migrations/columns";
import { outageIn } from "./outage";
import { claimPostgres, postgresDialect } from "./postgres";
import { claimEmbeddedStore, embeddedStoreFile, sqliteDialect } from "./sqlite";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;

export interface Store {
  db: Db;
  engine: Engine;
  close(): Promise<void>;
}

async function claim({ dataDir, databaseUrl, redisUrl }: Settings): Promise<() => unknown> {
  return isPostgresUrl(databaseUrl)
    ? claimPostgres(databaseUrl, redisUrl !== undefined)
    : claimEmbeddedStore(dataDir);
}

/**
 * Opens PostgreSQL when the settings name it, else the embedded store, and brings it up to date.
 * A server claims it; other commands open it beside a running server.
 */
export async function openStore(settings: Settings, { asServer = false } = {}): Promise<Store> {
  const { dataDir, databaseUrl } = settings;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const engine = isPostgresUrl(databaseUrl) ? "postgres" : "sqlite";
  const dialectOf = engine === "postgres" ? postgresDialect : sqliteDialect;
  let release: (() => unknown) | undefined;
  let db: Db | undefined;
  const close = async (): Promise<void> => {
    await db?.destroy();
    await release?.();
  };

  try {
    if (asServer) release = await claim(settings);
    db = new Kysely<Tables>({ dialect: dialectOf(databaseUrl ?? embeddedStoreFile(dataDir)) });
    await migrate(db, engine);
    return { db, engine, close };
  } catch (error) {
    await close();
    const outage = outageIn(error);
    throw outage ? new Error(`${outage} ${(error as Error).message}`, { cause: error }) : error;
  }
}
