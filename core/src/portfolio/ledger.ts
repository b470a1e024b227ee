import { DISPLAY_COINS } from '../money/currencies';
import { Decimal, divide, settle, ZERO } from '../money/decimal';
import { indexAt, inReplayOrder, type Timed } from './order';
import { converterTo, type Converter, type RateSeries } from './rates';
import type { LedgerTrade } from './schemas';

/** Running totals of one coin, just after a trade. */
export interface Totals {
  time: number;
  quantity: Decimal;
  buys: Decimal;
  sells: Decimal;
  /** Trades so far that lack a rate, and so are missing from `buys` and `sells`. */
  unconverted: number;
}

export interface Position {
  coinId: string;
  steps: Totals[];
  /** What the quantity still held cost. */
  cost: Decimal;
  /** Whether a quotient went into the sums, which then need settling. */
  hasQuotients: boolean;
  /** The first sell of more than was held. The replay stops there. */
  oversoldBy?: LedgerTrade;
}

/** All that follows from the trades and past rates alone, and so outlasts a price tick. */
export interface Ledger {
  /** The display currency. With BTC or ETH the sums are in USD. */
  currency: string;
  converter: Converter;
  positions: Position[];
}

const BEFORE_ANY_TRADE: Totals = {
  time: -Infinity,
  quantity: ZERO,
  buys: ZERO,
  sells: ZERO,
  unconverted: 0,
};

/** The fiat currency that a portfolio's sums are kept in. */
export const fiatBehind = (currency: string): string =>
  currency in DISPLAY_COINS ? 'USD' : currency;

function replayCoin(coinId: string, trades: Timed[], fiat: string, converter: Converter): Position {
  const steps: Totals[] = [];
  let { quantity, buys, sells, unconverted } = BEFORE_ANY_TRADE;
  let cost = ZERO;
  let hasQuotients = false;

  for (const { trade, time } of trades) {
    const traded = new Decimal(trade.quantity);
    let amount = traded.times(trade.price);
    if (trade.priceCurrency !== fiat) {
      const factor = converter.from(trade.priceCurrency, time);
      if (!factor) unconverted++;
      amount = amount.times(factor ?? ZERO);
      hasQuotients = true;
    }

    if (trade.side === 'buy') {
      quantity = quantity.plus(traded);
      buys = buys.plus(amount);
      cost = cost.plus(amount);
    } else {
      const remaining = quantity.minus(traded);
      if (remaining.isNegative()) return { coinId, steps, cost, hasQuotients, oversoldBy: trade };
      sells = sells.plus(amount);
      cost = divide(cost.times(remaining), quantity);
      quantity = remaining;
      hasQuotients = true;
    }
    steps.push({ time, quantity, buys, sells, unconverted });
  }
  return { coinId, steps, cost, hasQuotients };
}

function groupByCoin(trades: readonly LedgerTrade[]) {
  const byCoin = new Map<string, LedgerTrade[]>();
  for (const trade of trades) {
    const coinTrades = byCoin.get(trade.coinId);
    if (coinTrades) coinTrades.push(trade);
    else byCoin.set(trade.coinId, [trade]);
  }
  return byCoin;
}

const areSame = (a: LedgerTrade[], b: LedgerTrade[]) =>
  a.length === b.length && a.every((trade, index) => trade === b[index]);

/**
 * Gives a function that replays trades at average cost. Call it when they change, not on each tick.
 * It remembers its last call, so an edit replays only the coin that it touched.
 */
export function ledgerReplayer(currency: string, rates: RateSeries) {
  const fiat = fiatBehind(currency);
  const converter = converterTo(fiat, rates);
  const replayed = new Map<string, { trades: LedgerTrade[]; position: Position }>();

  return (allTrades: readonly LedgerTrade[]): Ledger => {
    const positions = [...groupByCoin(allTrades)].map(([coinId, trades]) => {
      const last = replayed.get(coinId);
      if (last && areSame(last.trades, trades)) return last.position;
      const position = replayCoin(coinId, inReplayOrder(trades), fiat, converter);
      replayed.set(coinId, { trades, position });
      return position;
    });
    return { currency, converter, positions };
  };
}

/** The totals after every trade up to and including `time`. */
export function totalsAt({ steps, hasQuotients }: Position, time: number): Totals {
  const totals = steps[indexAt(steps, time, (step) => step.time)] ?? BEFORE_ANY_TRADE;
  if (!hasQuotients) return totals;
  return { ...totals, buys: settle(totals.buys), sells: settle(totals.sells) };
}
