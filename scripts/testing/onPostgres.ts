import { hasPostgres, startPostgres } from '../../server/src/testing/postgres';
import { runAll } from '../run';

if (hasPostgres) {
  const postgres = await startPostgres();
  console.log('The server’s tests again, on PostgreSQL');
  runAll(['vitest run --project server'], { env: { TEST_POSTGRES_URL: postgres.url } });
  await postgres.stop();
} else {
  console.log('Skipped: the server’s tests on PostgreSQL, which is not installed.');
}
