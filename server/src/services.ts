import type { Clock } from '@crypto-news/core/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Bus } from './db/bus';
import type { Database } from './db/database';
import type { Jobs } from './db/jobs';
import type { Sockets } from './http/sockets';
import type { Settings } from './settings';

/** What every subject is built on. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  db: Database;
  bus: Bus;
  jobs: Jobs;
  sockets: Sockets;
}
