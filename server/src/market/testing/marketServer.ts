import { onTestFinished } from 'vitest';
import { createTestClock } from '../../testing/clock';
import { startTestServer } from '../../testing/server';

/** A server that has polled once and polls again when told. It closes with the test. */
export async function startMarketServer(env = {}, clock = createTestClock('2026-03-10T12:30:00Z')) {
  const server = await startTestServer({ env: { LOG_LEVEL: 'error', ...env }, clock });
  onTestFinished(() => server.close());
  const poll = (milliseconds = 60_000) => {
    clock.advance(milliseconds);
    return server.services.jobs.run('market');
  };
  const body = async (path: string) => (await server.get(path)).body;
  const coin = async (id: string) => (await body('/coins')).coins.find((each) => each.id === id);
  await poll(0);
  return { server, clock, poll, body, coin };
}
