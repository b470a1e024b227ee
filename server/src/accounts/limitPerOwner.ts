import type { FastifyRequest } from 'fastify';

/** A route's `config`. It counts after the guards have run, so the route needs `requireOwner`. */
export const limitPerOwner = (max: number, timeWindow: number) => ({
  rateLimit: {
    max,
    timeWindow,
    hook: 'preParsing' as const,
    keyGenerator: (request: FastifyRequest) => request.owner.id,
  },
});
