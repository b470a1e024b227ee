import type { FastifyBaseLogger } from 'fastify';
import type { Peers } from './peers';

type Listener<Event> = (event: Event) => unknown;

interface Channel<Event> {
  /** Reaches every server process, this one at once. Call it after the commit; keep it small. */
  publish(event: Event): void;
  subscribe(listener: Listener<Event>): void;
}

export interface Bus {
  channel<Event>(name: string): Channel<Event>;
  /** Events may have been missed: read again whatever they keep fresh. */
  onGap(listener: () => unknown): void;
}

export function createBus(peers: Peers, log: FastifyBaseLogger): Bus {
  const listeners = new Map<string, Listener<never>[]>();

  async function call(name: string, work: () => unknown) {
    try {
      await work();
    } catch (err) {
      log.error({ err }, `A listener to "${name}" failed`);
    }
  }

  function deliver(name: string, event: unknown) {
    for (const listener of listeners.get(name) ?? [])
      void call(name, () => listener(event as never));
  }

  peers.onMessage((message) => {
    void call('peers', () => deliver(...(JSON.parse(message) as [string, unknown])));
  });

  return {
    channel: (name) => ({
      publish(event) {
        deliver(name, event);
        peers.send(JSON.stringify([name, event]));
      },
      subscribe: (listener) => listeners.set(name, [...(listeners.get(name) ?? []), listener]),
    }),
    onGap: (listener) => peers.onRejoin(() => void call('gap', listener)),
  };
}
