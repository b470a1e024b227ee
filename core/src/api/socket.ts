import { z } from 'zod';

/** Browsers cannot set headers, so they offer this subprotocol and `bearer.<token>` beside it. */
export const SOCKET_PROTOCOL = 'crypto-news';
export const SOCKET_TOKEN_PREFIX = 'bearer.';

/** The close code for a token that the server does not, or no longer, accept. */
export const SOCKET_TOKEN_REFUSED = 4401;

/** Sent first and then at this interval, so that an app can tell a dead connection. */
export const SOCKET_HEARTBEAT_SECONDS = 30;

/** All that an app may send. A room carries one subject's messages, such as an article's comments. */
export const roomRequestSchema = z.object({
  type: z.enum(['join', 'leave']),
  room: z.string().min(1).max(100),
});

/** Tells an app to fetch a subject again: `alerts`, `entitlement` and so on. */
export const changedSchema = z.object({ type: z.literal('changed'), subject: z.string() });
