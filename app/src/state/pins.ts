import { coinIdSchema } from '@crypto-news/core/api/common';
import { useMemo } from 'react';
import { z } from 'zod';
import { idFromName } from '../platform/ids';
import { createRecordStore } from './records';

const pinSchema = z.object({ id: z.uuid(), coinId: coinIdSchema, order: z.int() });
type Pin = z.infer<typeof pinSchema>;

export const pinRecords = createRecordStore('pins', pinSchema);

/** Two devices can give two pins one order, so the coin id breaks ties. */
const inOrder = (pins: readonly Pin[]): Pin[] =>
  [...pins].sort((a, b) => a.order - b.order || (a.coinId < b.coinId ? -1 : 1));

/** The pinned coins' ids, top first. */
export function usePinnedCoinIds(): string[] {
  const pins = pinRecords.useItems();
  return useMemo(() => inOrder(pins).map(({ coinId }) => coinId), [pins]);
}

/** A new pin goes to the top. */
export function togglePin(coinId: string): Promise<boolean> {
  const id = idFromName(`pin/${coinId}`);
  return pinRecords.edit((pins) =>
    pins.some((pin) => pin.id === id)
      ? { remove: [id] }
      : { save: [{ id, coinId, order: Math.min(0, ...pins.map(({ order }) => order)) - 1 }] },
  );
}

/** Pins that `coinIds` leaves out, such as those of unlisted coins, follow the rest. */
export function reorderPins(coinIds: readonly string[]): Promise<boolean> {
  const place = ({ coinId }: Pin) =>
    coinIds.includes(coinId) ? coinIds.indexOf(coinId) : coinIds.length;
  return pinRecords.edit((pins) => ({
    save: inOrder(pins)
      .sort((a, b) => place(a) - place(b))
      .flatMap((pin, order) => (pin.order === order ? [] : { ...pin, order })),
  }));
}
