import { pino, stdSerializers, type Logger } from 'pino';
import type { Settings } from './settings';

export const createLog = ({ LOG_LEVEL }: Pick<Settings, 'LOG_LEVEL'>): Logger =>
  pino({
    level: LOG_LEVEL,
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: withoutData },
  });

/** A failed query's error repeats its values, which are users' data; its cause says what failed. */
function withoutData(error: Error): object {
  const query = 'query' in error ? String(error.query).slice(0, 500) : undefined;
  const cause = query && error.cause instanceof Error ? error.cause : error;
  const { type, message, stack, code } = stdSerializers.err(cause);
  return { type, message, code, query, stack };
}
