import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@crypto-news/core/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Peers } from './peers';

const TAKEOVER_CHECK = 2 * SECOND;

/** `stopping` fires when the server closes, which waits for the work to end. */
type Work = (stopping: AbortSignal) => Promise<unknown>;

export interface Jobs {
  /**
   * Runs at start and then `pause` ms after each run ends, in one server process only.
   * A run that throws is logged, and the next one still comes.
   */
  every(name: string, pause: number | (() => number), work: Work): void;
  /** Runs a job here and now, after any run under way, and passes on its failure. */
  run(name: string): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createJobs(peers: Peers, log: FastifyBaseLogger): Jobs {
  const jobs = new Map<
    string,
    { pause: number | (() => number); work: Work; last?: Promise<unknown> }
  >();
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);

  async function run(name: string) {
    const job = jobs.get(name);
    if (!job) throw new Error(`No job is named "${name}"`);
    job.last = Promise.allSettled([job.last]).then(() =>
      signal.aborted ? null : job.work(signal),
    );
    await job.last;
  }

  async function repeat(name: string, pause: number | (() => number)) {
    while (!signal.aborted) {
      let isOurs = false;
      try {
        isOurs = await peers.holds(`job:${name}`);
        if (isOurs) await run(name);
      } catch (err) {
        if (!signal.aborted) log.error({ err }, `The job "${name}" failed`);
      }
      const wait = !isOurs ? TAKEOVER_CHECK : typeof pause === 'number' ? pause : pause();
      // The sleep rejects only when the server stops.
      await Promise.allSettled([sleep(wait, null, { signal })]);
    }
  }

  return {
    every: (name, pause, work) => jobs.set(name, { pause, work }),
    run,
    start: () => jobs.forEach(({ pause }, name) => void repeat(name, pause)),
    async stop() {
      stopping.abort();
      await Promise.allSettled([...jobs.values()].map(({ last }) => last));
    },
  };
}
