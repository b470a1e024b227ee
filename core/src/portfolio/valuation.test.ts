import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Decimal, divide, ZERO } from '../money/decimal';
import { lacksBalance } from './balance';
import { closesNeeded, ratesNeeded } from './historyNeeds';
import { ledgerReplayer } from './ledger';
import type { RateSeries } from './rates';
import type { Trade } from './schemas';
import { buy, NOW, sell } from './testing/trades';
import { valueLedger } from './valuation';

const PRICES: Record<string, string> = { bitcoin: '123.456', ethereum: '0.000007' };
const RATES = { EUR: [['2025-06-01', '0.9']] } as const;

const value = (trades: Trade[], currency = 'USD', rates: RateSeries = RATES, prices = PRICES) =>
  valueLedger(ledgerReplayer(currency, rates)(trades), {
    now: NOW,
    priceOf: (coinId) => prices[coinId],
    closesOf: () => [],
  });

const decimal = (least: bigint) =>
  fc
    .tuple(fc.bigInt(least, 10n ** 12n), fc.integer({ min: 0, max: 18 }))
    .map(([digits, places]) => new Decimal(String(digits)).shiftedBy(-places).toFixed());

const ledgers = fc
  .array(
    fc.record({
      make: fc.constantFrom(buy, sell),
      quantity: decimal(1n),
      day: fc.integer({ min: 1, max: 8 }),
      price: decimal(0n),
      coinId: fc.constantFrom('bitcoin', 'ethereum'),
      priceCurrency: fc.constantFrom('USD', 'EUR'),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((drafts) =>
    drafts.reduce<Trade[]>((trades, { make, quantity, day, ...fields }) => {
      const after = make(quantity, day, fields);
      return lacksBalance(trades, { after }) ? trades : [...trades, after];
    }, []),
  );

test('profit = value + sells − buys = realized + unrealized, on random ledgers', () => {
  fc.assert(
    fc.property(ledgers, (trades) => {
      let [expected, turnover] = [ZERO, ZERO];
      for (const { coinId, side, quantity, price, priceCurrency } of trades) {
        const usd = divide(new Decimal(price), new Decimal(priceCurrency === 'EUR' ? '0.9' : 1));
        const gain = usd.negated().plus(PRICES[coinId]).times(quantity);
        expected = side === 'buy' ? expected.plus(gain) : expected.minus(gain);
        turnover = turnover.plus(usd.times(quantity));
      }
      const { profit, realized, unrealized, periods } = value(trades);
      for (const figure of [profit, realized?.plus(unrealized ?? NaN), periods.all.gain]) {
        expect(figure?.minus(expected).abs().lte(turnover.shiftedBy(-30))).toBe(true);
      }
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('the order in which trades arrive changes nothing', () => {
  fc.assert(
    fc.property(ledgers, (trades) => {
      expect(value([...trades].reverse()).realized).toEqual(value(trades).realized);
    }),
    { seed: 8, numRuns: 50 },
  );
});

test('a half cent reached through a rate is not shaved to …4999', () => {
  const { cost } = value([buy('1', 2, { price: '9.0045', priceCurrency: 'EUR' })]);
  expect(cost?.toFixed()).toBe('10.005');
});

test('an oversold coin is blank, names its trade, and leaves the others alone', () => {
  const tooMuch = sell('2', 3, { coinId: 'ethereum' });
  const { assets, ...totals } = value([buy('1', 2), buy('1', 2, { coinId: 'ethereum' }), tooMuch]);
  expect(assets[1]).toMatchObject({ gap: 'oversold', oversoldBy: tooMuch, quantity: null });
  expect(assets[1]).toMatchObject({ value: null, cost: null, realized: null, profit: null });
  expect(totals.profit?.toFixed()).toBe('23.456');
  expect(totals).toMatchObject({ partial: true, profitPct: null });
  expect(totals.periods.all).toMatchObject({ gain: null, unknownCoinIds: ['ethereum'] });
});

test('a price of 0 from the market is no price', () => {
  const { value: total, assets } = value([buy('1', 2)], 'USD', {}, { bitcoin: '0' });
  expect([total, assets[0].gap]).toEqual([null, 'no-price']);
});

test('without the price of the display coin, amounts are unknown and percentages stand', () => {
  const valuation = value([buy('1', 2)], 'ETH', {}, { bitcoin: '110' });
  expect(valuation).toMatchObject({ value: null, profit: null, partial: true });
  expect(valuation.profitPct?.toFixed()).toBe('10');
});

test('only the history that a ledger can read is asked for', () => {
  const trades = [
    buy('1', 1, { priceCurrency: 'EUR', tradedAt: '2022-06-08T10:00:00Z' }),
    buy('1', 1, { coinId: 'ethereum', priceCurrency: 'EUR' }),
    buy('1', 10, { coinId: 'solana', priceCurrency: 'EUR' }),
  ];
  expect(ratesNeeded(trades, 'EUR', NOW)).toEqual({ EUR: Date.parse('2024-06-04') });
  expect(ratesNeeded(trades, 'BTC', NOW)).toEqual({ EUR: Date.parse('2022-06-01') });
  expect(ratesNeeded(trades, 'GBP', NOW)).toEqual({
    EUR: Date.parse('2022-06-01'),
    GBP: Date.parse('2022-06-01'),
  });
  expect(closesNeeded(ledgerReplayer('EUR', {})(trades), NOW)).toEqual({
    bitcoin: Date.parse('2024-06-09'),
    ethereum: Date.parse('2025-06-02'),
  });
});

test('an edit replays the coin that it touched, and no other', () => {
  const replay = ledgerReplayer('USD', RATES);
  const [bitcoin, ether] = [buy('1', 2), buy('1', 2, { coinId: 'ethereum' })];
  const before = replay([bitcoin, ether]);
  const after = replay([bitcoin, { ...ether, price: '7' }]);
  expect(after.positions[0]).toBe(before.positions[0]);
  expect(after.positions[1].cost.toFixed()).toBe('7');
  expect(replay([bitcoin]).positions).toHaveLength(1);
});
