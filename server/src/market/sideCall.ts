import type { FastifyBaseLogger } from 'fastify';
import { reportFailure } from './report';
import { unlessNotOffered } from './source';

/** A call made beside the coin list. If it is slow, its answer goes into a later update. */
export function createSideCall<Value>(log: FastifyBaseLogger) {
  let running: Promise<void> | undefined;
  let answer: Value | undefined;

  async function run(call: () => Promise<Value>) {
    answer = (await call().catch(unlessNotOffered)) ?? answer;
  }

  return {
    /** Returns nothing to wait for while an earlier call is still out. */
    start(call: (() => Promise<Value>) | undefined) {
      if (running || !call) return undefined;
      return (running = run(call)
        .catch((error) => reportFailure(log, error))
        .catch((err) => log.error({ err }, 'A call to the market provider failed'))
        .finally(() => (running = undefined)));
    },
    take() {
      const taken = answer;
      answer = undefined;
      return taken;
    },
  };
}
