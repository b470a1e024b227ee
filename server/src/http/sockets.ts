import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  roomRequestSchema,
  SOCKET_HEARTBEAT_SECONDS,
  SOCKET_TOKEN_REFUSED,
} from '@crypto-news/core/api/socket';
import { SECOND } from '@crypto-news/core/time';
import type { RawData, WebSocket } from 'ws';
import type { Bus } from '../db/bus';
import { SocketGroups } from './socketGroups';

const SENDS_PER_TURN = 250;
const UNREAD_LIMIT_BYTES = 2 * 1024 * 1024;
const ROOM_LIMIT = 20;
const REQUESTS_PER_HEARTBEAT = 300;
const POLICY_VIOLATION = 1008;
const HEARTBEAT = Buffer.from(JSON.stringify({ type: 'heartbeat' }));

type Send<Target extends unknown[]> = <Message extends { type: string }>(
  ...args: [...Target, message: Message]
) => void;

/** Messages are hints: one can be lost, and an app fetches what it missed when it reconnects. */
export interface Sockets {
  /** These three reach every server process, and take messages of up to 7,000 bytes. */
  toOwner: Send<[ownerId: string]>;
  toRoom: Send<[room: string]>;
  toAll: Send<[]>;
  /** Reaches this process's sockets only, at any size: for what each process learns itself. */
  toAllHere<Message extends { type: string }>(message: Message): Promise<void>;
  /** Closes an owner's sockets as refused, in every process. */
  refuse(ownerId: string): void;
  add(socket: WebSocket, ownerId: string | undefined): void;
  close(): void;
}

interface Client {
  rooms: string[];
  requests: number;
  hasAnswered: boolean;
}

export function createSockets(bus: Bus): Sockets {
  const clients = new Map<WebSocket, Client>();
  const owners = new SocketGroups();
  const rooms = new SocketGroups();
  let lastFanOut = Promise.resolve();

  function send(socket: WebSocket, bytes: Buffer) {
    if (socket.bufferedAmount > UNREAD_LIMIT_BYTES) socket.terminate();
    else socket.send(bytes, { binary: false });
  }

  // In slices, so that requests are answered meanwhile; in order, so that ticks cannot overtake.
  function fanOut(sockets: WebSocket[], act: (socket: WebSocket) => void) {
    return (lastFanOut = lastFanOut.then(async () => {
      for (const [index, socket] of sockets.entries()) {
        if (index > 0 && index % SENDS_PER_TURN === 0) await nextTurn();
        act(socket);
      }
    }));
  }

  function deliver(sockets: WebSocket[], message: object) {
    const bytes = Buffer.from(JSON.stringify(message));
    return fanOut(sockets, (socket) => send(socket, bytes));
  }

  function channelTo(name: string, members: (group: string) => WebSocket[]) {
    const channel = bus.channel<[string, object]>(`sockets:${name}`);
    channel.subscribe(([group, message]) => deliver(members(group), message));
    return (group: string, message: object) => channel.publish([group, message]);
  }

  function onRequest(socket: WebSocket, client: Client, data: RawData) {
    if (++client.requests > REQUESTS_PER_HEARTBEAT) {
      return socket.close(POLICY_VIOLATION, 'too many messages');
    }
    let request;
    try {
      request = roomRequestSchema.parse(JSON.parse(data.toString()));
    } catch {
      return socket.close(POLICY_VIOLATION, 'expected {"type":"join"|"leave","room"}');
    }
    const { type, room } = request;
    client.rooms = client.rooms.filter((joined) => joined !== room);
    if (type === 'leave') return rooms.remove(room, socket);
    if (client.rooms.length >= ROOM_LIMIT) return socket.close(POLICY_VIOLATION, 'too many rooms');
    client.rooms.push(room);
    rooms.add(room, socket);
  }

  function beat(socket: WebSocket) {
    const client = clients.get(socket);
    if (!client?.hasAnswered) return socket.terminate();
    client.hasAnswered = false;
    client.requests = 0;
    socket.ping();
    send(socket, HEARTBEAT);
  }

  const everyone = () => [...clients.keys()];
  const dropAll = () => everyone().forEach((socket) => socket.terminate());
  const heartbeat = setInterval(() => fanOut(everyone(), beat), SOCKET_HEARTBEAT_SECONDS * SECOND);
  const toEveryone = channelTo('all', everyone);
  const refusals = bus.channel<string>('sockets:refuse');
  refusals.subscribe((ownerId) =>
    owners.members(ownerId).forEach((socket) => socket.close(SOCKET_TOKEN_REFUSED)),
  );
  // Reconnecting makes each app fetch what the gap kept from it.
  bus.onGap(dropAll);

  return {
    toOwner: channelTo('owner', (ownerId) => owners.members(ownerId)),
    toRoom: channelTo('room', (room) => rooms.members(room)),
    toAll: (message) => toEveryone('', message),
    toAllHere: (message) => deliver(everyone(), message),
    refuse: refusals.publish,
    add(socket, ownerId) {
      const client: Client = { rooms: [], requests: 0, hasAnswered: true };
      clients.set(socket, client);
      if (ownerId) owners.add(ownerId, socket);
      socket.on('message', (data) => onRequest(socket, client, data));
      socket.on('pong', () => (client.hasAnswered = true));
      socket.on('close', () => {
        clients.delete(socket);
        if (ownerId) owners.remove(ownerId, socket);
        for (const room of client.rooms) rooms.remove(room, socket);
      });
      send(socket, HEARTBEAT);
    },
    close() {
      clearInterval(heartbeat);
      dropAll();
    },
  };
}
