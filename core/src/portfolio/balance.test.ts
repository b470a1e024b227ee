import { describe, expect, test } from 'vitest';
import { lacksBalance, sellableQuantity } from './balance';
import { inReplayOrder, nextEntryTime } from './order';
import { buy, sell } from './testing/trades';

describe('with 2 bought on the 2nd and 1.5 sold on the 5th', () => {
  const [bought, sold] = [buy('2', 2), sell('1.5', 5)];
  const trades = [bought, sold];

  test.each([
    ['selling the rest', { after: sell('0.5', 6) }, false],
    ['selling one wei more', { after: sell('0.500000000000000001', 6) }, true],
    ['a sell that starves a later one', { after: sell('1', 3) }, true],
    ['a sell before the buy', { after: sell('0.1', 1) }, true],
    ['a sell in the instant of the buy', { after: sell('0.5', 2) }, false],
    ['deleting the buy', { before: bought }, true],
    ['deleting the sell', { before: sold }, false],
    [
      'shrinking the buy to what was sold',
      { before: bought, after: { ...bought, quantity: '1.5' } },
      false,
    ],
    ['shrinking the buy further', { before: bought, after: { ...bought, quantity: '1' } }, true],
    [
      'moving the buy past the sell',
      { before: bought, after: { ...bought, tradedAt: buy('1', 6).tradedAt } },
      true,
    ],
    [
      'moving the buy to another coin',
      { before: bought, after: { ...bought, coinId: 'ethereum' } },
      true,
    ],
  ])('%s', (_, change, isRefused) => {
    expect(lacksBalance(trades, change)).toBe(isRefused);
  });

  test('what can be sold leaves later sells covered', () => {
    const sellable = [sell('1', 1), sell('1', 3), sell('1', 6), sold].map((trade) =>
      sellableQuantity(trades, trade).toFixed(),
    );
    expect(sellable).toEqual(['0', '0.5', '0.5', '2']);
  });
});

describe('after a sync left the coin oversold', () => {
  const [bought, sold] = [buy('1', 2), sell('3', 5)];

  test.each([
    ['a smaller sell', { before: sold, after: { ...sold, quantity: '2' } }, false],
    ['a new price', { before: sold, after: { ...sold, price: '7' } }, false],
    ['a buy that covers a part', { after: buy('0.5', 3) }, false],
    ['a trade of another coin', { after: buy('1', 3, { coinId: 'ethereum' }) }, false],
    ['a larger sell', { before: sold, after: { ...sold, quantity: '4' } }, true],
    ['one more sell', { after: sell('0.1', 6) }, true],
    ['deleting the buy', { before: bought }, true],
  ])('%s', (_, change, isRefused) => {
    expect(lacksBalance([bought, sold], change)).toBe(isRefused);
  });
});

test('ties go by the time entered, then by id, however times are spelt', () => {
  const trades = [
    buy('1', 1, { id: 'a', enteredAt: '2025-06-01T00:00:00.001Z' }),
    buy('1', 1, { id: 'c', enteredAt: '2025-06-01T00:00:00Z', tradedAt: '2025-06-01T12:00:00Z' }),
    buy('1', 1, { id: 'b', enteredAt: '2025-06-01T00:00:00.000Z' }),
  ];
  expect(inReplayOrder(trades).map(({ trade }) => trade.id)).toEqual(['b', 'c', 'a']);
});

test('a new trade is entered last although the clock was set back', () => {
  const trade = buy('1', 1);
  expect(nextEntryTime([trade], 0)).toBe(Date.parse(trade.enteredAt) + 1);
});
