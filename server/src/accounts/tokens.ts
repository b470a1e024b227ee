import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { Services } from '../services';
import { isStandInOn } from '../settings';
import { owners, tokens } from './tables';

export type Owner = Pick<typeof owners.$inferSelect, 'id' | 'kind' | 'name'>;

export const newToken = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export async function findOwner(
  { db, clock, settings }: Services,
  token: string,
): Promise<Owner | undefined> {
  const [owner] = await db
    .select({ id: owners.id, kind: owners.kind, name: owners.name })
    .from(tokens)
    .innerJoin(owners, eq(owners.id, tokens.ownerId))
    .where(
      and(
        eq(tokens.hash, hashToken(token)),
        or(isNull(tokens.expiresAt), gt(tokens.expiresAt, new Date(clock.now()))),
        isStandInOn(settings, 'sign-in') ? undefined : eq(tokens.isStandIn, false),
      ),
    );
  return owner;
}
