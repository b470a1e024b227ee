import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { makeDataFolder, removeFolder } from '../testing/dataFolder';
import { createDatabase, hasPostgres, startPostgres } from '../testing/postgres';
import { createLog } from '../log';
import { createBus } from './bus';
import { openDatabase } from './database';
import { createJobs } from './jobs';

const log = createLog({ LOG_LEVEL: 'silent' });
const soon = { timeout: 30_000 };

test('a second server on the same folder is refused, until the first closes', async () => {
  const DATA_DIR = await makeDataFolder();
  onTestFinished(() => removeFolder(DATA_DIR));
  const first = await openDatabase({ DATA_DIR }, log);
  await expect(openDatabase({ DATA_DIR }, log)).rejects.toThrow(/Another server is using/);
  await first.close();
  await (await openDatabase({ DATA_DIR }, log)).close();
});

test('the embedded database syncs each commit', async () => {
  const DATA_DIR = await makeDataFolder();
  onTestFinished(() => removeFolder(DATA_DIR));
  const { db, close } = await openDatabase({ DATA_DIR }, log);
  const { rows } = await db.execute(
    "select setting from pg_settings where name in ('fsync', 'synchronous_commit', 'wal_sync_method') order by name",
  );
  await close();
  expect(rows.map(({ setting }) => setting)).toEqual(['on', 'on', 'fsync']);
});

describe.skipIf(!hasPostgres)('two processes on one PostgreSQL', () => {
  let postgres;
  beforeAll(async () => {
    postgres = await startPostgres();
  });
  afterAll(() => postgres.stop());

  async function openTwo() {
    const settings = { DATABASE_URL: await createDatabase(postgres.url), DATA_DIR: '' };
    return Promise.all([openDatabase(settings, log), openDatabase(settings, log)]);
  }

  test('one runs a job, and the other takes over when it ends', async () => {
    const databases = await openTwo();
    const runs = [];
    const runners = databases.map(({ peers }, index) => {
      const jobs = createJobs(peers, log);
      jobs.every('count', 5, async () => runs.push(index));
      jobs.start();
      return jobs;
    });
    await expect.poll(() => runs.length, soon).toBeGreaterThan(10);
    expect(new Set(runs).size).toBe(1);
    const [leader] = runs;
    await runners[leader].stop();
    await databases[leader].close();
    await expect.poll(() => runs.at(-1), soon).toBe(1 - leader);
    await runners[1 - leader].stop();
    await databases[1 - leader].close();
  });

  test('events reach both once, and a restart of the database is reported as a gap', async () => {
    const databases = await openTwo();
    const buses = databases.map(({ peers }) => createBus(peers, log));
    const heard = [];
    const gaps = new Set();
    buses.forEach((bus, index) => {
      bus.channel('news').subscribe((event) => heard.push(`${index}:${event}`));
      bus.onGap(() => gaps.add(index));
    });
    await postgres.restart();
    await expect.poll(() => gaps.size, soon).toBe(2);
    buses[0].channel('news').publish('hello');
    await expect.poll(() => heard, soon).toEqual(['0:hello', '1:hello']);
    await Promise.all(databases.map((database) => database.close()));
  });
});
