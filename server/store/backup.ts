import { existsSync } from "node:fs";
import { copyFile, mkdir, open, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import Database from "better-sqlite3";
import type { Settings } from "../settings";
import { refuseNewerStore } from "./migrate";
import { claimEmbeddedStore, embeddedStoreFile } from "./sqlite";

function storeFileOf({ dataDir, databaseUrl }: Settings): string {
  if (!databaseUrl) return embeddedStoreFile(dataDir);
  throw new Error("This is for the embedded store. With DATABASE_URL, use pg_dump and pg_restore.");
}

function using<Result>(file: string, work: (database: Database.Database) => Result): Result {
  const database = new Database(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

/** The names of the migrations in a file, or null if it is not a whole store of ours. */
function migrationsIn(file: string): string[] | null {
  try {
    return using(file, (database) =>
      database.pragma("integrity_check", { simple: true }) === "ok"
        ? database.prepare<[], string>("select name from kysely_migration").pluck().all()
        : null,
    );
  } catch (error) {
    if (error instanceof Database.SqliteError) return null;
    throw error;
  }
}

/** Has `fill` write a private draft, and puts that in place only once it is whole and on disk. */
async function replace(file: string, fill: (draft: string) => unknown): Promise<void> {
  const draft = `${file}.${process.pid}.part`;
  try {
    await writeFile(draft, "", { mode: 0o600 });
    await fill(draft);
    const handle = await open(draft, "r+");
    await handle.sync().finally(() => handle.close());
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Copies the store as it was at one instant. A running server is not held up. */
export async function backUp(settings: Settings, file: string): Promise<void> {
  const store = storeFileOf(settings);
  if (!existsSync(store)) throw new Error(`There is no store in ${settings.dataDir}.`);
  if (existsSync(file)) {
    const [target, source] = [await stat(file), await stat(store)];
    const isStore = target.dev === source.dev && target.ino === source.ino;
    if (isStore || (target.size > 0 && !migrationsIn(file))) {
      throw new Error(`${file} exists and is not an earlier backup. Choose another name.`);
    }
  }
  await mkdir(path.dirname(file), { recursive: true });
  await replace(file, (draft) => using(store, (from) => from.prepare("vacuum into ?").run(draft)));
}

/** Replaces the store with a backup. Returns the folder where the replaced one is kept, if any. */
export async function restore(settings: Settings, file: string): Promise<string | null> {
  const store = storeFileOf(settings);
  if (!existsSync(file)) throw new Error(`${file} does not exist.`);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const release = claimEmbeddedStore(settings.dataDir);
  const old = [store, `${store}-wal`, `${store}-shm`].filter((part) => existsSync(part));
  const keptIn = path.join(settings.dataDir, `replaced-${new Date().getTime()}`);
  try {
    await replace(store, async (draft) => {
      await copyFile(file, draft);
      const migrations = migrationsIn(draft);
      if (!migrations) throw new Error(`${file} is not a whole backup. Nothing was changed.`);
      refuseNewerStore(migrations);
      for (const part of old) {
        await mkdir(keptIn, { recursive: true });
        await rename(part, path.join(keptIn, path.basename(part)));
      }
    });
  } finally {
    release();
  }
  return old.length > 0 ? keptIn : null;
}
