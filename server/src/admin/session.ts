import { HOUR, SECOND } from '@crypto-news/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { errors, jwtVerify, SignJWT } from 'jose';
import { hashToken } from '../accounts/tokens';
import type { Services } from '../services';

const COOKIE = 'staff';
const SESSION_MS = 12 * HOUR;

/** Sessions are signed with the admin token, so changing the token ends them all. */
export function createSessions({ settings, clock }: Services, adminToken: string) {
  const key = Buffer.from(hashToken(`session:${adminToken}`));
  const cookie = {
    path: '/admin',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL?.startsWith('https:') || 'auto',
  } as const;

  return {
    async start(reply: FastifyReply) {
      const session = await new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(clock.now() + SESSION_MS))
        .sign(key);
      reply.setCookie(COOKIE, session, { ...cookie, maxAge: SESSION_MS / SECOND });
    },
    end: (reply: FastifyReply) => reply.clearCookie(COOKIE, cookie),
    async isIn(request: FastifyRequest) {
      try {
        await jwtVerify(request.cookies[COOKIE] ?? '', key, { currentDate: new Date(clock.now()) });
        return true;
      } catch (error) {
        if (error instanceof errors.JOSEError) return false;
        throw error;
      }
    },
  };
}
