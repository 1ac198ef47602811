import { SECOND } from "@svr/domain/time";
import { PostgresDialect, type Dialect } from "kysely";
import pg from "pg";

const CONNECT_WITHIN_MS = 5 * SECOND;
/** Any number will do, as long as every instance uses the same. */
const SERVER_LOCK = 0x53_56_52;

// A broken connection also fails its query, which is where it is reported.
const ignore = (): void => {};

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    keepAlive: true,
    // An instance that vanishes in mid-transaction must not keep its vehicles locked.
    idle_in_transaction_session_timeout: 10 * SECOND,
  });
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new PostgresDialect({ pool });
}

/** Instances may share a database only if Redis joins them; without it, commands would go astray. */
export async function claimPostgres(
  connectionString: string,
  isJoined: boolean,
): Promise<() => Promise<void>> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_WITHIN_MS });
  await client.on("error", ignore).connect();
  // The keep-alives free the lock of a machine that has vanished.
  await client.query(`set lock_timeout = '2s'; set tcp_keepalives_idle = 5;
    set tcp_keepalives_interval = 2; set tcp_keepalives_count = 3`);
  try {
    await client.query(`select pg_advisory_lock${isJoined ? "_shared" : ""}(${SERVER_LOCK})`);
  } catch (error) {
    await client.end();
    const message = "A server is already running on this database. Several need REDIS_URL on each.";
    throw new Error(message, { cause: error });
  }
  return () => client.end();
}
