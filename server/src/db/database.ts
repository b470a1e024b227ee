import { SECOND } from '@crypto-news/core/time';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { shippedPath } from '../paths';
import type { Settings } from '../settings';
import { StartError } from '../startError';
import { startEmbeddedPostgres } from './embedded';
import { joinPeers, NO_PEERS, type Peers } from './peers';

/**
 * The database, or a transaction on it. The embedded one has a single connection, so inside a
 * transaction use only the transaction, and never wait for the network.
 */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface OpenDatabase {
  db: Database;
  peers: Peers;
  close(): Promise<void>;
}

export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  log: FastifyBaseLogger,
): Promise<OpenDatabase> {
  const embedded = DATABASE_URL ? null : await startEmbeddedPostgres(DATA_DIR);
  const pool = new pg.Pool({
    connectionTimeoutMillis: 30 * SECOND,
    ...(embedded
      ? { stream: embedded.connect, user: 'postgres', ssl: false, max: 1, idleTimeoutMillis: 0 }
      : { connectionString: DATABASE_URL, options: '-c jit=off -c timezone=UTC' }),
  });
  const report = (err: Error) => log.warn({ err }, 'A database connection broke');
  pool.on('error', report);
  // A connection that breaks while a transaction holds it would otherwise end the process.
  pool.on('connect', (client) => client.on('error', report));

  let peers = NO_PEERS;
  async function close() {
    await peers.leave();
    await pool.end();
    await embedded?.close();
  }

  try {
    await migrateAlone(pool);
    if (DATABASE_URL) peers = await joinPeers(DATABASE_URL, log);
  } catch (error) {
    await close();
    throw error;
  }
  return { db: drizzle(pool, { casing: 'snake_case' }), peers, close };
}

async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartError(`DATABASE_URL: cannot connect: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: shippedPath('server/migrations') });
    await client.query("select pg_advisory_unlock(hashtext('migrations'))");
  } finally {
    client.release();
  }
}
