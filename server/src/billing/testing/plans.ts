import { eq } from 'drizzle-orm';
import type { TestServer } from '../../testing/server';
import { purchases } from '../tables';

type Client = Awaited<ReturnType<TestServer['newDevice']>>;

/** Starts the trial or, once that is used, a year of PRO. */
export async function makePro(client: Client) {
  const { status, body } = await client.post('/billing/local/purchase', { plan: 'yearly' });
  if (status !== 200) throw new Error(body.error.message);
}

/** Ends an owner's purchases now, without moving the clock. */
export async function lapse(server: TestServer, client: Client) {
  const { db, clock, jobs } = server.services;
  const now = new Date(clock.now());
  await db
    .update(purchases)
    .set({ expiresAt: now, standsUntil: now })
    .where(eq(purchases.ownerId, await server.ownerId(client)));
  await jobs.run('lapses');
}
