import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { makeTemporaryFolder, removeFolder } from './dataFolder';

const execute = promisify(execFile);
const DEBIAN_FOLDER = '/usr/lib/postgresql';
const isRoot = process.getuid?.() === 0;

const programs = [
  ...(existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : []).map((version) =>
    join(DEBIAN_FOLDER, version, 'bin'),
  ),
  ...(process.env.PATH ?? '').split(':'),
].find((folder) => existsSync(join(folder, 'initdb')));

export const hasPostgres = programs !== undefined;

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await new Promise((closed) => server.close(closed));
  return port;
}

/** A PostgreSQL of the caller's own, on loopback. */
export async function startPostgres() {
  if (!programs) throw new Error('This needs PostgreSQL: install it, or put initdb on PATH.');
  const folder = await makeTemporaryFolder();
  const port = await freePort();
  const data = join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const run = (name: string, ...args: string[]) =>
    isRoot
      ? execute('runuser', ['-u', 'postgres', '--', join(programs, name), ...args], { cwd: folder })
      : execute(join(programs, name), args);
  const control = (...args: string[]) =>
    run('pg_ctl', '-D', data, '-l', join(folder, 'log'), '-w', ...args);

  if (isRoot) await execute('chown', ['postgres', folder]);
  await run(
    'initdb',
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await control('-o', `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** As after a crash: no orderly shutdown. */
    restart: () => control('-m', 'immediate', 'restart'),
    async stop() {
      await control('-m', 'immediate', 'stop');
      await removeFolder(folder);
    },
  };
}

/** Makes an empty database on a running PostgreSQL, and returns its address. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, serverUrl).href;
}
