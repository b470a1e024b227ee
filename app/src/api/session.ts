import { tokenSchema } from '@crypto-news/core/api/common';
import { createQueue } from '../platform/queues';
import { secureStorage } from '../platform/secureStorage';
import { createSignal } from '../platform/signal';
import { send } from './http';

const enqueue = createQueue();
const tokenChanged = createSignal();
let token: string | null = null;
let obtaining: Promise<string> | null = null;

/** The server knows this app by a new token, and may hold nothing that was sent before. */
export const onTokenChange = tokenChanged.subscribe;

async function obtainToken(): Promise<string> {
  // A failed read rejects: registering again would cut the user off from their alerts.
  token ??= await secureStorage.read('secret.device-token');
  if (token !== null) return token;
  const registered = await send('/devices', { method: 'POST', schema: tokenSchema }, null);
  await secureStorage.write('secret.device-token', registered.token);
  token = registered.token;
  tokenChanged.emit();
  return token;
}

/** The bearer token. The first call on a new phone registers it. */
export function getToken(): Promise<string> {
  return (obtaining ??= enqueue(obtainToken).finally(() => (obtaining = null)));
}

/** Drops a token that the server refused, unless another has replaced it already. */
export function discardToken(refused: string): Promise<void> {
  obtaining = null;
  return enqueue(async () => {
    if (token !== refused) return;
    await secureStorage.remove('secret.device-token');
    token = null;
  });
}
