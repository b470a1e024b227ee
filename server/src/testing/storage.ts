import { makeDataFolder, makeTemporaryFolder, removeFolder } from './dataFolder';
import { createDatabase } from './postgres';

export const ADMIN_TOKEN = 'admin-token-for-tests';

/**
 * Settings for a test server. Unless they name a database it gets an empty one: on the PostgreSQL
 * at TEST_POSTGRES_URL where that is set, and otherwise embedded.
 */
export async function prepareEnvironment(given: Record<string, string>) {
  const env: Record<string, string> = { PORT: '0', LOG_LEVEL: 'error', ADMIN_TOKEN, ...given };
  if (given.DATA_DIR) return { env, remove: async () => undefined };
  const postgres = process.env.TEST_POSTGRES_URL;
  if (postgres) env.DATABASE_URL ??= await createDatabase(postgres);
  env.DATA_DIR = await (env.DATABASE_URL ? makeTemporaryFolder() : makeDataFolder());
  return { env, remove: () => removeFolder(env.DATA_DIR) };
}
