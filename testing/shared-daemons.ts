import { startPostgres, startRedis } from "./daemons";

/** One PostgreSQL and one Redis for a whole run. Each test makes its own database in them. */
export default async function setUp() {
  const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  Object.assign(process.env, { TEST_POSTGRES_URL: postgres.url, TEST_REDIS_URL: redis.url });
  return () => Promise.all([postgres.close(), redis.close()]);
}
