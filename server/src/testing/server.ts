import type { Clock } from '@crypto-news/core/time';
import { findOwner } from '../accounts/tokens';
import { startServer } from '../server';
import { parseSettings } from '../settings';
import { createCallers } from './client';
import { prepareEnvironment } from './storage';

interface Options {
  env?: Record<string, string>;
  clock?: Clock;
  /** Off by default: a test runs the jobs it wants with `services.jobs.run(name)`. */
  runsJobs?: boolean;
  /** Turn it off only with a SOURCES_FILE of loopback feeds. */
  isSample?: boolean;
}

/** The real server, in the test's own process, on loopback and an empty database. */
export async function startTestServer({
  env: given = {},
  clock,
  runsJobs = false,
  isSample = true,
}: Options = {}) {
  if (!isSample && !given.SOURCES_FILE) throw new Error('The shipped sources name outside hosts.');
  const { env, remove } = await prepareEnvironment(given);
  const start = (changes = {}) =>
    startServer(parseSettings(Object.assign(env, changes), { isSample }), { clock, runsJobs });
  let server = await start();
  return {
    ...createCallers(() => server.url),
    env,
    get url() {
      return server.url;
    },
    get services() {
      return server.services;
    },
    get subjects() {
      return server.subjects;
    },
    ownerId: async (client: { token?: string }) =>
      (await findOwner(server.services, client.token)).id,
    /** On the same database, with any settings changed. */
    async restart(changes: Record<string, string> = {}) {
      await server.close();
      server = await start(changes);
    },
    async close() {
      await server.close();
      await remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
