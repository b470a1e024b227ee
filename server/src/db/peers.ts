import { randomUUID } from 'node:crypto';
import { SECOND } from '@crypto-news/core/time';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

/** The other server processes on the same PostgreSQL. */
export interface Peers {
  /** At most 7,900 bytes. Lost while the database is unreachable: see `onRejoin`. */
  send(message: string): void;
  onMessage(listener: (message: string) => void): void;
  /** Called after an outage, during which messages may have been missed. */
  onRejoin(listener: () => void): void;
  /** Whether this process has the role. It keeps it until it ends or loses the database. */
  holds(role: string): Promise<boolean>;
  leave(): Promise<void>;
}

export const NO_PEERS: Peers = {
  send: () => undefined,
  onMessage: () => undefined,
  onRejoin: () => undefined,
  holds: async () => true,
  leave: async () => undefined,
};

export async function joinPeers(url: string, log: FastifyBaseLogger): Promise<Peers> {
  const self = randomUUID();
  const messageListeners: ((message: string) => void)[] = [];
  const rejoinListeners: (() => void)[] = [];
  let session: { client: pg.Client; roles: Set<string> } | null = null;
  let retry: NodeJS.Timeout | undefined;
  let hasLeft = false;
  let lastQuery: Promise<unknown> = Promise.resolve();

  // One session takes one query at a time.
  function query<Row extends object>(client: pg.Client, text: string, value: string) {
    const result = lastQuery.then(() => client.query<Row>(text, [value]));
    lastQuery = Promise.allSettled([result]);
    return result;
  }

  async function join() {
    const client = new pg.Client({
      connectionString: url,
      keepAlive: true,
      connectionTimeoutMillis: 10 * SECOND,
    });
    client.on('error', (err) => log.warn({ err }, 'Lost the other server processes'));
    client.on('notification', ({ payload = '' }) => {
      if (payload.startsWith(self)) return;
      for (const listener of messageListeners) listener(payload.slice(self.length));
    });
    await client.connect();
    await client.query('listen peers');
    if (hasLeft) return client.end();
    session = { client, roles: new Set() };
    client.once('end', rejoinSoon);
  }

  function rejoinSoon() {
    session = null;
    if (hasLeft) return;
    retry = setTimeout(async () => {
      try {
        await join();
      } catch (err) {
        log.warn({ err }, 'The database is still unreachable');
        return rejoinSoon();
      }
      // Whatever this process could not send, the others missed too.
      send('');
      for (const listener of rejoinListeners) listener();
    }, SECOND);
  }

  function send(message: string) {
    if (!session) return;
    query(session.client, "select pg_notify('peers', $1)", self + message).catch((err) =>
      log.error({ err }, 'Could not reach the other server processes'),
    );
  }

  await join();
  messageListeners.push((message) => message === '' && rejoinListeners.forEach((call) => call()));
  return {
    send,
    onMessage: (listener) => messageListeners.push((message) => message && listener(message)),
    onRejoin: (listener) => rejoinListeners.push(listener),
    async holds(role) {
      if (!session) return false;
      const { client, roles } = session;
      if (roles.has(role)) return true;
      const lock = 'select pg_try_advisory_lock(hashtext($1)) as taken';
      const { rows } = await query<{ taken: boolean }>(client, lock, role);
      if (rows[0]?.taken) roles.add(role);
      return roles.has(role);
    },
    async leave() {
      hasLeft = true;
      clearTimeout(retry);
      await lastQuery;
      await session?.client.end();
    },
  };
}
