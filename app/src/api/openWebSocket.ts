/** React Native's WebSocket takes headers, which the browser's types know nothing of. */
type PhoneWebSocket = new (
  address: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openWebSocket(address: string, token: string): WebSocket {
  const headers = { authorization: `Bearer ${token}` };
  return new (WebSocket as PhoneWebSocket)(address, undefined, { headers });
}
