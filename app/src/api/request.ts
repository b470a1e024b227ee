import { ApiError, isUnreachable } from './errors';
import { reportError } from '../platform/crashReporter';
import { send, type RequestOptions } from './http';
import { discardToken, getToken } from './session';

/** Prices and news are open to all, so they need not wait for a keychain that is failing. */
async function tokenIfAny(): Promise<string | null> {
  try {
    return await getToken();
  } catch (error) {
    if (isUnreachable(error)) throw error;
    reportError(error, 'getting the token');
    return null;
  }
}

/** A proxy or a captive portal can answer 401 too, but not in our error's shape. */
const isTokenRefused = (error: unknown) =>
  error instanceof ApiError && error.kind === 'refused' && error.status === 401;

/** Calls our server with the bearer token, and checks the reply. Rejects with an `ApiError`. */
export async function request<Reply = void>(
  path: string,
  options: RequestOptions<Reply> = {},
): Promise<Reply> {
  const token = await tokenIfAny();
  try {
    return await send(path, options, token);
  } catch (error) {
    if (token === null || !isTokenRefused(error)) throw error;
    await discardToken(token);
    return send(path, options, await getToken());
  }
}
