import type { WebSocket } from 'ws';

/** Sockets by owner or by room. Most groups hold one, and empty ones take no memory. */
export class SocketGroups {
  private readonly groups = new Map<string, Set<WebSocket>>();

  add(name: string, socket: WebSocket): void {
    this.groups.set(name, (this.groups.get(name) ?? new Set<WebSocket>()).add(socket));
  }

  remove(name: string, socket: WebSocket): void {
    const group = this.groups.get(name);
    if (group?.delete(socket) && group.size === 0) this.groups.delete(name);
  }

  members(name: string): WebSocket[] {
    return [...(this.groups.get(name) ?? [])];
  }
}
