import { FREE_LIMITS } from '../limits';
import { ZERO, type Decimal } from '../money/decimal';
import { quantityAfter, type TradeChange } from './balance';
import { compareIds } from './order';
import type { Portfolio, Trade } from './schemas';

export const oldestFirst = <T extends Portfolio>(portfolios: readonly T[]): T[] =>
  [...portfolios].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || compareIds(a.id, b.id),
  );

export const isPastPortfolioLimit = (portfolios: readonly Portfolio[], id: string): boolean =>
  oldestFirst(portfolios).findIndex((portfolio) => portfolio.id === id) >= FREE_LIMITS.portfolios;

/** The coins with a holding, in the order they were first entered. */
function heldCoins(trades: readonly Trade[]): string[] {
  const coins = new Map<string, { quantity: Decimal; enteredAt: number }>();
  for (const trade of trades) {
    const { quantity = ZERO, enteredAt = Infinity } = coins.get(trade.coinId) ?? {};
    coins.set(trade.coinId, {
      quantity: quantityAfter(quantity, trade),
      enteredAt: Math.min(enteredAt, Date.parse(trade.enteredAt)),
    });
  }
  return [...coins]
    .filter(([, { quantity }]) => quantity.isGreaterThan(0))
    .sort(([idA, a], [idB, b]) => a.enteredAt - b.enteredAt || compareIds(idA, idB))
    .map(([coinId]) => coinId);
}

/** The holdings that are read-only without PRO. */
export const coinsPastLimit = (trades: readonly Trade[]): string[] =>
  heldCoins(trades).slice(FREE_LIMITS.coinsPerPortfolio);

/** Whether saving needs PRO. A sell or a delete never does. */
export function goesPastCoinLimit(
  trades: readonly Trade[],
  { before, after }: TradeChange,
): boolean {
  if (after?.side !== 'buy') return false;
  const place = heldCoins(trades).indexOf(after.coinId);
  if (place >= 0) return place >= FREE_LIMITS.coinsPerPortfolio;
  const held = heldCoins([...trades.filter(({ id }) => id !== before?.id), after]);
  return held.includes(after.coinId) && held.length > FREE_LIMITS.coinsPerPortfolio;
}
