import { changedSchema } from '@crypto-news/core/api/socket';
import { z } from 'zod';
import { create } from 'zustand';
import { setOnline } from '../platform/connectivity';
import { reportError } from '../platform/crashReporter';
import { onForegroundChange, useForeground } from '../platform/foreground';
import { onNetworkChange } from '../platform/network';
import { createSignal, type Unsubscribe } from '../platform/signal';
import { createConnection } from './connection';
import { openWebSocket } from './openWebSocket';
import { serverAddress } from './serverAddress';
import { discardToken, getToken, onTokenChange } from './session';

const envelopeSchema = z.looseObject({ type: z.string() });

const connected = createSignal();
const received = createSignal<z.infer<typeof envelopeSchema>>();

export const useSocket = create(() => ({ isConnected: false }));

const connection = createConnection({
  getToken,
  discardToken,
  open: (token) => openWebSocket(`${serverAddress().replace(/^http/, 'ws')}/ws`, token),
  onStatus(isConnected) {
    useSocket.setState({ isConnected });
    if (!isConnected) return;
    connected.emit();
  },
  onText(text) {
    setOnline(true);
    try {
      received.emit(envelopeSchema.parse(JSON.parse(text)));
    } catch (error) {
      reportError(error, 'reading a socket message');
    }
  },
});

/** Fires on each connection, the first too: the moment to fetch what was missed. */
export const onConnect = connected.subscribe;

/** Handles the messages whose `type` is the schema's. One that fails the rest of it is reported. */
export function onMessage<Schema extends z.ZodObject<{ type: z.ZodLiteral<string> }>>(
  schema: Schema,
  handler: (message: z.output<Schema>) => unknown,
): Unsubscribe {
  return received.subscribe(
    (message) => message.type === schema.shape.type.value && handler(schema.parse(message)),
  );
}

export const onChanged = (subject: string, handler: () => unknown): Unsubscribe =>
  onMessage(changedSchema, (message) => message.subject === subject && handler());

/** Keeps the socket open while the app is in the foreground. */
export function startSocket(): void {
  const renew = () =>
    useForeground.getState().isForeground ? connection.connect() : connection.close();
  onForegroundChange(renew);
  onTokenChange(renew);
  onNetworkChange((hasNetwork) => {
    if (!hasNetwork) setOnline(false);
    renew();
  });
  renew();
}
