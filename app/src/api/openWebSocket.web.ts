import { SOCKET_PROTOCOL, SOCKET_TOKEN_PREFIX } from '@crypto-news/core/api/socket';

export function openWebSocket(address: string, token: string): WebSocket {
  return new WebSocket(address, [SOCKET_PROTOCOL, `${SOCKET_TOKEN_PREFIX}${token}`]);
}
