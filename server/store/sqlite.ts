import Database from "better-sqlite3";
import { SqliteDialect, type Dialect, type SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";

export function sqliteDialect(file: string): Dialect {
  const database = new Database(file);
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 2_000_000,
    sizeCalculation: (_, sql) => sql.length,
    // Taking the write lock first makes us wait for another process, such as `device add`, not fail.
    memoMethod: (sql) => database.prepare(sql === "begin" ? "begin immediate" : sql),
  });
  return new SqliteDialect({
    database: {
      prepare: (sql) => statements.memo(sql),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
}
