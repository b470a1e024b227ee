import { lacksBalance, type TradeChange } from '@crypto-news/core/portfolio/balance';
import { goesPastCoinLimit, isPastPortfolioLimit } from '@crypto-news/core/portfolio/freeLimits';
import { nextEntryTime } from '@crypto-news/core/portfolio/order';
import type { Trade } from '@crypto-news/core/portfolio/schemas';
import { isoTime } from '@crypto-news/core/time';
import { clock } from '../../platform/clock';
import { isOnFreePlan } from './limits';
import { portfolioRecords, tradeRecords, tradesOf } from './records';

type Refusal = 'not-enough-balance' | 'past-coin-limit' | 'past-portfolio-limit';

/** Of `failed` the user has been told. After a refusal nothing is saved. */
export type Outcome = 'saved' | 'failed' | Refusal;

function refusalOf(
  trades: readonly Trade[],
  change: TradeChange,
  isLimited: boolean,
): Refusal | undefined {
  const { before, after } = change;
  const portfolioId = (after ?? before)?.portfolioId ?? '';
  if (isLimited && isPastPortfolioLimit(portfolioRecords.getItems(), portfolioId)) {
    return 'past-portfolio-limit';
  }
  const ledger = tradesOf(trades, portfolioId);
  if (lacksBalance(ledger, change)) return 'not-enough-balance';
  if (isLimited && goesPastCoinLimit(ledger, change)) return 'past-coin-limit';
}

/** Checks inside the store's queue, so that two quick saves cannot both spend the same coins. */
async function apply(
  decide: (trades: readonly Trade[]) => TradeChange,
  isLimited: boolean,
): Promise<Outcome> {
  let refusal: Refusal | undefined;
  const isSaved = await tradeRecords.edit((trades) => {
    const { before, after } = decide(trades);
    refusal = refusalOf(trades, { before, after }, isLimited);
    if (refusal) return {};
    return after ? { save: [after] } : { remove: before && [before.id] };
  });
  return refusal ?? (isSaved ? 'saved' : 'failed');
}

/** Adds the trade, or replaces the one with its id, which stays in its portfolio. */
export async function saveTrade(trade: Omit<Trade, 'enteredAt'>): Promise<Outcome> {
  await portfolioRecords.load();
  return apply(
    (trades) => {
      const before = trades.find(({ id }) => id === trade.id);
      const portfolioId = before?.portfolioId ?? trade.portfolioId;
      const enteredAt = before?.enteredAt ?? isoTime(nextEntryTime(trades, clock.now()));
      return { before, after: { ...trade, portfolioId, enteredAt } };
    },
    await isOnFreePlan(),
  );
}

export const deleteTrade = (tradeId: string): Promise<Outcome> =>
  apply((trades) => ({ before: trades.find(({ id }) => id === tradeId) }), false);

/** All of a portfolio's trades, or all of one coin's. */
export const deleteTrades = (portfolioId: string, coinId?: string): Promise<boolean> =>
  tradeRecords.edit((trades) => ({
    remove: tradesOf(trades, portfolioId, coinId).map(({ id }) => id),
  }));

/** For a coin that is no longer listed, or is listed under a new id. */
export const moveTrades = (portfolioId: string, from: string, to: string): Promise<boolean> =>
  tradeRecords.edit((trades) => ({
    save: tradesOf(trades, portfolioId, from).map((trade) => ({ ...trade, coinId: to })),
  }));
