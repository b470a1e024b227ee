import type { FastifyBaseLogger } from 'fastify';
import { ProviderError, WaitingError } from './source';

/** Logs a provider's failure, which costs only freshness. Any other error is ours, and is thrown. */
export function reportFailure(log: FastifyBaseLogger, error: unknown): undefined {
  if (!(error instanceof ProviderError)) throw error;
  log[error instanceof WaitingError ? 'debug' : 'warn'](`Market provider: ${error.message}`);
}
