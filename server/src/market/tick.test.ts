import { expect, test } from 'vitest';
import { tickBetween } from './tick';

const asOf = '2026-01-01T00:00:00.000Z';
const listing = (...ids: string[]) => ({
  coins: new Map(ids.map((id, index) => [id, { id, name: id, symbol: id, rank: index + 1, asOf }])),
});

test('a swap of places travels in the tick, and only a new coin makes apps fetch the list', () => {
  expect(tickBetween(listing('a', 'b', 'c'), listing('a', 'c', 'b'), asOf)).toMatchObject({
    ranks: [
      ['c', 2],
      ['b', 3],
    ],
    hasListChanged: false,
  });
  expect(tickBetween(listing('a', 'b'), listing('a', 'c'), asOf).hasListChanged).toBe(true);
});
