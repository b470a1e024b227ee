import type { ErrorBody } from '@crypto-news/core/api/common';
import { reportError } from '../platform/crashReporter';

type Failure =
  | 'offline'
  | 'timeout'
  | 'cancelled'
  /** The server answered with an error status. */
  | 'refused'
  /** The answer was not what this version of the app expects. */
  | 'bad-reply';

interface Details extends Partial<ErrorBody['error']> {
  status?: number;
  cause?: unknown;
}

/** `message` is for logs. Screens word an error from its `kind`, `status` and `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: Failure;
  readonly status?: number;
  readonly code?: string;
  readonly field?: string;
  readonly retryAfterSeconds?: number;

  constructor(kind: Failure, details: Details = {}) {
    super(details.message ?? kind, { cause: details.cause });
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.field = details.field;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export const hasStatus = (error: unknown, status: number): error is ApiError =>
  error instanceof ApiError && error.status === status;

export const isUnreachable = (error: unknown): boolean =>
  error instanceof ApiError && (error.kind === 'offline' || error.kind === 'timeout');

/** Whether the same request may succeed later. */
export const isTemporary = (error: unknown): boolean =>
  isUnreachable(error) ||
  hasStatus(error, 429) ||
  (error instanceof ApiError && (error.status ?? 0) >= 500);

/** For work in the background. Being offline is on screen already, and is no fault of the app. */
export function reportUnlessOffline(error: unknown, activity: string): void {
  if (!isUnreachable(error)) reportError(error, activity);
}
