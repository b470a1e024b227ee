import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '../db/database';
import { createLog } from '../log';
import { shippedPath } from '../paths';

export const makeTemporaryFolder = () => mkdtemp(join(tmpdir(), 'crypto-news-'));

export const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

/** Creating an embedded database takes seconds, so tests copy one that is already migrated. */
export async function makeDataFolder() {
  const folder = await makeTemporaryFolder();
  await cp(await preparedFolder(), folder, { recursive: true });
  return folder;
}

async function preparedFolder() {
  const migrations = shippedPath('server/migrations');
  const hash = createHash('sha256');
  for (const file of readdirSync(migrations).filter((name) => name.endsWith('.sql'))) {
    hash.update(readFileSync(join(migrations, file)));
  }
  const folder = shippedPath(`.cache/database-${hash.digest('hex').slice(0, 16)}`);
  if (existsSync(folder)) return folder;

  const unfinished = `${folder}-${randomUUID()}`;
  await mkdir(unfinished, { recursive: true });
  await (await openDatabase({ DATA_DIR: unfinished }, createLog({ LOG_LEVEL: 'error' }))).close();
  await rename(unfinished, folder).catch((error) => {
    // Another test process finished first.
    if (!existsSync(folder)) throw error;
    return removeFolder(unfinished);
  });
  return folder;
}
