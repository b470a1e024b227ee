import { once } from 'node:events';
import { WebSocket } from 'ws';
import { ADMIN_TOKEN } from './storage';

/** Calls a test server as one owner, or as nobody. Replies are `{status, headers, body}`. */
function createClient(url: () => string, token?: string) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  const call =
    (method: string) =>
    async (path: string, json?: unknown, headers = {}) => {
      const type = json === undefined ? {} : { 'content-type': 'application/json' };
      const reply = await fetch(url() + path, {
        method,
        redirect: 'manual',
        headers: { ...authorization, ...type, ...headers },
        body: JSON.stringify(json),
      });
      const text = await reply.text();
      const isJson = reply.headers.get('content-type')?.includes('json') && text;
      return {
        status: reply.status,
        headers: reply.headers,
        body: isJson ? JSON.parse(text) : text,
      };
    };

  /** Resolves once the server has taken the socket. `messages` fills as they arrive. */
  async function openSocket() {
    const socket = new WebSocket(`${url().replace('http', 'ws')}/ws`, { headers: authorization });
    const messages = [];
    socket.on('message', (data) => messages.push(JSON.parse(String(data))));
    await once(socket, 'message');
    const ofType = (type: string) => messages.filter((message) => message.type === type);
    return { socket, messages, ofType, send: (message) => socket.send(JSON.stringify(message)) };
  }

  return {
    token,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    delete: call('DELETE'),
    openSocket,
  };
}

/** A server's callers: nobody (spread in), staff, a given token, or a new device. */
export function createCallers(url: () => string) {
  const nobody = createClient(url);
  const as = (token: string) => createClient(url, token);
  return {
    ...nobody,
    as,
    staff: as(ADMIN_TOKEN),
    newDevice: async () => as((await nobody.post('/devices')).body.token),
  };
}
