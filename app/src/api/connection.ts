import { SOCKET_HEARTBEAT_SECONDS, SOCKET_TOKEN_REFUSED } from '@crypto-news/core/api/socket';
import { SECOND } from '@crypto-news/core/time';
import { backoffDelay } from './backoff';
import { reportUnlessOffline } from './errors';

const CONNECT_TIMEOUT = 15 * SECOND;
const SILENCE_TIMEOUT = 2.5 * SOCKET_HEARTBEAT_SECONDS * SECOND;

interface ConnectionOptions {
  getToken(): Promise<string>;
  discardToken(token: string): Promise<void>;
  open(token: string): WebSocket;
  onStatus(isConnected: boolean): void;
  onText(text: string): void;
}

/** A WebSocket that comes back, with backoff, whenever it closes or falls silent. */
export function createConnection(options: ConnectionOptions) {
  let socket: WebSocket | null = null;
  let isConnected = false;
  let failures = 0;
  /** Counts attempts, so that one overtaken while it waited for its token gives up. */
  let attempt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(delay: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function setConnected(value: boolean) {
    if (value === isConnected) return;
    isConnected = value;
    options.onStatus(value);
  }

  function close() {
    attempt += 1;
    clearTimeout(timer);
    if (socket) {
      socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
    setConnected(false);
  }

  function retry() {
    close();
    after(backoffDelay(failures++), connect);
  }

  function listen(token: string) {
    socket = options.open(token);
    after(CONNECT_TIMEOUT, retry);
    // Opening proves nothing, since a refused token is told by a close. The first message does.
    socket.onmessage = ({ data }) => {
      // One message is not enough to forgive a server that greets and then drops us each time.
      if (isConnected) failures = 0;
      after(SILENCE_TIMEOUT, retry);
      setConnected(true);
      options.onText(String(data));
    };
    socket.onclose = ({ code }) => {
      retry();
      if (code !== SOCKET_TOKEN_REFUSED) return;
      options.discardToken(token).catch((error) => reportUnlessOffline(error, 'dropping a token'));
    };
  }

  async function connect() {
    close();
    const mine = attempt;
    try {
      const token = await options.getToken();
      if (mine === attempt) listen(token);
    } catch (error) {
      reportUnlessOffline(error, 'connecting');
      if (mine === attempt) retry();
    }
  }

  return {
    /** Connects now, in place of any connection or wait. */
    connect: () => void connect(),
    close,
    send(text: string) {
      if (isConnected) socket?.send(text);
    },
  };
}
